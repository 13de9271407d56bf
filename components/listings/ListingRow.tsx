import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/Row';
import type { ListingSummary } from '@/lib/api/generated';
import { useFormatter } from '@/lib/i18n/format';
import { getListingStatus } from '@/lib/listings/kinds';

import { ListingCover, ListingStatusBadge } from './ListingParts';

export function ListingRow({ listing, onPress }: { listing: ListingSummary; onPress?(): void }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const unit = listing.period === 'once' ? '' : ` ${t(`listings.perPeriod.${listing.period}`)}`;
  return (
    <Row
      leading={<ListingCover listing={listing} size={48} />}
      title={listing.title}
      subtitle={formatMoney(listing.price_egp) + unit}
      trailing={getListingStatus(listing) === 'active' ? undefined : <ListingStatusBadge listing={listing} />}
      onPress={onPress}
    />
  );
}
