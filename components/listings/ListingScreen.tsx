import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ModerationButton } from '@/components/moderation/ModerationButton';
import { Card } from '@/components/ui/Card';
import { Header } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { QueryPlaceholder } from '@/components/ui/QueryContent';
import { Row, RowGroup } from '@/components/ui/Row';
import { ScrollScreen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { radii } from '@/constants/theme';
import { blockListingOwner, reportListing } from '@/lib/api/generated';
import { useFormatter } from '@/lib/i18n/format';
import { useRouteListingQuery } from '@/lib/listings/queries';
import { isolateLines } from '@/lib/listings/userText';
import { goBack } from '@/lib/navigation';

import { CustomerActions } from './CustomerActions';
import { ListingGallery } from './ListingGallery';
import { ListingPrice, ListingStatusBadge } from './ListingParts';
import { OwnerActions } from './OwnerActions';

export function ListingScreen() {
  const { t } = useTranslation();
  const { pickName, pickText, formatDay } = useFormatter();
  const query = useRouteListingQuery();
  const listing = query.data;
  if (!listing) {
    return (
      <ScrollScreen header={<Header title={t('listings.detail.title')} />}>
        <QueryPlaceholder query={query} skeleton={<ListingSkeleton />} />
      </ScrollScreen>
    );
  }

  const path = { listing_id: listing.id };
  const isUsed = listing.kind === 'used';
  const moderationButton = !listing.can_manage && (
    <ModerationButton
      authorName={pickName(listing.owner)}
      sendReport={(body) => reportListing({ path, body })}
      blockAuthor={() => blockListingOwner({ path })}
      onBlocked={goBack}
    />
  );
  return (
    <ScrollScreen
      hero={<ListingGallery listing={listing} action={moderationButton} />}
      footer={listing.can_manage ? <OwnerActions listing={listing} /> : <CustomerActions listing={listing} />}
      onRefresh={query.refetch}
    >
      <View className="-mt-2">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <ListingPrice listing={listing} variant="headline" />
          <ListingStatusBadge listing={listing} />
        </View>
        <Text role="heading" variant="section">
          {listing.title}
        </Text>
      </View>
      {listing.is_hidden && <Notice tone="danger" icon="eye-off" message={t('listings.detail.hidden')} />}
      <RowGroup>
        <Row
          icon="location"
          title={pickText(listing.district_ar, listing.district_en)}
          subtitle={t('listings.detail.posted', { day: formatDay(listing.created_at) })}
        />
        <Row
          icon={isUsed ? 'person' : 'shield-checkmark'}
          title={pickName(listing.owner)}
          subtitle={t(isUsed ? 'listings.detail.seller' : 'listings.detail.vendor')}
        />
      </RowGroup>
      {listing.description !== '' && (
        <Card>
          <Text weight="black">{t('listings.detail.description')}</Text>
          <Text color="ink-soft">{isolateLines(listing.description)}</Text>
        </Card>
      )}
      {!listing.can_manage && <Notice message={t('listings.detail.safety')} />}
    </ScrollScreen>
  );
}

function ListingSkeleton() {
  const { t } = useTranslation();
  return (
    <View role="progressbar" aria-label={t('common.loading')} className="gap-4">
      <Skeleton height={260} radius={radii.card} />
      <Skeleton height={28} width="40%" />
      <Skeleton height={18} width="75%" />
      <Skeleton height={136} radius={radii.card} />
    </View>
  );
}
