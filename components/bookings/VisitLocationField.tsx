import { useTranslation } from 'react-i18next';

import { AddressRow } from '@/components/addresses/AddressRow';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { Notice } from '@/components/ui/Notice';
import { SectionTitle } from '@/components/ui/SectionTitle';
import type { BookingFormState } from '@/lib/bookings/useBookingForm';

import { LOCATION_ICONS } from './BookingBadges';

export function VisitLocationField({ form }: { form: BookingFormState }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle title={t('bookings.form.where')} />
      <ChoiceChips
        getIcon={(location) => LOCATION_ICONS[location]}
        options={['center', 'home']}
        value={form.isAtHome ? 'home' : 'center'}
        getLabel={(location) => t(`bookings.locations.${location}`)}
        onChange={(location) => form.setPrefersHome(location === 'home')}
      />
      {form.isAtHome && (
        <AddressRow
          title={t('bookings.form.visitAddress')}
          address={form.address}
          onSelect={({ id }) => form.setAddressId(id)}
        />
      )}
      {form.isOutOfRange && <Notice tone="danger" icon="location" message={t('errors.home_visit_out_of_range')} />}
    </>
  );
}
