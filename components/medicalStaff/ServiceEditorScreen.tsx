import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { Header } from '@/components/ui/Header';
import { PlaceholderScreen } from '@/components/ui/PlaceholderScreen';
import { ScrollScreen } from '@/components/ui/Screen';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { useVendorPath } from '@/lib/account/staffVendor';
import { showFormError } from '@/lib/api/formErrors';
import { createMedicalService, type MedicalServiceOut, updateMedicalService } from '@/lib/api/generated';
import { deleteMedicalServiceMutation } from '@/lib/api/queries';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { useMedicalServicesQuery } from '@/lib/bookings/staffQueries';
import { goBack } from '@/lib/navigation';

import { ServiceFields, type ServiceValues } from './ServiceFields';

const EMPTY_VALUES: ServiceValues = {
  kind: 'clinic',
  specialty: null,
  name_ar: '',
  name_en: '',
  price_egp: '',
  has_home_visit: false,
};

export function ServiceEditorScreen() {
  const { t } = useTranslation();
  const { serviceId } = useLocalSearchParams<{ serviceId?: string }>();
  const query = useMedicalServicesQuery();
  if (query.data) return <ServiceEditor initialService={query.data.find(({ id }) => id === serviceId)} />;
  return <PlaceholderScreen title={t('tabs.services')} query={query} />;
}

function ServiceEditor({ initialService }: { initialService?: MedicalServiceOut }) {
  const { t } = useTranslation();
  // Kept in state because deletion removes the service from the list before this screen closes.
  const [service] = useState(initialService);
  const vendorPath = useVendorPath();
  const servicePath = service && { ...vendorPath, service_id: service.id };
  const form = useForm<ServiceValues>({ defaultValues: service ?? EMPTY_VALUES });
  const { discardSheet, allowLeaving } = useDiscardGuard(form.formState.isDirty);

  function closeEditor(): void {
    allowLeaving();
    goBack();
  }

  const saving = useApiMutation({
    mutationFn: (body: ServiceValues) =>
      servicePath
        ? updateMedicalService({ path: servicePath, body })
        : createMedicalService({ path: vendorPath, body }),
    invalidates: ['bookings'],
    onSuccess: closeEditor,
    onError: (error) => showFormError(form, error),
  });
  const deletion = useApiMutation({
    ...deleteMedicalServiceMutation(),
    invalidates: ['bookings'],
    onSuccess: closeEditor,
  });
  const saveService = form.handleSubmit((values) => saving.mutate(values));

  return (
    <ScrollScreen
      header={<Header title={t(service ? 'bookings.services.editTitle' : 'bookings.services.add')} />}
      footer={<Button title={t('common.save')} isLoading={saving.isPending} onPress={saveService} />}
    >
      <ServiceFields control={form.control} />
      {servicePath && (
        <ConfirmButton
          title={t('common.delete')}
          sheetTitle={t('bookings.services.deleteTitle')}
          message={t('bookings.services.deleteMessage')}
          isLoading={deletion.isPending}
          onConfirm={() => deletion.mutate({ path: servicePath })}
        />
      )}
      {discardSheet}
    </ScrollScreen>
  );
}
