import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, IconButton } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { BackButton } from '@/components/ui/Header';
import { Hero } from '@/components/ui/Hero';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useSelectedAddress } from '@/lib/addresses/selectedAddress';
import { listMedicalCentersInfiniteOptions } from '@/lib/api/queries';
import { CURSOR_PAGINATION } from '@/lib/api/queryClient';
import type { CenterFilters } from '@/lib/bookings/centerFilters';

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
  });
  const isFiltered = Boolean(q || filters.kind || filters.specialty || filters.has_home_visit);

  function clearFilters(): void {
    setSearchText('');
    setFilters({});
  }

  return (
    <Screen>
      <Hero>
        <View className="flex-row items-center gap-3">
          <BackButton />
          <View className="flex-1">
            <Text role="heading" variant="headline" numberOfLines={1}>
              {t('bookings.directory.title')}
            </Text>
            <Text variant="caption" weight="bold" className="-mt-2">
              {t('bookings.directory.subtitle')}
            </Text>
          </View>
          <IconButton
            icon="calendar-outline"
            label={t('bookings.list.title')}
            onPress={() => router.push('/bookings')}
          />
        </View>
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
            {isFiltered && <Button title={t('bookings.directory.clearFilters')} onPress={clearFilters} />}
          </EmptyState>
        }
      />
    </Screen>
  );
}
