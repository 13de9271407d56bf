import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { NotificationPermissionPrompt } from '@/components/notifications/NotificationPermissionPrompt';
import { Button } from '@/components/ui/Button';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { Header } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { QueryContent } from '@/components/ui/QueryContent';
import { ScrollScreen } from '@/components/ui/Screen';
import { DetailSkeleton } from '@/components/ui/Skeleton';
import type { CustomerBooking } from '@/lib/api/generated';
import { cancelBookingMutation, getBookingOptions } from '@/lib/api/queries';
import { POLL_INTERVAL_MS } from '@/lib/api/queryClient';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { getBookingLocation } from '@/lib/bookings/kinds';

import { STATUS_STYLES } from './BookingBadges';
import { BookingDetails } from './BookingDetails';
import { BookingTimeCard } from './BookingTimeCard';
import { CenterContactCard } from './CenterContactCard';

export function BookingScreen() {
  const { t } = useTranslation();
  const { bookingId } = useLocalSearchParams<{ bookingId: string }>();
  const path = { booking_id: bookingId };
  const query = useQuery({ ...getBookingOptions({ path }), refetchInterval: POLL_INTERVAL_MS });
  const cancellation = useApiMutation({ ...cancelBookingMutation(), invalidates: ['bookings'] });

  return (
    <ScrollScreen
      header={<Header title={t('bookings.detail.title')} />}
      footer={query.data && !query.data.is_upcoming && <BookAgainButton booking={query.data} />}
      onRefresh={query.refetch}
    >
      <QueryContent query={query} skeleton={<DetailSkeleton top="figure" rowCount={2} />}>
        {(booking) => (
          <>
            <BookingTimeCard booking={booking} />
            <Notice {...STATUS_STYLES[booking.status]} message={t(getStatusMessageKey(booking))} />
            {booking.is_upcoming && (
              <NotificationPermissionPrompt isHiddenWhenDenied message={t('bookings.detail.permissionReason')} />
            )}
            <CenterContactCard center={booking.vendor} hasDirections={getBookingLocation(booking) === 'center'} />
            <BookingDetails booking={booking} />
            {booking.is_upcoming && (
              <ConfirmButton
                title={t('bookings.cancel')}
                sheetTitle={t('bookings.cancelTitle')}
                message={t('bookings.detail.cancelMessage')}
                isLoading={cancellation.isPending}
                onConfirm={() => cancellation.mutate({ path })}
              />
            )}
          </>
        )}
      </QueryContent>
    </ScrollScreen>
  );
}

function BookAgainButton({ booking }: { booking: CustomerBooking }) {
  const { t } = useTranslation();
  return <Button title={t('bookings.detail.bookAgain')} onPress={() => router.push(`/medical/${booking.vendor.id}`)} />;
}

function getStatusMessageKey(booking: CustomerBooking) {
  const { status, cancellation_cause } = booking;
  if (status === 'confirmed') return `bookings.detail.confirmed.${getBookingLocation(booking)}` as const;
  if (status === 'cancelled') return `bookings.detail.cancelled.${cancellation_cause ?? 'vendor'}` as const;
  return `bookings.detail.${status}` as const;
}
