import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { PagedList } from '@/components/ui/PagedList';
import { GridSkeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii } from '@/constants/theme';
import type { ListingSummary } from '@/lib/api/generated';
import { useFormatter } from '@/lib/i18n/format';
import { getListingStatus } from '@/lib/listings/kinds';
import { isolateLines } from '@/lib/text';

import { ListingCover, ListingPrice, ListingStatusBadge } from './ListingParts';

const COVER_HEIGHT = 132;

export type ListingsQuery = UseInfiniteQueryResult<InfiniteData<{ items: ListingSummary[] }>, unknown>;

type ListingGridProps = {
  query: ListingsQuery;
  empty: ReactElement;
  header?: ReactNode;
};

export function ListingGrid(props: ListingGridProps) {
  return (
    <PagedList
      {...props}
      numColumns={2}
      skeleton={<GridSkeleton pictureHeight={COVER_HEIGHT} />}
      renderItem={(listing) => <ListingCard listing={listing} />}
    />
  );
}

function ListingCard({ listing }: { listing: ListingSummary }) {
  const { pickText } = useFormatter();
  return (
    <Touchable flex={1} className="rounded-card bg-surface p-2" onPress={() => router.push(`/listings/${listing.id}`)}>
      <View className={listing.status === 'closed' ? 'opacity-40' : ''}>
        <ListingCover listing={listing} size={COVER_HEIGHT} isFullWidth radius={radii.row} />
      </View>
      <View className="grow px-1 pt-1.5">
        <Text weight="bold" numberOfLines={2} className="grow">
          {isolateLines(listing.title)}
        </Text>
        <ListingPrice listing={listing} />
        <View className="flex-row items-center gap-1">
          <Icon name="location-outline" size={13} color="muted" />
          <Text variant="caption" color="muted" numberOfLines={1} className="flex-1">
            {pickText(listing.district_ar, listing.district_en)}
          </Text>
        </View>
      </View>
      {getListingStatus(listing) !== 'active' && (
        <View className="absolute start-4 top-4">
          <ListingStatusBadge listing={listing} />
        </View>
      )}
    </Touchable>
  );
}
