import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Picture } from '@/components/ui/Illustration';
import { Text } from '@/components/ui/Text';
import { type Booking, KIND_ILLUSTRATIONS } from '@/lib/bookings/kinds';
import { useFormatter } from '@/lib/i18n/format';

import { BookingBadges } from './BookingBadges';

export function BookingTimeCard({ booking }: { booking: Booking }) {
  const { formatWeekday, formatDate, formatTime } = useFormatter();
  return (
    <Card isDark className="gap-2">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text color="muted-on-dark">{`${formatWeekday(booking.slot_at)} · ${formatDate(booking.slot_at)}`}</Text>
          <Text variant="figure" color={booking.status === 'cancelled' ? 'muted-on-dark' : 'brand'}>
            {formatTime(booking.slot_at)}
          </Text>
        </View>
        <Picture illustration={KIND_ILLUSTRATIONS[booking.kind]} size={72} radius={36} />
      </View>
      <BookingBadges booking={booking} />
    </Card>
  );
}
