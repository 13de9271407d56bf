import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Hero, HeroTitle } from '@/components/ui/Hero';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useSelectedAddress } from '@/lib/addresses/selectedAddress';
import { listMedicalCentersInfiniteOptions } from '@/lib/api/queries';
import { CURSOR_PAGINATION } from '@/lib/api/queryClient';
import type { CenterFilters } from '@/lib/bookings/centerFilters';
import { SEARCH_CACHE_OPTIONS } from '@/lib/vendors/queries';

import { CenterCard } from './CenterCard';
import { CenterFilterBar } from './CenterFilterBar';
import { ConsultationBanner } from './ConsultationBanner';

export function MedicalScreen() {
  const { t } = useTranslation();
  const address = useSelectedAddress();
  const [searchText, setSearchText] = useState('');
  const [filters, setFilters] = useState<CenterFilters>({});
  const q = useDebouncedValue(searchText.trim());
  const sort = filters.sort ?? (address ? 'nearest' : 'soonest');
  const query = useInfiniteQuery({
    ...listMedicalCentersInfiniteOptions({ query: { ...filters, q, sort, lat: address?.lat, lng: address?.lng } }),
    ...CURSOR_PAGINATION,
    ...(q ? SEARCH_CACHE_OPTIONS : { placeholderData: keepPreviousData }),
  });
  const isFiltered = Boolean(q || filters.kind || filters.specialty || filters.has_home_visit);

  function clearFilters(): void {
    setSearchText('');
    setFilters({});
  }

  return (
    <Screen>
      <Hero>
        <HeroTitle title={t('bookings.directory.title')} subtitle={t('bookings.directory.subtitle')}>
          <IconButton
            icon="calendar-outline"
            label={t('bookings.list.title')}
            onPress={() => router.push('/bookings')}
          />
        </HeroTitle>
        <SearchField placeholder={t('bookings.directory.search')} value={searchText} onChangeText={setSearchText} />
      </Hero>
      <PagedList
        query={query}
        skeleton={<ListSkeleton pictureSize={72} />}
        header={
          <>
            <CenterFilterBar
              filters={{ ...filters, sort }}
              canSortByDistance={Boolean(address)}
              onChange={setFilters}
            />
            {!isFiltered && (
              <ConsultationBanner
                onSelect={(specialty) => setFilters({ kind: 'consultation', specialty, sort: 'soonest' })}
              />
            )}
          </>
        }
        renderItem={(center) => <CenterCard center={center} filters={filters} />}
        empty={
          <EmptyState
            illustration="stethoscope"
            title={t('bookings.directory.emptyTitle')}
            message={t(isFiltered ? 'bookings.directory.emptyMessage' : 'bookings.directory.noCentersMessage')}
          >
            {isFiltered ? (
              <Button title={t('bookings.directory.clearFilters')} onPress={clearFilters} />
            ) : (
              <Button title={t('common.goHome')} onPress={() => router.dismissTo('/')} />
            )}
          </EmptyState>
        }
      />
    </Screen>
  );
}
