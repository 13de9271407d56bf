import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListingCover } from '@/components/listings/ListingParts';
import { Badge, CountBadge } from '@/components/ui/Badge';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { InquirySummary } from '@/lib/api/generated';
import { getServerTime } from '@/lib/api/serverTime';
import { getCairoDate, useFormatter } from '@/lib/i18n/format';
import { isolateLines } from '@/lib/text';

const COVER_SIZE = 68;

type InquiryListProps = {
  query: UseInfiniteQueryResult<InfiniteData<{ items: InquirySummary[] }>, unknown>;
  emptyMessage: string;
  emptyActions?: ReactNode;
};

export function InquiryList({ query, emptyMessage, emptyActions }: InquiryListProps) {
  const { t } = useTranslation();
  return (
    <PagedList
      query={query}
      skeleton={<ListSkeleton pictureSize={COVER_SIZE} />}
      renderItem={(inquiry) => <InquiryCard inquiry={inquiry} />}
      empty={
        <EmptyState illustration="chat" title={t('listings.inquiry.emptyTitle')} message={emptyMessage}>
          {emptyActions}
        </EmptyState>
      }
    />
  );
}

function InquiryCard({ inquiry }: { inquiry: InquirySummary }) {
  const { t } = useTranslation();
  const { pickName, formatDay, formatTime } = useFormatter();
  const { text, request_status, created_at } = inquiry.last_message;
  const isFromToday = getCairoDate(created_at) === getCairoDate(getServerTime());
  const isUnread = inquiry.unread_count > 0;
  return (
    <Touchable
      className="flex-row items-center gap-3 rounded-card bg-surface p-3"
      onPress={() => router.push(`/inquiries/${inquiry.id}`)}
    >
      <ListingCover listing={inquiry.listing} size={COVER_SIZE} />
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          <Text weight="black" numberOfLines={1} className="flex-1">
            {pickName(inquiry.counterpart)}
          </Text>
          <Text variant="caption" color="muted">
            {isFromToday ? formatTime(created_at) : formatDay(created_at)}
          </Text>
        </View>
        <Text variant="caption" weight="bold" color="ink-soft" numberOfLines={1}>
          {inquiry.listing.title}
        </Text>
        <View className="flex-row items-center gap-2">
          <Text variant="caption" color={isUnread ? 'ink' : 'muted'} numberOfLines={1} className="flex-1">
            {request_status ? t(`listings.request.events.${request_status}`) : isolateLines(text)}
          </Text>
          {isUnread && <CountBadge count={inquiry.unread_count} />}
        </View>
        {inquiry.has_pending_request && (
          <View className="items-start pt-1">
            <Badge tone="brand" label={t('listings.request.statuses.pending')} />
          </View>
        )}
      </View>
    </Touchable>
  );
}
