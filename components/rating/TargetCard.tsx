import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Picture } from '@/components/ui/Illustration';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import type { RatingTarget } from '@/lib/api/generated';
import { useFormatter } from '@/lib/i18n/format';
import type { RatingDraft } from '@/lib/rating/drafts';

import { StarInput, Stars } from './Stars';

const STAR_NAMES = ['bad', 'poor', 'okay', 'good', 'excellent'] as const;
const DEFAULT_ILLUSTRATIONS = { vendor: 'shop', captain: 'scooter', product: 'shopping_bags' } as const;

export function useTargetName(target: RatingTarget): string {
  const { t } = useTranslation();
  const name = useFormatter().pickName(target);
  return target.target_type === 'captain' ? t('rating.captain', { name }) : name;
}

type TargetCardProps = { target: RatingTarget; draft: RatingDraft; error?: string; onChange(draft: RatingDraft): void };

export function TargetCard({ target, draft, error, onChange }: TargetCardProps) {
  const { t } = useTranslation();
  const name = useTargetName(target);
  const { target_type: type, stars: givenStars } = target;
  const starName = STAR_NAMES[(givenStars ?? draft.stars) - 1];
  return (
    <Card className="gap-2">
      <View className="flex-row items-center gap-3">
        <Picture
          illustration={target.illustration ?? DEFAULT_ILLUSTRATIONS[type]}
          imageId={target.image_id}
          size={48}
        />
        <View className="flex-1">
          <Text variant="button" weight="black">
            {name}
          </Text>
          <Text variant="caption" color="muted">
            {starName ? t(`rating.starNames.${starName}`) : t(`rating.questions.${type}`)}
          </Text>
        </View>
        {givenStars !== null && <Stars stars={givenStars} />}
      </View>
      {target.comment !== '' && <Text color="ink-soft">{target.comment}</Text>}
      {givenStars === null && (
        <StarInput label={name} stars={draft.stars} onChange={(value) => onChange({ ...draft, stars: value })} />
      )}
      {givenStars === null && draft.stars > 0 && (
        <TextField
          multiline
          label={t('rating.comment')}
          placeholder={t('rating.commentPlaceholder')}
          hint={type === 'vendor' ? t('rating.publicHint') : undefined}
          error={error}
          value={draft.comment}
          onChangeText={(comment) => onChange({ ...draft, comment })}
        />
      )}
    </Card>
  );
}

export function TargetsSkeleton() {
  return (
    <SkeletonGroup>
      {[0, 1, 2].map((index) => (
        <Card key={index} className="items-center gap-4">
          <View className="w-full flex-row items-center gap-3">
            <Skeleton height={48} width={48} />
            <Skeleton height={16} width="50%" />
          </View>
          <Skeleton height={34} width={230} />
        </Card>
      ))}
    </SkeletonGroup>
  );
}
