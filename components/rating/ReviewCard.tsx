import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ModerationButton } from '@/components/moderation/ModerationButton';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { blockRatingAuthor, reportRating, type VendorReview } from '@/lib/api/generated';
import { useFormatter } from '@/lib/i18n/format';
import { isolateLines } from '@/lib/text';

import { Stars } from './Stars';

export function ReviewCard({ review, children }: { review: VendorReview; children?: ReactNode }) {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const authorName = review.author_name || t('rating.reviews.anonymous');
  const path = { rating_id: review.id };
  return (
    <Card className="gap-2">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text weight="black">{authorName}</Text>
          <Text variant="caption" color="muted">
            {formatDay(review.created_at)}
          </Text>
        </View>
        <Stars stars={review.stars} />
        {review.comment !== '' && (
          <ModerationButton
            variant="text"
            authorName={authorName}
            sendReport={(body) => reportRating({ path, body })}
            blockAuthor={() => blockRatingAuthor({ path })}
          />
        )}
      </View>
      {review.comment !== '' && <Text color="ink-soft">{isolateLines(review.comment)}</Text>}
      {children}
    </Card>
  );
}
