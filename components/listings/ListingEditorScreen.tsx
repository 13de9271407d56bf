import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LocationField } from '@/components/addresses/LocationField';
import { QueryScreen } from '@/components/forms/QueryScreen';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { Header } from '@/components/ui/Header';
import { PhotoField } from '@/components/ui/PhotoField';
import { ScrollScreen } from '@/components/ui/Screen';
import { FormSkeleton } from '@/components/ui/Skeleton';
import { FormField } from '@/components/ui/TextField';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { useAddressesQuery } from '@/lib/addresses/selectedAddress';
import { getEditableListingOptions } from '@/lib/api/queries';
import { RENTAL_KINDS, RENTAL_PERIODS } from '@/lib/listings/kinds';
import { type ListingFormTarget, useListingForm } from '@/lib/listings/useListingForm';
import { goBack } from '@/lib/navigation';
import { showToast } from '@/lib/toast';

import { OptionChips } from './OptionChips';

export function ListingEditorScreen() {
  const { listingId, vendorId } = useLocalSearchParams<{ listingId?: string; vendorId?: string }>();
  return listingId ? <ExistingListingEditor listingId={listingId} /> : <NewListingEditor vendorId={vendorId} />;
}

/** Waits for the addresses, because the selected one is a used item's default location. */
function NewListingEditor({ vendorId }: { vendorId?: string }) {
  const { t } = useTranslation();
  const query = useAddressesQuery();
  return (
    <QueryScreen title={t('listings.add')} query={{ ...query, isFetching: false }} skeleton={<FormSkeleton hasPhoto />}>
      {() => <ListingEditor vendorId={vendorId} />}
    </QueryScreen>
  );
}

function ExistingListingEditor({ listingId }: { listingId: string }) {
  const { t } = useTranslation();
  const query = useQuery(getEditableListingOptions({ path: { listing_id: listingId } }));
  return (
    <QueryScreen title={t('listings.form.editTitle')} query={query} skeleton={<FormSkeleton hasPhoto />}>
      {(listing) => <ListingEditor listing={listing} />}
    </QueryScreen>
  );
}

function ListingEditor({ listing, vendorId }: ListingFormTarget) {
  const { t } = useTranslation();
  const { control, uploads, ...form } = useListingForm({ listing, vendorId });
  const { discardSheet, allowLeaving } = useDiscardGuard(form.hasChanges);
  const kind = useController({ control, name: 'kind' }).field;
  const period = useController({ control, name: 'period' }).field;
  const location = useController({ control, name: 'location', rules: { required: t('fieldErrors.missing') } });

  function leaveEditor(listingId: string): void {
    allowLeaving();
    showToast(t(listing ? 'common.saved' : 'listings.form.published'));
    if (listing) goBack();
    else router.replace(`/listings/${listingId}`);
  }

  return (
    <ScrollScreen
      header={<Header title={t(listing ? 'listings.form.editTitle' : 'listings.add')} />}
      footer={
        <SubmitButton
          title={t(listing ? 'common.save' : 'listings.form.publish')}
          uploads={[uploads]}
          isLoading={form.isSaving}
          onPress={() => form.submitListing(leaveEditor)}
        />
      }
    >
      <PhotoField
        canReorder
        label={t('listings.form.photos')}
        hint={t('listings.form.photosHint')}
        error={form.photoError}
        uploads={uploads}
      />
      <FormField control={control} name="title" label={t('listings.form.title')} isRequired />
      {kind.value !== 'used' && (
        <>
          <OptionChips
            label={t('listings.form.kind')}
            options={RENTAL_KINDS}
            value={kind.value}
            getLabel={(option) => t(`listings.kinds.${option}`)}
            onChange={kind.onChange}
          />
          <OptionChips
            label={t('listings.form.period')}
            options={RENTAL_PERIODS}
            value={period.value}
            getLabel={(option) => t(`listings.periods.${option}`)}
            onChange={period.onChange}
          />
        </>
      )}
      <FormField
        control={control}
        name="price_egp"
        label={t('listings.form.price')}
        suffix={
          period.value === 'once'
            ? t('units.currency')
            : `${t('units.currency')} ${t(`listings.perPeriod.${period.value}`)}`
        }
        keyboardType="decimal-pad"
        isRequired
      />
      <LocationField
        label={t('listings.form.location')}
        hint={t('listings.form.locationHint')}
        error={location.fieldState.error?.message}
        value={location.field.value}
        onChange={location.field.onChange}
      />
      <FormField
        control={control}
        name="description"
        label={t('listings.form.description')}
        hint={t(`listings.form.descriptionHints.${kind.value}`)}
        multiline
      />
      {discardSheet}
    </ScrollScreen>
  );
}
