import { useInfiniteQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/Screen';
import { VendorHero } from '@/components/vendorSettings/VendorHero';
import { useVendorPath } from '@/lib/account/staffVendor';
import { listVendorListingsInfiniteOptions } from '@/lib/api/queries';
import { CURSOR_PAGINATION } from '@/lib/api/queryClient';

import { OwnListingGrid } from './OwnListingGrid';

export function OwnerListingsScreen() {
  const { t } = useTranslation();
  const path = useVendorPath();
  const query = useInfiniteQuery({ ...listVendorListingsInfiniteOptions({ path }), ...CURSOR_PAGINATION });
  return (
    <Screen header={<VendorHero subtitle={t('listings.owner.subtitle')} />}>
      <OwnListingGrid query={query} vendorId={path.vendor_id} />
    </Screen>
  );
}
