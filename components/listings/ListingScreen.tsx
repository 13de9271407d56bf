import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { ModerationButton } from '@/components/moderation/ModerationButton';
import { Card } from '@/components/ui/Card';
import { CoverScreen } from '@/components/ui/CoverScreen';
import { Notice } from '@/components/ui/Notice';
import { PlaceholderScreen } from '@/components/ui/PlaceholderScreen';
import { Row, RowGroup } from '@/components/ui/Row';
import { DetailSkeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { blockListingOwner, reportListing } from '@/lib/api/generated';
import { useFormatter } from '@/lib/i18n/format';
import { useRouteListingQuery } from '@/lib/listings/queries';
import { goBack } from '@/lib/navigation';
import { isolateLines } from '@/lib/text';

import { CustomerActions } from './CustomerActions';
import { ListingGallery } from './ListingGallery';
import { ListingPrice, ListingStatusBadge } from './ListingParts';
import { OwnerActions } from './OwnerActions';

const GALLERY_HEIGHT_RATIO = 0.85;

export function ListingScreen() {
  const { t } = useTranslation();
  const { pickName, pickText, formatDay } = useFormatter();
  const { width } = useWindowDimensions();
  const query = useRouteListingQuery();
  const listing = query.data;
  if (!listing) {
    const skeleton = <DetailSkeleton top="photo" rowCount={2} />;
    return <PlaceholderScreen title={t('listings.detail.title')} query={query} skeleton={skeleton} />;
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
    <CoverScreen
      title={listing.title}
      action={moderationButton}
      coverHeight={width * GALLERY_HEIGHT_RATIO}
      renderCover={(height) => <ListingGallery listing={listing} height={height} />}
      footer={listing.can_manage ? <OwnerActions listing={listing} /> : <CustomerActions listing={listing} />}
      onRefresh={query.refetch}
    >
      <View className="-mt-2">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <ListingPrice listing={listing} variant="headline" />
          <ListingStatusBadge listing={listing} />
        </View>
        <Text role="heading" variant="section">
          {isolateLines(listing.title)}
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
    </CoverScreen>
  );
}
