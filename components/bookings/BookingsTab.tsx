import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { Touchable } from '@/components/ui/Touchable';
import { listBookingsInfiniteOptions } from '@/lib/api/queries';
import { CURSOR_PAGINATION, POLL_INTERVAL_MS } from '@/lib/api/queryClient';
import { useFormatter } from '@/lib/i18n/format';

import { BookingSummary } from './BookingSummary';

export function BookingsTab() {
  const { t } = useTranslation();
  const { pickName } = useFormatter();
  const query = useInfiniteQuery({
    ...listBookingsInfiniteOptions(),
    ...CURSOR_PAGINATION,
    refetchInterval: ({ state }) => (state.data?.pages[0]?.items[0]?.is_upcoming ? POLL_INTERVAL_MS : false),
  });
  return (
    <PagedList
      query={query}
      skeleton={<ListSkeleton pictureSize={64} />}
      renderItem={(booking, index, bookings) => (
        <View className="gap-2">
          {booking.is_upcoming !== bookings[index - 1]?.is_upcoming && (
            <SectionTitle title={t(booking.is_upcoming ? 'bookings.list.upcoming' : 'bookings.list.past')} />
          )}
          <Touchable onPress={() => router.push(`/bookings/${booking.id}`)} className="rounded-card bg-surface p-3">
            <BookingSummary booking={booking} partyName={pickName(booking.vendor)} />
          </Touchable>
        </View>
      )}
      empty={
        <EmptyState
          illustration="calendar"
          title={t('bookings.list.emptyTitle')}
          message={t('bookings.list.emptyMessage')}
        >
          <Button title={t('bookings.list.browse')} onPress={() => router.navigate('/medical')} />
        </EmptyState>
      }
    />
  );
}
