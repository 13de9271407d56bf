import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Divider } from '@/components/ui/Card';
import { PhotoStrip } from '@/components/ui/PhotoStrip';
import { Text } from '@/components/ui/Text';
import { useAddressFormatter } from '@/lib/addresses/format';
import type { Booking } from '@/lib/bookings/kinds';
import { useFormatter } from '@/lib/i18n/format';
import { isolateLines } from '@/lib/text';

/** The service and everything that the patient sent, as both parties see it. */
export function BookingDetails({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const { pickName, formatMoney } = useFormatter();
  const { formatAddressDetails } = useAddressFormatter();
  const { address, specialty } = booking;
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text weight="bold">{pickName(booking)}</Text>
          <Text variant="caption" color="muted">
            {t('bookings.paidAtVisit')}
          </Text>
        </View>
        <Text variant="section">{formatMoney(booking.price_egp)}</Text>
      </View>
      <Detail label={t('bookings.cancellationReason')} value={isolateLines(booking.cancellation_reason)} />
      <Detail label={t('bookings.specialty')} value={specialty && t(`bookings.specialties.${specialty}`)} />
      <Detail
        label={t('bookings.form.visitAddress')}
        value={address && `${formatAddressDetails(address)}\n${address.notes}`.trim()}
      />
      <Detail label={t('bookings.symptoms')} value={isolateLines(booking.symptoms)} />
      <Detail label={t('bookings.notes')} value={isolateLines(booking.notes)} />
      {booking.image_id !== null && (
        <>
          <Divider />
          <Text variant="caption" color="muted">
            {t('bookings.requestPhoto')}
          </Text>
          <PhotoStrip title={t('bookings.requestPhoto')} paths={[`/bookings/${booking.id}/image`]} />
        </>
      )}
    </Card>
  );
}

function Detail({ label, value }: { label: string; value: string | null }) {
  if (!value) return null;
  return (
    <>
      <Divider />
      <View>
        <Text variant="caption" color="muted">
          {label}
        </Text>
        <Text selectable>{value}</Text>
      </View>
    </>
  );
}
