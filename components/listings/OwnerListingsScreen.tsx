import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useCurrentVendor } from '@/lib/account/staffVendor';
import { listVendorListingsInfiniteOptions } from '@/lib/api/queries';
import { CURSOR_PAGINATION } from '@/lib/api/queryClient';

import { ListingGrid } from './ListingGrid';
import { NoOwnListings } from './NoOwnListings';

export function OwnerListingsScreen() {
  const { t } = useTranslation();
  const vendorId = useCurrentVendor().id;
  const query = useInfiniteQuery({
    ...listVendorListingsInfiniteOptions({ path: { vendor_id: vendorId } }),
    ...CURSOR_PAGINATION,
  });

  function openEditor(): void {
    router.push({ pathname: '/listings/edit', params: { vendorId } });
  }

  const addButton = <IconButton variant="primary" icon="add" label={t('listings.add')} onPress={openEditor} />;
  return (
    <Screen header={<Header isTabRoot title={t('tabs.listings')} action={addButton} />}>
      <ListingGrid query={query} empty={<NoOwnListings onAdd={openEditor} />} />
    </Screen>
  );
}
