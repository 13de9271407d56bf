import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/forms/QueryScreen';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { useSaveAndLeave } from '@/components/forms/useSaveAndLeave';
import { Header } from '@/components/ui/Header';
import { ScrollScreen } from '@/components/ui/Screen';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import type { VendorSettings } from '@/lib/api/generated';
import { setOpeningHoursMutation } from '@/lib/api/queries';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { useVendorForm } from '@/lib/vendorSettings/useVendorForm';
import { useVendorSettings } from '@/lib/vendorSettings/useVendorSettings';

import { HoursField } from './VendorFields';

export function OpeningHoursScreen() {
  const { t } = useTranslation();
  return (
    <QueryScreen
      title={t('vendorSettings.hours.title')}
      query={useVendorSettings()}
      skeleton={<RowsSkeleton rowCount={7} />}
    >
      {(vendor) => <OpeningHoursForm vendor={vendor} />}
    </QueryScreen>
  );
}

function OpeningHoursForm({ vendor }: { vendor: VendorSettings }) {
  const { t } = useTranslation();
  const { form, hasChanges } = useVendorForm(vendor);
  const { discardSheet, saveCallbacks } = useSaveAndLeave(form, hasChanges);
  const update = useApiMutation({ ...setOpeningHoursMutation(), invalidates: ['vendors'], ...saveCallbacks });
  const saveHours = form.handleSubmit(({ open_hours }) =>
    update.mutate({ path: { vendor_id: vendor.id }, body: { open_hours } }),
  );
  return (
    <ScrollScreen
      header={<Header title={t('vendorSettings.hours.title')} />}
      footer={<SubmitButton title={t('common.save')} isLoading={update.isPending} onPress={saveHours} />}
    >
      <Text color="muted">{t('vendorSettings.hours.hint')}</Text>
      <HoursField control={form.control} />
      {discardSheet}
    </ScrollScreen>
  );
}
