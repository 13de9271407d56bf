import { useForm } from 'react-hook-form';

import { showFormError } from '@/lib/api/formErrors';
import { updateProfileMutation } from '@/lib/api/queries';
import { useApiMutation } from '@/lib/api/useApiMutation';

export function useNameForm(name: string, onSaved?: () => void) {
  const form = useForm({ values: { name } });
  const profileUpdate = useApiMutation({
    ...updateProfileMutation(),
    invalidates: ['account'],
    onSuccess: onSaved,
    onError: (error) => showFormError(form, error),
  });
  const saveName = () => form.handleSubmit((body) => profileUpdate.mutate({ body }))();
  return { control: form.control, saveName, isSaving: profileUpdate.isPending };
}
