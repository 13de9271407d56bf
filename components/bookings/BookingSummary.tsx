import { View } from 'react-native';

import { Divider } from '@/components/ui/Card';
import { Picture } from '@/components/ui/Illustration';
import { Text } from '@/components/ui/Text';
import { type Booking, KIND_ILLUSTRATIONS } from '@/lib/bookings/kinds';
import { useFormatter } from '@/lib/i18n/format';

import { BookingBadges } from './BookingBadges';

/** The body of a list card. `partyName` is the vendor for a customer, and the patient for staff. */
export function BookingSummary({ booking, partyName }: { booking: Booking; partyName: string }) {
  const { pickName, formatDayAndTime, formatMoney } = useFormatter();
  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-3">
        <Picture illustration={KIND_ILLUSTRATIONS[booking.kind]} size={64} />
        <View className="flex-1">
          <Text variant="section">{formatDayAndTime(booking.slot_at)}</Text>
          <Text weight="bold" numberOfLines={1}>
            {pickName(booking)}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={1}>
            {partyName}
          </Text>
        </View>
      </View>
      <Divider />
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <BookingBadges booking={booking} />
        <Text weight="black">{formatMoney(booking.price_egp)}</Text>
      </View>
    </View>
  );
}
