import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BookingSummary } from '@/components/bookings/BookingSummary';
import { DayTile, SelectableTile } from '@/components/bookings/DayTile';
import { NotificationPermissionPrompt } from '@/components/notifications/NotificationPermissionPrompt';
import { Button } from '@/components/ui/Button';
import { ChipRow } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { Touchable } from '@/components/ui/Touchable';
import { VendorHero } from '@/components/vendorSettings/VendorHero';
import { useVendorPath } from '@/lib/account/staffVendor';
import type { StaffBooking } from '@/lib/api/generated';
import { listStaffBookingsInfiniteOptions } from '@/lib/api/queries';
import { CURSOR_PAGINATION, POLL_INTERVAL_MS } from '@/lib/api/queryClient';
import { useAgendaOverviewQuery } from '@/lib/bookings/staffQueries';

import { BookingActions } from './BookingActions';

export function AgendaScreen() {
  const { t } = useTranslation();
  const path = useVendorPath();
  const [selectedDay, setSelectedDay] = useState<string>();
  const overview = useAgendaOverviewQuery().data;
  const upcomingCount = overview?.days.reduce((sum, day) => sum + day.booking_count, 0);
  const subtitle =
    upcomingCount === undefined
      ? t('tabs.agenda')
      : t('medicalStaff.agenda.subtitle', { bookings: t('bookings.bookingCount', { count: upcomingCount }) });
  const query = useInfiniteQuery({
    ...listStaffBookingsInfiniteOptions({ path, query: { day: selectedDay } }),
    ...CURSOR_PAGINATION,
    refetchInterval: POLL_INTERVAL_MS,
  });

  return (
    <Screen>
      <VendorHero subtitle={subtitle} />
      <View className="px-gutter pb-3">
        <ChipRow>
          <SelectableTile
            caption={t('bookings.directory.all')}
            title={t('medicalStaff.agenda.pending')}
            count={overview?.pending_count}
            isSelected={!selectedDay}
            onPress={() => setSelectedDay(undefined)}
          />
          {overview?.days.map(({ day, booking_count }) => (
            <DayTile
              key={day}
              day={day}
              count={booking_count}
              isSelected={day === selectedDay}
              onPress={() => setSelectedDay(day)}
            />
          ))}
        </ChipRow>
      </View>
      <PagedList
        query={query}
        header={<NotificationPermissionPrompt message={t('notifications.workPermissionReason')} />}
        skeleton={<ListSkeleton pictureSize={64} />}
        renderItem={(booking) => <AgendaCard booking={booking} />}
        empty={
          <EmptyState
            illustration="calendar"
            title={t(selectedDay ? 'medicalStaff.agenda.emptyDayTitle' : 'medicalStaff.agenda.noPendingTitle')}
            message={t(selectedDay ? 'medicalStaff.agenda.emptyDayMessage' : 'medicalStaff.agenda.noPendingMessage')}
          >
            <Button
              variant="secondary"
              title={t('medicalStaff.agenda.editSlots')}
              onPress={() => router.navigate('/staff/slots')}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}

function AgendaCard({ booking }: { booking: StaffBooking }) {
  const { t } = useTranslation();
  const borderClassName = booking.status === 'requested' ? 'border-brand' : 'border-surface';
  return (
    <View className={`gap-3 rounded-card border-2 bg-surface p-3 ${borderClassName}`}>
      <Touchable onPress={() => router.push(`/staff/bookings/${booking.id}`)}>
        <BookingSummary booking={booking} partyName={booking.patient_name || t('medicalStaff.agenda.deletedPatient')} />
      </Touchable>
      {/* The list recycles cards, and an open cancellation sheet must not pass to another booking. */}
      <BookingActions key={booking.id} booking={booking} />
    </View>
  );
}
