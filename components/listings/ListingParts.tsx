import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { Picture } from '@/components/ui/Illustration';
import { Text } from '@/components/ui/Text';
import type { ListingSummary } from '@/lib/api/generated';
import { useFormatter } from '@/lib/i18n/format';
import { getListingStatus, KIND_ILLUSTRATIONS } from '@/lib/listings/kinds';

type ListingProps = { listing: ListingSummary };

const STATUS_TONES = { active: 'success', reserved: 'brand', closed: 'neutral', hidden: 'danger' } as const;

export function ListingCover(props: ListingProps & { size: number; isFullWidth?: boolean; radius?: number }) {
  const { listing, ...pictureProps } = props;
  return <Picture illustration={KIND_ILLUSTRATIONS[listing.kind]} imageId={listing.photo_ids[0]} {...pictureProps} />;
}

export function ListingPrice({ listing, variant = 'button' }: ListingProps & { variant?: 'button' | 'headline' }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  return (
    <Text variant={variant} weight="black">
      {formatMoney(listing.price_egp)}
      {listing.period !== 'once' && (
        <Text variant="caption" color="muted">
          {` ${t(`listings.perPeriod.${listing.period}`)}`}
        </Text>
      )}
    </Text>
  );
}

export function ListingStatusBadge({ listing }: ListingProps) {
  const { t } = useTranslation();
  const status = getListingStatus(listing);
  return <Badge tone={STATUS_TONES[status]} label={t(`listings.statuses.${status}`)} />;
}
