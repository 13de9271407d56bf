import { useInfiniteQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { BackButton } from '@/components/ui/Header';
import { Hero } from '@/components/ui/Hero';
import { Illustration } from '@/components/ui/Illustration';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useSelectedAddress } from '@/lib/addresses/selectedAddress';
import type { ListingSort } from '@/lib/api/generated';
import { listListingsInfiniteOptions } from '@/lib/api/queries';
import { CURSOR_PAGINATION } from '@/lib/api/queryClient';
import type { ListingFilters } from '@/lib/listings/filters';
import { RENTAL_KINDS } from '@/lib/listings/kinds';

import { ListingFilterChip } from './ListingFilterChip';
import { ListingGrid } from './ListingGrid';

export function ListingsScreen() {
  const { t } = useTranslation();
  const group = useLocalSearchParams<{ group?: string }>().group === 'used' ? 'used' : 'rentals';
  const address = useSelectedAddress();
  const [searchText, setSearchText] = useState('');
  const [filters, setFilters] = useState<ListingFilters>({});
  const [sort, setSort] = useState<ListingSort>('newest');
  const q = useDebouncedValue(searchText.trim());
  const origin = sort === 'nearest' ? { lat: address?.lat, lng: address?.lng } : {};
  const query = useInfiniteQuery({
    ...listListingsInfiniteOptions({ query: { group, q, sort, ...filters, ...origin } }),
    ...CURSOR_PAGINATION,
  });
  const isFiltered = q !== '' || Object.values(filters).some(Boolean);
  const illustration = group === 'used' ? 'sofa' : 'car';
  const sorts: ListingSort[] = address ? ['newest', 'cheapest', 'nearest'] : ['newest', 'cheapest'];

  function clearFilters(): void {
    setSearchText('');
    setFilters({});
  }

  const filterBar = (
    <>
      {group === 'rentals' && (
        <View className="flex-row gap-2">
          {[undefined, ...RENTAL_KINDS].map((kind) => (
            <Chip
              key={kind ?? 'all'}
              flex={1}
              label={t(kind ? `listings.kinds.${kind}` : 'listings.browse.all')}
              isSelected={kind === filters.kind}
              onPress={() => setFilters({ ...filters, kind })}
            />
          ))}
        </View>
      )}
      <ChipRow>
        <ListingFilterChip group={group} filters={filters} onChange={setFilters} />
        {sorts.map((option) => (
          <Chip
            key={option}
            label={t(`listings.browse.sorts.${option}`)}
            isSelected={option === sort}
            onPress={() => setSort(option)}
          />
        ))}
      </ChipRow>
    </>
  );

  return (
    <Screen>
      <Hero>
        <View className="flex-row items-center gap-3">
          <BackButton />
          <View className="flex-1">
            <Text role="heading" variant="headline" numberOfLines={1}>
              {t(`listings.browse.${group}.title`)}
            </Text>
            <Text variant="caption" weight="bold" className="-mt-2">
              {t(`listings.browse.${group}.subtitle`)}
            </Text>
          </View>
          {group === 'used' ? (
            <Button
              isCompact
              variant="dark"
              icon="add"
              title={t('listings.sell')}
              onPress={() => router.push('/listings/edit')}
            />
          ) : (
            <Illustration name={illustration} size={64} />
          )}
        </View>
        <SearchField
          placeholder={t(`listings.browse.${group}.search`)}
          value={searchText}
          onChangeText={setSearchText}
        />
      </Hero>
      <ListingGrid
        query={query}
        header={filterBar}
        empty={
          <EmptyState
            illustration={illustration}
            title={t('listings.browse.emptyTitle')}
            message={t(isFiltered ? 'listings.browse.noMatchMessage' : 'listings.browse.emptyMessage')}
          >
            {isFiltered && <Button title={t('listings.browse.clear')} onPress={clearFilters} />}
          </EmptyState>
        }
      />
    </Screen>
  );
}
