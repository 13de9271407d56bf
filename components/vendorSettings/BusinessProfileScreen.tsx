import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/forms/QueryScreen';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { useSaveAndLeave } from '@/components/forms/useSaveAndLeave';
import { Header } from '@/components/ui/Header';
import { ScrollScreen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { FormSkeleton } from '@/components/ui/Skeleton';
import type { VendorSettings } from '@/lib/api/generated';
import { updateVendorProfileMutation } from '@/lib/api/queries';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { useVendorForm } from '@/lib/vendorSettings/useVendorForm';
import { useVendorSettings } from '@/lib/vendorSettings/useVendorSettings';
import { buildProfileBody } from '@/lib/vendorSettings/vendorForm';

import { AreaFields, BrandPhotoFields, IdentityFields } from './VendorFields';

export function BusinessProfileScreen() {
  const { t } = useTranslation();
  return (
    <QueryScreen
      title={t('vendorSettings.profile.title')}
      query={useVendorSettings()}
      skeleton={<FormSkeleton hasPhoto />}
    >
      {(vendor) => <BusinessProfileForm vendor={vendor} />}
    </QueryScreen>
  );
}

function BusinessProfileForm({ vendor }: { vendor: VendorSettings }) {
  const { t } = useTranslation();
  const { form, photos, hasChanges } = useVendorForm(vendor);
  const { discardSheet, saveCallbacks } = useSaveAndLeave(form, hasChanges);
  const update = useApiMutation({
    ...updateVendorProfileMutation(),
    invalidates: ['vendors', 'account'],
    ...saveCallbacks,
  });
  const saveProfile = form.handleSubmit((values) =>
    update.mutate({ path: { vendor_id: vendor.id }, body: buildProfileBody(values, photos) }),
  );
  return (
    <ScrollScreen
      header={<Header title={t('vendorSettings.profile.title')} />}
      footer={
        <SubmitButton
          title={t('common.save')}
          uploads={[photos.logo, photos.cover]}
          isLoading={update.isPending}
          onPress={saveProfile}
        />
      }
    >
      <BrandPhotoFields {...photos} />
      <IdentityFields control={form.control} />
      <SectionTitle title={t('vendorSettings.profile.area')} />
      <AreaFields control={form.control} />
      {discardSheet}
    </ScrollScreen>
  );
}
