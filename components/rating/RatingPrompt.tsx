import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Picture } from '@/components/ui/Illustration';
import { Text } from '@/components/ui/Text';
import type { RatingTarget } from '@/lib/api/generated';
import { getTargetKey, isRated } from '@/lib/rating/drafts';
import { useOrderRatings } from '@/lib/rating/queries';

import { Stars } from './Stars';
import { useTargetName } from './TargetCard';

/** Invites a rating of a delivered order, and lists the stars already given. */
export function RatingPrompt({ orderId }: { orderId: string }) {
  const { t } = useTranslation();
  const { data } = useOrderRatings(orderId);
  const ratedTargets = data?.targets.filter(isRated) ?? [];
  const hasRatings = ratedTargets.length > 0;
  const canRate = data?.is_open && ratedTargets.length < data.targets.length;
  if (!canRate && !hasRatings) return null;
  return (
    <Card className="gap-2">
      <View className="flex-row items-center gap-3">
        <Picture illustration="star" size={48} fill="cream" />
        <View className="flex-1">
          <Text role="heading" variant="section">
            {t(hasRatings ? 'rating.givenTitle' : 'rating.promptTitle')}
          </Text>
          <Text variant="caption" color="muted">
            {t('rating.promptMessage')}
          </Text>
        </View>
      </View>
      {ratedTargets.map((target) => (
        <GivenRating key={getTargetKey(target)} target={target} />
      ))}
      {canRate && (
        <Button
          variant={hasRatings ? 'subtle' : 'primary'}
          title={t(hasRatings ? 'rating.rateRest' : 'rating.rate')}
          onPress={() => router.push({ pathname: '/orders/[orderId]/rate', params: { orderId } })}
        />
      )}
    </Card>
  );
}

function GivenRating({ target }: { target: RatingTarget }) {
  const name = useTargetName(target);
  return (
    <View className="flex-row items-center gap-3">
      <Text className="flex-1">{name}</Text>
      <Stars stars={target.stars ?? 0} />
    </View>
  );
}
