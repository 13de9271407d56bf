import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { STATUS_STYLES } from '@/components/bookings/BookingBadges';
import { BookingDetails } from '@/components/bookings/BookingDetails';
import { BookingTimeCard } from '@/components/bookings/BookingTimeCard';
import { ContactButtons } from '@/components/bookings/ContactButtons';
import { Card } from '@/components/ui/Card';
import { Header } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { QueryContent } from '@/components/ui/QueryContent';
import { IconTile } from '@/components/ui/Row';
import { ScrollScreen } from '@/components/ui/Screen';
import { DetailSkeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useVendorPath } from '@/lib/account/staffVendor';
import type { StaffBooking } from '@/lib/api/generated';
import { getStaffBookingOptions } from '@/lib/api/queries';
import { POLL_INTERVAL_MS } from '@/lib/api/queryClient';
import { formatPhone } from '@/lib/i18n/format';

import { BookingActions } from './BookingActions';

export function StaffBookingScreen() {
  const { t } = useTranslation();
  const { bookingId } = useLocalSearchParams<{ bookingId: string }>();
  const path = { ...useVendorPath(), booking_id: bookingId };
  const query = useQuery({ ...getStaffBookingOptions({ path }), refetchInterval: POLL_INTERVAL_MS });
  return (
    <ScrollScreen
      header={<Header title={t('medicalStaff.agenda.bookingTitle')} />}
      footer={query.data && <BookingActions booking={query.data} />}
      onRefresh={query.refetch}
    >
      <QueryContent query={query} skeleton={<DetailSkeleton top="figure" rowCount={2} />}>
        {(booking) => (
          <>
            <BookingTimeCard booking={booking} />
            {booking.cancellation_cause && (
              <Notice
                {...STATUS_STYLES.cancelled}
                message={t(`medicalStaff.agenda.cancelled.${booking.cancellation_cause}`)}
              />
            )}
            <PatientCard booking={booking} />
            <BookingDetails booking={booking} />
          </>
        )}
      </QueryContent>
    </ScrollScreen>
  );
}

function PatientCard({ booking: { patient_name, patient_phone, address } }: { booking: StaffBooking }) {
  const { t } = useTranslation();
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile icon="person" />
        <View className="flex-1">
          <Text variant="section">{patient_name || t('medicalStaff.agenda.deletedPatient')}</Text>
          {patient_phone !== null && <Text color="muted">{formatPhone(patient_phone)}</Text>}
        </View>
      </View>
      {patient_phone !== null && <ContactButtons phone={patient_phone} destination={address} />}
    </Card>
  );
}
