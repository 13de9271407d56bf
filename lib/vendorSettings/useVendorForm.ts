import { useForm, useFormState } from 'react-hook-form';

import { useProfile } from '@/lib/account/profile';
import type { VendorSettings } from '@/lib/api/generated';
import { useFormatter } from '@/lib/i18n/format';
import { toNationalNumber } from '@/lib/text';

import { buildVendorFormValues, EMPTY_VENDOR_FORM, useVendorPhotos, type VendorFormValues } from './vendorForm';

/** The fields and photos of `vendor`, or of a new application. */
export function useVendorForm(vendor: VendorSettings | undefined) {
  const { pickText } = useFormatter();
  const ownPhone = useProfile()?.phone ?? '';
  const values = vendor
    ? buildVendorFormValues(vendor, pickText(vendor.district_ar, vendor.district_en))
    : { ...EMPTY_VENDOR_FORM, phone: ownPhone };
  const form = useForm<VendorFormValues>({ defaultValues: { ...values, phone: toNationalNumber(values.phone) } });
  const { isDirty } = useFormState({ control: form.control });
  const photos = useVendorPhotos(vendor);
  const hasChanges =
    isDirty ||
    photos.logo.items[0]?.key !== (vendor?.logo_image_id ?? undefined) ||
    photos.cover.items[0]?.key !== (vendor?.cover_image_id ?? undefined);
  return { form, photos, hasChanges };
}
