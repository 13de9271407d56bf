import { useEffect } from 'react';

import { useIsOnline } from '@/lib/api/connectivity';
import { updateProfileMutation } from '@/lib/api/queries';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { useLanguage } from '@/lib/i18n';

import { useProfile } from './profile';

/** Saves the phone's language to the account, whose pushes and SMS use it. A change made offline is saved later. */
export function useLanguageSync(): void {
  const language = useLanguage();
  const savedLanguage = useProfile()?.locale;
  const isOnline = useIsOnline();
  const { mutate } = useApiMutation({ ...updateProfileMutation(), invalidates: ['account'], onError() {} });

  useEffect(() => {
    if (isOnline && savedLanguage && savedLanguage !== language) mutate({ body: { locale: language } });
  }, [language, savedLanguage, isOnline, mutate]);
}
