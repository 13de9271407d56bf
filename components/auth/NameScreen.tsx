import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/TextField';
import { showFormError } from '@/lib/api/formErrors';
import { updateProfileMutation } from '@/lib/api/queries';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { signOut } from '@/lib/session/session';

import { AuthScreen } from './AuthScreen';

export function NameScreen() {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { name: '' } });
  const profileUpdate = useApiMutation({
    ...updateProfileMutation(),
    invalidates: ['account'],
    onError: (error) => showFormError(form, error),
  });
  const submitName = form.handleSubmit((body) => profileUpdate.mutate({ body }));

  return (
    <AuthScreen title={t('auth.nameTitle')} message={t('auth.nameMessage')}>
      <FormField
        control={form.control}
        name="name"
        label={t('auth.name')}
        isRequired
        autoFocus
        autoComplete="name"
        onSubmitEditing={() => submitName()}
      />
      <Button title={t('auth.start')} isLoading={profileUpdate.isPending} onPress={submitName} />
      <Button variant="text" title={t('auth.useAnotherNumber')} onPress={signOut} />
    </AuthScreen>
  );
}
