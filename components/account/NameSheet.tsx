import { useTranslation } from 'react-i18next';

import { SubmitButton } from '@/components/forms/SubmitButton';
import { Sheet } from '@/components/ui/Sheet';
import { FormField } from '@/components/ui/TextField';
import { useNameForm } from '@/lib/account/useNameForm';

export function NameSheet({ name, isOpen, onClose }: { name: string; isOpen: boolean; onClose(): void }) {
  const { t } = useTranslation();
  const { control, saveName, isSaving } = useNameForm(name, onClose);

  return (
    <Sheet title={t('account.editName')} isOpen={isOpen} onClose={onClose}>
      <FormField
        control={control}
        name="name"
        label={t('auth.name')}
        hint={t('account.nameHint')}
        isRequired
        autoComplete="name"
        onSubmitEditing={saveName}
      />
      <SubmitButton title={t('common.save')} isLoading={isSaving} onPress={saveName} />
    </Sheet>
  );
}
