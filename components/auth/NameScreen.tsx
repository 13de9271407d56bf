import { useTranslation } from 'react-i18next';

import { SubmitButton } from '@/components/forms/SubmitButton';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/TextField';
import { useNameForm } from '@/lib/account/useNameForm';
import { signOut } from '@/lib/session/session';

import { AuthScreen } from './AuthScreen';

export function NameScreen() {
  const { t } = useTranslation();
  const { control, saveName, isSaving } = useNameForm('');

  return (
    <AuthScreen title={t('auth.nameTitle')} message={t('auth.nameMessage')}>
      <FormField
        control={control}
        name="name"
        label={t('auth.name')}
        isRequired
        autoFocus
        autoComplete="name"
        onSubmitEditing={saveName}
      />
      <SubmitButton title={t('auth.start')} isLoading={isSaving} onPress={saveName} />
      <Button variant="text" title={t('auth.useAnotherNumber')} onPress={signOut} />
    </AuthScreen>
  );
}
