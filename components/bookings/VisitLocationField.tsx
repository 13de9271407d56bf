import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AddressRow } from '@/components/addresses/AddressRow';
import { Chip } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { SectionTitle } from '@/components/ui/SectionTitle';
import type { BookingFormState } from '@/lib/bookings/useBookingForm';

import { LOCATION_ICONS } from './BookingBadges';

export function VisitLocationField({ form }: { form: BookingFormState }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle title={t('bookings.form.where')} />
      <View className="flex-row gap-2">
        {(['center', 'home'] as const).map((location) => (
          <Chip
            key={location}
            flex={1}
            icon={LOCATION_ICONS[location]}
            label={t(`bookings.locations.${location}`)}
            isSelected={form.isAtHome === (location === 'home')}
            onPress={() => form.setPrefersHome(location === 'home')}
          />
        ))}
      </View>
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
