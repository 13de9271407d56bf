import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AddressRow } from '@/components/addresses/AddressRow';
import { CartBar } from '@/components/cart/CartBar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Hero, HeroTitle } from '@/components/ui/Hero';
import { Illustration } from '@/components/ui/Illustration';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useSelectedAddress } from '@/lib/addresses/selectedAddress';
import { parseShopCategory, type ShopCategory } from '@/lib/vendors/categories';
import { DEFAULT_FILTERS, hasActiveFilters } from '@/lib/vendors/filters';
import { getCategoryIllustration } from '@/lib/vendors/illustrations';
import { type Destination, useDestination, useVendorListQuery } from '@/lib/vendors/queries';

import { AddressPrompt } from './AddressPrompt';
import { FilterBar } from './FilterBar';
import { PharmacyActions } from './PharmacyActions';
import { VENDOR_PICTURE_SIZE, VendorCard } from './VendorCard';

const LIST_SKELETON = <ListSkeleton pictureSize={VENDOR_PICTURE_SIZE} />;

export function VendorListScreen() {
  const category = parseShopCategory(useLocalSearchParams<{ category?: string }>().category);
  const destination = useDestination();
  if (destination) return <VendorList key={category} category={category} destination={destination} />;
  return (
    <Screen header={<CategoryHero category={category} />}>
      <AddressPrompt skeleton={LIST_SKELETON} />
    </Screen>
  );
}

function VendorList({ category, destination }: { category: ShopCategory; destination: Destination }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  const query = useVendorListQuery(category, destination, useDebouncedValue(text.trim()), filters);
  const firstPage = query.data?.pages[0];

  function clearFilters(): void {
    setText('');
    setFilters(DEFAULT_FILTERS);
  }

  return (
    <Screen>
      <CategoryHero category={category} vendorCount={firstPage?.total_count}>
        <SearchField placeholder={t(`vendors.searchIn.${category}`)} value={text} onChangeText={setText} />
      </CategoryHero>
      <PagedList
        query={query}
        header={
          <>
            {category === 'pharmacy' && <PharmacyActions />}
            <FilterBar filters={filters} availableTags={firstPage?.available_tags ?? []} onChange={setFilters} />
          </>
        }
        renderItem={(vendor) => <VendorCard vendor={vendor} />}
        skeleton={LIST_SKELETON}
        empty={
          text || hasActiveFilters(filters) ? (
            <EmptyState
              illustration="magnifier"
              title={t('vendors.list.noMatchTitle')}
              message={t('vendors.list.noMatchMessage')}
            >
              <Button title={t('vendors.list.clearFilters')} onPress={clearFilters} />
            </EmptyState>
          ) : (
            <UnservedAddress />
          )
        }
      />
      <CartBar />
    </Screen>
  );
}

function UnservedAddress() {
  const { t } = useTranslation();
  const address = useSelectedAddress();
  return (
    <>
      <AddressRow address={address} />
      <EmptyState illustration="map" title={t('vendors.list.emptyTitle')} message={t('vendors.list.emptyMessage')}>
        <Button title={t('vendors.list.askCaptain')} onPress={() => router.push('/errand')} />
      </EmptyState>
    </>
  );
}

type CategoryHeroProps = { category: ShopCategory; vendorCount?: number; children?: ReactNode };

function CategoryHero({ category, vendorCount, children }: CategoryHeroProps) {
  const { t } = useTranslation();
  return (
    <Hero>
      <HeroTitle
        title={t(`vendors.categories.${category}`)}
        subtitle={vendorCount ? t('vendors.list.count', { count: vendorCount }) : t('vendors.list.subtitle')}
      >
        <Illustration name={getCategoryIllustration(category)} size={60} />
      </HeroTitle>
      {children}
    </Hero>
  );
}
