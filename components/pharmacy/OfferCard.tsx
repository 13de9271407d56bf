import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Button, IconButton } from '@/components/ui/Button';
import { Card, Divider } from '@/components/ui/Card';
import { Picture } from '@/components/ui/Illustration';
import { Text } from '@/components/ui/Text';
import type { ReceivedOffer } from '@/lib/api/generated';
import { startCheckout } from '@/lib/checkout/content';
import { useFormatter } from '@/lib/i18n/format';
import { getIllustration } from '@/lib/vendors/illustrations';

import { ExpiryText } from './Countdown';
import { OfferLines } from './OfferLines';

type OfferCardProps = { offer: ReceivedOffer; isBest: boolean; onDecline(): void };

export function OfferCard({ offer, isBest, onDecline }: OfferCardProps) {
  const { t } = useTranslation();
  const { formatMoney, formatDistance, pickName } = useFormatter();
  const { pharmacy } = offer;
  const isPending = offer.status === 'pending';
  return (
    <Card
      role="group"
      aria-label={pickName(pharmacy)}
      className={`gap-2 border-2 ${isBest && isPending ? 'border-brand' : 'border-surface'}`}
    >
      <View className="flex-row items-center gap-3">
        <Picture illustration={getIllustration(pharmacy, 'pharmacy')} imageId={pharmacy.logo_image_id} size={44} />
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <Text variant="button" weight="black" className="shrink">
              {pickName(pharmacy)}
            </Text>
            <OfferBadge offer={offer} />
          </View>
          <Text variant="caption" color="muted">
            {t('pharmacy.offers.terms', {
              distance: formatDistance(offer.distance_km),
              fee: formatMoney(offer.delivery_fee),
            })}
          </Text>
        </View>
      </View>
      <OfferLines offer={offer} />
      <Divider />
      <View className="flex-row flex-wrap items-center justify-between gap-x-4 gap-y-2">
        <View>
          <Text variant="title" color={isPending || offer.status === 'accepted' ? 'ink' : 'muted'}>
            {formatMoney(offer.total)}
          </Text>
          {isPending && <ExpiryText deadline={offer.valid_until} />}
        </View>
        {isPending && (
          <View className="min-w-44 flex-1 flex-row gap-2">
            <IconButton variant="subtle" icon="close" label={t('pharmacy.offers.decline')} onPress={onDecline} />
            <Button
              isCompact
              flex={1}
              variant={isBest ? 'primary' : 'subtle'}
              title={t('pharmacy.offers.accept')}
              onPress={() => startCheckout({ type: 'prescription', offer_id: offer.id })}
            />
          </View>
        )}
      </View>
    </Card>
  );
}

function OfferBadge({ offer: { status, missing_count, alternative_count } }: { offer: ReceivedOffer }) {
  const { t } = useTranslation();
  if (status !== 'pending') {
    return <Badge tone={status === 'accepted' ? 'success' : 'neutral'} label={t(`pharmacy.offerStatuses.${status}`)} />;
  }
  if (missing_count > 0) return <Badge tone="brand" label={t('pharmacy.offers.missing', { count: missing_count })} />;
  if (alternative_count > 0) return <Badge tone="brand" label={t('pharmacy.offers.hasAlternative')} />;
  return <Badge tone="success" label={t('pharmacy.offers.complete')} />;
}
