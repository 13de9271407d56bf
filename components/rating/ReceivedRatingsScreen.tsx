import { useInfiniteQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { useCurrentVendor } from '@/lib/account/staffVendor';
import { listReceivedRatingsInfiniteOptions } from '@/lib/api/queries';
import { CURSOR_PAGINATION } from '@/lib/api/queryClient';
import { useFormatter } from '@/lib/i18n/format';

import { ReviewCard } from './ReviewCard';
import { ReviewList } from './ReviewList';

export function ReceivedRatingsScreen() {
  const { t } = useTranslation();
  const { pickName } = useFormatter();
  const vendorId = useCurrentVendor().id;
  const query = useInfiniteQuery({
    ...listReceivedRatingsInfiniteOptions({ path: { vendor_id: vendorId } }),
    ...CURSOR_PAGINATION,
  });
  return (
    <ReviewList
      vendorId={vendorId}
      query={query}
      renderReview={(rating) => (
        <ReviewCard review={rating}>
          <View className="flex-row flex-wrap gap-2">
            <Badge label={t('orders.number', { number: rating.order_number })} />
            {rating.product && <Badge tone="brand" label={pickName(rating.product)} />}
          </View>
        </ReviewCard>
      )}
    />
  );
}
