import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/forms/QueryScreen';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { useSaveAndLeave } from '@/components/forms/useSaveAndLeave';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { Header } from '@/components/ui/Header';
import { ScrollScreen } from '@/components/ui/Screen';
import { useVendorPath } from '@/lib/account/staffVendor';
import { createMedicalService, type MedicalServiceOut, updateMedicalService } from '@/lib/api/generated';
import { deleteMedicalServiceMutation } from '@/lib/api/queries';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { useMedicalServicesQuery } from '@/lib/bookings/staffQueries';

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
  if (!serviceId) return <ServiceEditor />;

  return (
    <QueryScreen title={t('medicalStaff.services.editTitle')} query={query}>
      {(services) => <ServiceEditor initialService={services.find(({ id }) => id === serviceId)} />}
    </QueryScreen>
  );
}

function ServiceEditor({ initialService }: { initialService?: MedicalServiceOut }) {
  const { t } = useTranslation();
  // Kept in state because deletion removes the service from the list before this screen closes.
  const [service] = useState(initialService);
  const vendorPath = useVendorPath();
  const servicePath = service && { ...vendorPath, service_id: service.id };
  const form = useForm<ServiceValues>({ defaultValues: service ?? EMPTY_VALUES });
  const { discardSheet, leaveScreen, saveCallbacks } = useSaveAndLeave(form, form.formState.isDirty);
  const saving = useApiMutation({
    mutationFn: (body: ServiceValues) =>
      servicePath
        ? updateMedicalService({ path: servicePath, body })
        : createMedicalService({ path: vendorPath, body }),
    invalidates: ['bookings'],
    ...saveCallbacks,
  });
  const deletion = useApiMutation({
    ...deleteMedicalServiceMutation(),
    invalidates: ['bookings'],
    onSuccess: () => leaveScreen(t('medicalStaff.services.deleted')),
  });
  const saveService = form.handleSubmit((values) => saving.mutate(values));

  return (
    <ScrollScreen
      header={<Header title={t(service ? 'medicalStaff.services.editTitle' : 'medicalStaff.services.add')} />}
      footer={<SubmitButton title={t('common.save')} isLoading={saving.isPending} onPress={saveService} />}
    >
      <ServiceFields control={form.control} />
      {servicePath && (
        <ConfirmButton
          title={t('common.delete')}
          sheetTitle={t('medicalStaff.services.deleteTitle')}
          message={t('medicalStaff.services.deleteMessage')}
          isLoading={deletion.isPending}
          onConfirm={() => deletion.mutate({ path: servicePath })}
        />
      )}
      {discardSheet}
    </ScrollScreen>
  );
}
