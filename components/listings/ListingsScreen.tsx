import { useInfiniteQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button, IconButton } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { EmptyState } from '@/components/ui/EmptyState';
import { Hero, HeroTitle } from '@/components/ui/Hero';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useSelectedAddress } from '@/lib/addresses/selectedAddress';
import type { ListingSort } from '@/lib/api/generated';
import { listListingsInfiniteOptions } from '@/lib/api/queries';
import { CURSOR_PAGINATION } from '@/lib/api/queryClient';
import type { ListingFilters } from '@/lib/listings/filters';
import { RENTAL_KINDS } from '@/lib/listings/kinds';
import { SEARCH_CACHE_OPTIONS } from '@/lib/vendors/queries';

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
    ...SEARCH_CACHE_OPTIONS,
  });
  const isFiltered = q !== '' || Object.values(filters).some(Boolean);
  const sorts: ListingSort[] = address ? ['newest', 'cheapest', 'nearest'] : ['newest', 'cheapest'];

  function clearFilters(): void {
    setSearchText('');
    setFilters({});
  }

  const listHeader = (
    <>
      {group === 'rentals' && (
        <ChoiceChips
          options={[undefined, ...RENTAL_KINDS]}
          value={filters.kind}
          getLabel={(kind) => t(kind ? `listings.kinds.${kind}` : 'listings.browse.all')}
          onChange={(kind) => setFilters({ ...filters, kind })}
        />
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
      {group === 'used' && !isFiltered && (
        <Banner
          illustration="camera"
          title={t('listings.sell.title')}
          subtitle={t('listings.sell.message')}
          onPress={() => router.push('/listings/edit')}
        />
      )}
    </>
  );

  return (
    <Screen>
      <Hero>
        <HeroTitle title={t(`listings.browse.${group}.title`)} subtitle={t(`listings.browse.${group}.subtitle`)}>
          <IconButton
            icon="chatbubbles-outline"
            label={t('listings.activity')}
            onPress={() => router.push('/listings/mine')}
          />
        </HeroTitle>
        <SearchField
          placeholder={t(`listings.browse.${group}.search`)}
          value={searchText}
          onChangeText={setSearchText}
        />
      </Hero>
      <ListingGrid
        query={query}
        header={listHeader}
        empty={
          <EmptyState
            illustration={group === 'used' ? 'sofa' : 'car'}
            title={t('listings.browse.emptyTitle')}
            message={t(isFiltered ? 'listings.browse.noMatchMessage' : 'listings.browse.emptyMessage')}
          >
            {isFiltered ? (
              <Button title={t('listings.browse.clear')} onPress={clearFilters} />
            ) : (
              <Button title={t('common.goHome')} onPress={() => router.dismissTo('/')} />
            )}
          </EmptyState>
        }
      />
    </Screen>
  );
}
