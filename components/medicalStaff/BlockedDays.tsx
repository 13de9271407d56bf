import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { QueryContent } from '@/components/ui/QueryContent';
import { RowGroup, SwitchRow } from '@/components/ui/Row';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useVendorPath } from '@/lib/account/staffVendor';
import type { AgendaDay } from '@/lib/api/generated';
import { blockDayMutation, unblockDayMutation } from '@/lib/api/queries';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { useAgendaOverviewQuery } from '@/lib/bookings/staffQueries';
import { useFormatter } from '@/lib/i18n/format';

export function BlockedDays() {
  const { t } = useTranslation();
  const query = useAgendaOverviewQuery();
  return (
    <QueryContent query={query} skeleton={<RowsSkeleton rowCount={7} />}>
      {({ days }) => (
        <>
          <Text color="muted">{t('medicalStaff.slots.daysHint')}</Text>
          <RowGroup>
            {days.map((day) => (
              <DaySwitch key={day.day} agendaDay={day} />
            ))}
          </RowGroup>
        </>
      )}
    </QueryContent>
  );
}

function DaySwitch({ agendaDay: { day, booking_count, is_blocked } }: { agendaDay: AgendaDay }) {
  const { t } = useTranslation();
  const { formatWeekday, formatDate } = useFormatter();
  const path = { ...useVendorPath(), day };
  const confirmSheet = useDisclosure();
  // The count that the sheet showed when it opened: the server refuses to cancel more than that.
  const [expectedCount, setExpectedCount] = useState(0);
  const blocking = useApiMutation({ ...blockDayMutation(), invalidates: ['bookings'], onSettled: confirmSheet.close });
  const unblocking = useApiMutation({ ...unblockDayMutation(), invalidates: ['bookings'] });
  const openSubtitle = booking_count
    ? t('bookings.bookingCount', { count: booking_count })
    : t('medicalStaff.slots.noBookings');

  function toggleDay(): void {
    if (is_blocked) return unblocking.mutate({ path });
    if (booking_count === 0) return blocking.mutate({ path, body: { expected_booking_count: 0 } });
    setExpectedCount(booking_count);
    confirmSheet.open();
  }

  return (
    <>
      <SwitchRow
        icon={is_blocked ? 'moon' : 'calendar'}
        tone={is_blocked ? 'neutral' : 'brand'}
        title={`${formatWeekday(day)} · ${formatDate(day)}`}
        subtitle={is_blocked ? t('medicalStaff.slots.blocked') : openSubtitle}
        isSelected={!is_blocked}
        disabled={blocking.isPending || unblocking.isPending}
        onPress={toggleDay}
      />
      <ConfirmSheet
        title={t('medicalStaff.slots.blockTitle')}
        message={t('medicalStaff.slots.blockMessage', {
          bookings: t('bookings.bookingCount', { count: expectedCount }),
          day: formatDate(day),
        })}
        confirmTitle={t('medicalStaff.slots.blockConfirm')}
        isOpen={confirmSheet.isOpen}
        isLoading={blocking.isPending}
        onClose={confirmSheet.close}
        onConfirm={() => blocking.mutate({ path, body: { expected_booking_count: expectedCount } })}
      />
    </>
  );
}
