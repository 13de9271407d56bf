import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { ChipRow } from '@/components/ui/Chip';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { PrivateImage } from '@/components/ui/PrivateImage';
import { Touchable } from '@/components/ui/Touchable';
import { listPrescriptionImagesOptions } from '@/lib/api/queries';
import type { PhotoUploads } from '@/lib/media/usePhotoUploads';

/** The prescription photos that the user sent before. A tap adds one to `uploads`. */
export function EarlierPhotos({ uploads, onAdded }: { uploads: PhotoUploads; onAdded?(): void }) {
  const { t } = useTranslation();
  const { data } = useQuery(listPrescriptionImagesOptions());
  const imageIds = data?.image_ids.filter((imageId) => !uploads.imageIds.includes(imageId)) ?? [];
  if (imageIds.length === 0 || uploads.remainingCount === 0) return null;
  return (
    <FieldFrame label={t('pharmacy.capture.earlier')}>
      <ChipRow>
        {imageIds.map((imageId, index) => (
          <Touchable
            key={imageId}
            aria-label={t('pharmacy.capture.useEarlier', { number: index + 1 })}
            className="overflow-hidden rounded-thumbnail border border-border bg-border"
            onPress={() => {
              uploads.addUploadedImage(imageId);
              onAdded?.();
            }}
          >
            <PrivateImage path={`/me/images/${imageId}?size=thumbnail`} style={{ width: 64, height: 84 }} />
          </Touchable>
        ))}
      </ChipRow>
    </FieldFrame>
  );
}
