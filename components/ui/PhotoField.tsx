import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDisclosure } from '@/hooks/useDisclosure';
import { usePermission } from '@/hooks/usePermission';
import { buildPublicImageUrl } from '@/lib/media/images';
import type { PhotoUpload, PhotoUploads } from '@/lib/media/usePhotoUploads';
import { useServices } from '@/lib/services';

import { IconButton } from './Button';
import { FieldFrame } from './FieldFrame';
import { Icon } from './Icon';
import { PermissionNotice } from './PermissionNotice';
import { PrivateImage } from './PrivateImage';
import { Row } from './Row';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

const PUBLIC_PURPOSES = ['product', 'vendor', 'listing'];
const FILL_STYLE = { width: '100%', height: '100%' } as const;

type PhotoFieldProps = { label: string; uploads: PhotoUploads; hint?: string; error?: string; canReorder?: boolean };

/** Thumbnails with upload progress, retry and remove, and a tile that adds a photo from the camera or gallery. */
export function PhotoField({ label, uploads, hint, error, canReorder }: PhotoFieldProps) {
  const { t } = useTranslation();
  const { photos } = useServices();
  const camera = usePermission(photos.cameraPermission);
  const sourceSheet = useDisclosure();

  async function takePhoto(): Promise<void> {
    if (!(await camera.requestPermission())) return;
    sourceSheet.close();
    uploads.addPhotos(await photos.takePhoto());
  }

  async function choosePhotos(): Promise<void> {
    sourceSheet.close();
    uploads.addPhotos(await photos.choosePhotos(uploads.remainingCount));
  }

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View className="flex-row flex-wrap gap-2">
        {uploads.items.map((item, index) => (
          <PhotoThumbnail key={item.key} item={item} uploads={uploads} canMoveToFront={canReorder && index > 0} />
        ))}
        {uploads.remainingCount > 0 && (
          <AddPhotoTile title={t('photos.add')} label={`${t('photos.add')}: ${label}`} onPress={sourceSheet.open} />
        )}
      </View>
      <Sheet title={t('photos.add')} isOpen={sourceSheet.isOpen} onClose={sourceSheet.close}>
        {camera.status === 'denied' ? (
          <PermissionNotice message={t('photos.cameraDenied')} />
        ) : (
          <Row icon="camera" title={t('photos.take')} onPress={takePhoto} />
        )}
        <Row icon="images" title={t('photos.choose')} onPress={choosePhotos} />
      </Sheet>
    </FieldFrame>
  );
}

export function AddPhotoTile({ title, label, onPress }: { title: string; label?: string; onPress(): void }) {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      className="h-28 w-28 items-center justify-center rounded-row border border-dashed border-muted bg-surface"
    >
      <Icon name="camera-outline" size={28} />
      <Text variant="caption" weight="bold">
        {title}
      </Text>
    </Touchable>
  );
}

type PhotoThumbnailProps = { item: PhotoUpload; uploads: PhotoUploads; canMoveToFront?: boolean };

export function PhotoThumbnail({ item, uploads, canMoveToFront }: PhotoThumbnailProps) {
  const { t } = useTranslation();
  const publicUrl = PUBLIC_PURPOSES.includes(uploads.purpose) && buildPublicImageUrl(item.key, 'thumbnail');
  const source = item.photo?.uri ?? publicUrl;
  return (
    <View className="h-28 w-28 overflow-hidden rounded-row bg-border">
      {source ? (
        <Image accessibilityLabel={t('photos.photo')} source={source} style={FILL_STYLE} />
      ) : (
        <PrivateImage
          accessibilityLabel={t('photos.photo')}
          path={`/me/images/${item.key}?size=thumbnail`}
          style={FILL_STYLE}
        />
      )}
      {!item.imageId && (
        <View className="absolute inset-0 justify-end bg-ink/50 p-2">
          {item.hasFailed ? (
            <IconButton
              icon="refresh"
              variant="primary"
              label={t('photos.retry')}
              onPress={() => uploads.retryUpload(item)}
            />
          ) : (
            <View role="progressbar" aria-label={t('photos.uploading')} className="h-1.5 rounded-full bg-surface">
              <View className="h-full rounded-full bg-brand" style={{ width: `${item.progress * 100}%` }} />
            </View>
          )}
        </View>
      )}
      <View className="absolute end-1 top-1">
        <IconButton variant="dark" icon="close" label={t('photos.remove')} onPress={() => uploads.removeItem(item)} />
      </View>
      {canMoveToFront && Boolean(item.imageId) && (
        <View className="absolute bottom-1 start-1">
          <IconButton icon="star" label={t('photos.moveToFront')} onPress={() => uploads.moveItemToFront(item)} />
        </View>
      )}
    </View>
  );
}
