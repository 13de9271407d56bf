import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

import { ListingGrid, type ListingsQuery } from './ListingGrid';

/** A seller's used items, or with `vendorId` that vendor's rentals. */
export function OwnListingGrid({ query, vendorId }: { query: ListingsQuery; vendorId?: string }) {
  const { t } = useTranslation();
  const hasListings = Boolean(query.data?.pages[0]?.items.length);
  const addButton = (
    <Button
      icon="add"
      title={t('listings.add')}
      onPress={() => router.push({ pathname: '/listings/edit', params: { vendorId } })}
    />
  );
  return (
    <ListingGrid
      query={query}
      header={hasListings && addButton}
      empty={
        <EmptyState
          illustration="camera"
          title={t('listings.owner.emptyTitle')}
          message={t('listings.owner.emptyMessage')}
        >
          {addButton}
        </EmptyState>
      }
    />
  );
}
