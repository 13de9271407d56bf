import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { CountdownRing } from '@/components/ui/CountdownRing';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useRemainingSeconds } from '@/hooks/useServerTime';
import type { JobOfferOut } from '@/lib/api/generated';
import { acceptJobOfferMutation, skipJobOfferMutation } from '@/lib/api/queries';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { updateCaptainState } from '@/lib/captain/captainState';
import { useFormatter } from '@/lib/i18n/format';
import { joinParts } from '@/lib/text';

import { CashNotice } from './CashNotice';
import { Panel } from './Panel';
import { TripCard } from './TripCard';

export function OfferPanel({ offer }: { offer: JobOfferOut }) {
  const { t } = useTranslation();
  const { formatMoney, formatDistance } = useFormatter();
  const totalSeconds = (Date.parse(offer.expires_at) - Date.parse(offer.created_at)) / 1000;

  return (
    <Panel footer={<OfferButtons offer={offer} />}>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text role="heading" color="muted" className="-mb-2">
            {joinParts(t('captain.newJob'), formatDistance(offer.approach_distance_km + offer.distance_km))}
          </Text>
          <Text variant="figure">{formatMoney(offer.earning)}</Text>
        </View>
        <CountdownRing deadline={offer.expires_at} totalSeconds={totalSeconds} />
      </View>
      <TripCard trip={offer} approachKm={offer.approach_distance_km} />
      {offer.type === 'errand' && (
        <Notice icon="wallet" message={t('captain.purchaseAdvance', { amount: formatMoney(offer.purchase_amount) })} />
      )}
      <CashNotice amount={offer.cash_due} isEstimate={offer.type === 'errand'} />
    </Panel>
  );
}

function OfferButtons({ offer }: { offer: JobOfferOut }) {
  const { t } = useTranslation();
  const isExpired = useRemainingSeconds(offer.expires_at) === 0;
  const acceptance = useApiMutation({
    ...acceptJobOfferMutation(),
    onSettled: (state) => updateCaptainState((current) => state ?? current),
    invalidates: ['captain'],
  });
  const skip = useApiMutation({ ...skipJobOfferMutation(), invalidates: ['captain'] });
  const request = { path: { offer_id: offer.id } };

  return (
    <>
      <Button
        flex={2}
        title={t(isExpired ? 'captain.offerExpired' : 'captain.accept')}
        isDisabled={isExpired || skip.isPending}
        isLoading={acceptance.isPending}
        onPress={() => acceptance.mutate(request)}
      />
      <Button
        flex={1}
        variant="secondary"
        title={t('captain.skip')}
        isDisabled={isExpired || acceptance.isPending}
        isLoading={skip.isPending}
        onPress={() => skip.mutate(request)}
      />
    </>
  );
}
