import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { colors, sizes } from '@/constants/theme';

import { Button } from './Button';
import { ListCell } from './ListCell';
import { getVisibleData, QueryPlaceholder } from './QueryContent';
import { useContentBottomPadding, usePullToRefresh } from './screenHooks';

type PagedListProps<Item> = Pick<FlashListProps<Item>, 'onScroll'> & {
  numColumns?: number;
  /** Refetches what `header` shows, when the user pulls to refresh. */
  onRefresh?(): Promise<unknown>;
  query: UseInfiniteQueryResult<InfiniteData<{ items: Item[] }>, unknown>;
  renderItem(item: Item, index: number, items: Item[]): ReactElement;
  empty: ReactElement;
  header?: ReactNode;
  skeleton?: ReactNode;
  /** Extra space at the end, for a control that floats over the list. */
  bottomSpace?: number;
};

/** A virtualized list with pagination, pull to refresh, and loading, empty, error and offline states. */
export function PagedList<Item extends { id: string }>(props: PagedListProps<Item>) {
  const {
    query,
    renderItem,
    empty,
    header,
    skeleton,
    bottomSpace = 0,
    numColumns = 1,
    onRefresh,
    ...listProps
  } = props;
  const { t } = useTranslation();
  const refreshProps = usePullToRefresh(() => Promise.all([query.refetch(), onRefresh?.()]));
  const paddingBottom = useContentBottomPadding() + bottomSpace;
  const data = getVisibleData(query);
  const items = data?.pages.flatMap((page) => page.items) ?? [];

  // FlashList's own columns start on the left whatever the layout direction, so each list item is a whole row.
  const rowStartIndexes = Array.from({ length: Math.ceil(items.length / numColumns) }, (_, row) => row * numColumns);

  function renderRow(startIndex: number): ReactElement {
    return (
      <View className="flex-row gap-3 pb-3">
        {Array.from({ length: numColumns }, (_, column) => {
          const item = items[startIndex + column];
          return (
            <View key={column} className="flex-1">
              {item && renderItem(item, startIndex + column, items)}
            </View>
          );
        })}
      </View>
    );
  }

  function fetchNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  return (
    <FlashList
      {...listProps}
      {...refreshProps}
      data={rowStartIndexes}
      keyExtractor={(startIndex) => items[startIndex]?.id ?? ''}
      renderItem={({ item: startIndex }) => renderRow(startIndex)}
      CellRendererComponent={ListCell}
      onEndReached={fetchNextPage}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: sizes.gutter, paddingBottom }}
      ListHeaderComponent={<View className={header ? 'gap-3 pb-3' : ''}>{header}</View>}
      ListEmptyComponent={<View>{data ? empty : <QueryPlaceholder query={query} skeleton={skeleton} />}</View>}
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
