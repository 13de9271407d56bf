import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSelectedAddress } from '@/lib/addresses/selectedAddress';
import type { PickedLocation } from '@/lib/addresses/useLocationPicker';
import { showFormError } from '@/lib/api/formErrors';
import {
  createRentalListing,
  createUsedListing,
  type EditableListing,
  type ListingInput,
  type ListingKind,
  type ListingPeriod,
  type Point,
  updateListing,
} from '@/lib/api/generated';
import { sendIdempotently } from '@/lib/api/idempotency';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { useFormatter } from '@/lib/i18n/format';
import { usePhotoUploads } from '@/lib/media/usePhotoUploads';

const MAX_PHOTO_COUNT = 6;

export type ListingValues = {
  kind: ListingKind;
  title: string;
  description: string;
  price_egp: string;
  period: ListingPeriod;
  location: PickedLocation | null;
};

/** `listing` is set to edit one. For a new listing, `vendorId` makes it a rental. */
export type ListingFormTarget = { listing?: EditableListing; vendorId?: string };

function sendListing({ listing, vendorId }: ListingFormTarget, body: ListingInput) {
  if (listing) return updateListing({ path: { listing_id: listing.id }, body });
  return sendIdempotently('createListing', [vendorId, body], (headers) =>
    vendorId
      ? createRentalListing({ path: { vendor_id: vendorId }, body, headers })
      : createUsedListing({ body, headers }),
  );
}

function useDefaultValues({ listing, vendorId }: ListingFormTarget): ListingValues {
  const { pickText } = useFormatter();
  const address = useSelectedAddress();

  function buildLocation({ lat, lng }: Point, district: { district_ar: string; district_en: string }): PickedLocation {
    return { lat, lng, label: pickText(district.district_ar, district.district_en) };
  }

  if (listing) {
    const { kind, title, description, period } = listing;
    const price_egp = String(Number(listing.price_egp));
    return { kind, title, description, period, price_egp, location: buildLocation(listing.location, listing) };
  }
  const emptyText = { title: '', description: '', price_egp: '' };
  if (vendorId) return { ...emptyText, kind: 'car', period: 'day', location: null };
  return { ...emptyText, kind: 'used', period: 'once', location: address ? buildLocation(address, address) : null };
}

export function useListingForm(target: ListingFormTarget) {
  const { t } = useTranslation();
  const form = useForm<ListingValues>({ defaultValues: useDefaultValues(target) });
  const { isDirty, isSubmitted } = form.formState;
  const initialPhotoIds = target.listing?.photo_ids ?? [];
  const uploads = usePhotoUploads('listing', MAX_PHOTO_COUNT, initialPhotoIds);
  const saving = useApiMutation({
    mutationFn: (body: ListingInput) => sendListing(target, body),
    invalidates: ['listings'],
    onError: (error) => showFormError(form, error),
  });

  function submitListing(onSaved: (listingId: string) => void): Promise<void> {
    return form.handleSubmit(({ location, ...values }) => {
      if (!location || uploads.imageIds.length === 0) return;
      const body = { ...values, location: { lat: location.lat, lng: location.lng }, photo_ids: uploads.imageIds };
      saving.mutate(body, { onSuccess: ({ data }) => onSaved(data.id) });
    })();
  }

  return {
    control: form.control,
    uploads,
    photoError: isSubmitted && uploads.items.length === 0 ? t('fieldErrors.missing') : undefined,
    hasChanges: isDirty || uploads.items.map(({ key }) => key).join() !== initialPhotoIds.join(),
    isSaving: saving.isPending,
    submitListing,
  };
}
