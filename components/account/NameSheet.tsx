import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { FormField } from '@/components/ui/TextField';
import { showFormError } from '@/lib/api/formErrors';
import { updateProfileMutation } from '@/lib/api/queries';
import { useApiMutation } from '@/lib/api/useApiMutation';

export function NameSheet({ name, isOpen, onClose }: { name: string; isOpen: boolean; onClose(): void }) {
  const { t } = useTranslation();
  const form = useForm({ values: { name } });
  const profileUpdate = useApiMutation({
    ...updateProfileMutation(),
    invalidates: ['account'],
    onSuccess: onClose,
    onError: (error) => showFormError(form, error),
  });
  const saveName = form.handleSubmit((body) => profileUpdate.mutate({ body }));

  return (
    <Sheet title={t('account.editName')} isOpen={isOpen} onClose={onClose}>
      <FormField
        control={form.control}
        name="name"
        label={t('auth.name')}
        hint={t('account.nameHint')}
        isRequired
        autoComplete="name"
        onSubmitEditing={() => saveName()}
      />
      <Button title={t('common.save')} isLoading={profileUpdate.isPending} onPress={saveName} />
    </Sheet>
  );
}
