import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, useWindowDimensions, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Picture } from '@/components/ui/Illustration';
import { PhotoViewer } from '@/components/ui/PhotoViewer';
import type { ListingDetail } from '@/lib/api/generated';
import { KIND_ILLUSTRATIONS } from '@/lib/listings/kinds';

/** Each page carries its own counter, because scroll offsets differ between platforms in Arabic. */
export function ListingGallery({ listing, height }: { listing: ListingDetail; height: number }) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const [openIndex, setOpenIndex] = useState<number>();
  const total = listing.photo_ids.length;
  return (
    <>
      <ScrollView horizontal pagingEnabled showsHorizontalScrollIndicator={false} style={{ height }}>
        {listing.photo_ids.map((imageId, index) => (
          <Pressable key={imageId} role="button" style={{ width }} onPress={() => setOpenIndex(index)}>
            <Picture
              illustration={KIND_ILLUSTRATIONS[listing.kind]}
              imageId={imageId}
              size={height}
              isFullWidth
              radius={0}
            />
            <View className="absolute bottom-9 end-4">
              <Badge
                icon="expand"
                label={
                  total > 1 ? t('listings.detail.photo', { number: index + 1, total }) : t('listings.detail.enlarge')
                }
              />
            </View>
          </Pressable>
        ))}
      </ScrollView>
      {openIndex !== undefined && (
        <PhotoViewer
          title={t('listings.form.photos')}
          paths={listing.photo_ids.map((imageId) => `/images/${imageId}?size=full`)}
          initialIndex={openIndex}
          onClose={() => setOpenIndex(undefined)}
        />
      )}
    </>
  );
}
