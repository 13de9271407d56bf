import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, type Tone } from '@/components/ui/Badge';
import type { IconName } from '@/components/ui/Icon';
import type { BookingStatus } from '@/lib/api/generated';
import { type Booking, type BookingLocation, getBookingLocation } from '@/lib/bookings/kinds';

export const LOCATION_ICONS: Record<BookingLocation, IconName> = { home: 'home', center: 'business', phone: 'call' };

export const STATUS_STYLES: Record<BookingStatus, { tone: Tone; icon: IconName }> = {
  requested: { tone: 'brand', icon: 'hourglass' },
  confirmed: { tone: 'success', icon: 'checkmark-circle' },
  done: { tone: 'success', icon: 'checkmark-done' },
  cancelled: { tone: 'danger', icon: 'close-circle' },
};

export function BookingBadges({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const location = getBookingLocation(booking);
  return (
    <View className="flex-row flex-wrap gap-1.5">
      <Badge {...STATUS_STYLES[booking.status]} label={t(`bookings.statuses.${booking.status}`)} />
      <Badge icon={LOCATION_ICONS[location]} label={t(`bookings.locations.${location}`)} />
    </View>
  );
}
