import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Badge } from '@/components/ui/Badge';
import { BackButton } from '@/components/ui/Header';
import { Picture } from '@/components/ui/Illustration';
import type { ListingDetail } from '@/lib/api/generated';
import { KIND_ILLUSTRATIONS } from '@/lib/listings/kinds';

const HEIGHT_RATIO = 0.85;

/** Each page carries its own counter, because scroll offsets differ between platforms in Arabic. */
export function ListingGallery({ listing, action }: { listing: ListingDetail; action: ReactNode }) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  const total = listing.photo_ids.length;
  const height = width * HEIGHT_RATIO + top;
  return (
    <View>
      <ScrollView horizontal pagingEnabled showsHorizontalScrollIndicator={false} style={{ height }}>
        {listing.photo_ids.map((imageId, index) => (
          <View key={imageId} style={{ width }}>
            <Picture
              illustration={KIND_ILLUSTRATIONS[listing.kind]}
              imageId={imageId}
              size={height}
              isFullWidth
              radius={0}
            />
            {total > 1 && (
              <View className="absolute bottom-9 end-4">
                <Badge icon="images-outline" label={t('listings.detail.photo', { number: index + 1, total })} />
              </View>
            )}
          </View>
        ))}
      </ScrollView>
      <View className="absolute inset-x-gutter flex-row justify-between" style={{ top: top + 12 }}>
        <BackButton />
        {action}
      </View>
      <View className="-mt-6 h-6 rounded-t-sheet bg-background" />
    </View>
  );
}
