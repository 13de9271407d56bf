import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { showFormError } from '@/lib/api/formErrors';
import { goBack } from '@/lib/navigation';
import { showToast } from '@/lib/toast';

/** The discard guard of an edit screen, and the mutation callbacks that close it or show the server's errors. */
export function useSaveAndLeave<Values extends FieldValues>(form: UseFormReturn<Values>, hasChanges: boolean) {
  const { t } = useTranslation();
  const { discardSheet, allowLeaving } = useDiscardGuard(hasChanges);

  function leaveScreen(message: string): void {
    allowLeaving();
    showToast(message);
    goBack();
  }

  const saveCallbacks = {
    onSuccess: () => leaveScreen(t('common.saved')),
    onError: (error: unknown) => showFormError(form, error),
  };
  return { discardSheet, leaveScreen, saveCallbacks };
}
