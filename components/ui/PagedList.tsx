import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { colors, sizes } from '@/constants/theme';

import { Button } from './Button';
import { QueryPlaceholder } from './QueryContent';
import { useContentBottomPadding, usePullToRefresh } from './screenHooks';

type PagedListProps<Item> = Pick<FlashListProps<Item>, 'onScroll' | 'numColumns' | 'getItemType'> & {
  query: UseInfiniteQueryResult<InfiniteData<{ items: Item[] }>, unknown>;
  renderItem(item: Item, index: number, items: Item[]): ReactElement;
  empty: ReactElement;
  header?: ReactNode;
  skeleton?: ReactNode;
  /** Extra space at the end, for a control that floats over the list. */
  bottomSpace?: number;
};

const GAP = 12;

/** A virtualized list with pagination, pull to refresh, and loading, empty, error and offline states. */
export function PagedList<Item extends { id: string }>(props: PagedListProps<Item>) {
  const { query, renderItem, empty, header, skeleton, bottomSpace = 0, ...listProps } = props;
  const { t } = useTranslation();
  const refreshProps = usePullToRefresh(query.refetch);
  const paddingBottom = useContentBottomPadding() + bottomSpace;
  const items = query.data?.pages.flatMap((page) => page.items) ?? [];

  function fetchNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  return (
    <FlashList
      {...listProps}
      {...refreshProps}
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => <View className="flex-1 px-1.5 pb-3">{renderItem(item, index, items)}</View>}
      onEndReached={fetchNextPage}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: sizes.gutter - GAP / 2, paddingBottom }}
      ListHeaderComponent={<View className={`gap-3 px-1.5 ${header ? 'pb-3' : ''}`}>{header}</View>}
      ListEmptyComponent={
        <View className="px-1.5">{query.data ? empty : <QueryPlaceholder query={query} skeleton={skeleton} />}</View>
      }
      ListFooterComponent={
        query.isFetchNextPageError ? (
          <Button variant="text" icon="refresh" title={t('common.retry')} onPress={fetchNextPage} />
        ) : (
          <ActivityIndicator aria-hidden animating={query.isFetchingNextPage} color={colors.ink} />
        )
      }
    />
  );
}
