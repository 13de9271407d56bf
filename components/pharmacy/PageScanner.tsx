import * as Haptics from 'expo-haptics';
import { Image } from 'expo-image';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Viewfinder } from '@/components/camera/Viewfinder';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { ScrollScreen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { sizes } from '@/constants/theme';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useApiMutation } from '@/lib/api/useApiMutation';
import type { PhotoUploads } from '@/lib/media/usePhotoUploads';
import { calculateCropRegion, calculateFrameSize } from '@/lib/pharmacy/pageFrame';
import { useServices } from '@/lib/services';
import type { CameraHandle } from '@/lib/services/camera';
import type { LocalPhoto } from '@/lib/services/photos';
import { showToast } from '@/lib/toast';

import { EarlierPhotos } from './EarlierPhotos';

const MAX_PREVIEW_ASPECT_RATIO = 0.78;
const PREVIEW_HEIGHT_FRACTION = 0.66;

type PageScannerProps = { uploads: PhotoUploads; onDone(): void; onCancel(): void };

/** Photographs one page, crops it to the frame, and lets the user check it before it joins `uploads`. */
export function PageScanner({ uploads, onDone, onCancel }: PageScannerProps) {
  const { t } = useTranslation();
  const { photos } = useServices();
  const cameraRef = useRef<CameraHandle>(null);
  const [isCameraReady, setIsCameraReady] = useState(false);
  const [page, setPage] = useState<LocalPhoto>();
  const windowSize = useWindowDimensions();
  const width = windowSize.width - 2 * sizes.gutter;
  const preview = {
    width,
    height: Math.max(width / MAX_PREVIEW_ASPECT_RATIO, windowSize.height * PREVIEW_HEIGHT_FRACTION),
  };
  const capture = useApiMutation({
    async mutationFn() {
      void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
      const photo = await cameraRef.current?.takePicture();
      return photo && photos.cropPhoto(photo, calculateCropRegion(photo, preview));
    },
    onSuccess: (photo) => setPage(photo),
    onError: () => showToast(t('pharmacy.capture.failed'), 'danger'),
  });

  function addPages(pages: LocalPhoto[]): void {
    uploads.addPhotos(pages);
    if (pages.length > 0) onDone();
  }

  function retakePage(): void {
    setIsCameraReady(false);
    setPage(undefined);
  }

  const leaveStep = page ? retakePage : onCancel;
  useBackHandler(leaveStep);

  const number = uploads.items.length + 1;
  const title = number === 1 ? t('pharmacy.capture.title') : t('pharmacy.capture.page', { number });
  const header = <Header title={title} onBack={leaveStep} />;
  if (page) {
    const reviewButtons = (
      <View className="flex-row gap-2">
        <Button flex={1} variant="secondary" title={t('pharmacy.capture.retake')} onPress={retakePage} />
        <Button flex={1} title={t('pharmacy.capture.use')} onPress={() => addPages([page])} />
      </View>
    );
    return (
      <ScrollScreen header={header} footer={reviewButtons}>
        <View className="overflow-hidden rounded-sheet bg-ink p-3">
          <Image
            accessible
            accessibilityLabel={title}
            source={page.uri}
            contentFit="contain"
            style={{ height: preview.height - 24 }}
          />
        </View>
        <Text weight="bold" align="center">
          {t('pharmacy.capture.review')}
        </Text>
      </ScrollScreen>
    );
  }

  const captureButtons = (
    <View className="flex-row gap-2">
      <Button
        flex={1}
        variant="secondary"
        title={t('pharmacy.capture.gallery')}
        onPress={async () => addPages(await photos.choosePhotos(uploads.remainingCount))}
      />
      <Button
        flex={1.3}
        icon="camera"
        title={t('pharmacy.capture.take')}
        isDisabled={!isCameraReady}
        isLoading={capture.isPending}
        onPress={() => capture.mutate()}
      />
    </View>
  );
  return (
    <ScrollScreen header={header} footer={captureButtons}>
      <Viewfinder
        ref={cameraRef}
        height={preview.height}
        deniedMessage={t('photos.cameraDenied')}
        onReady={() => setIsCameraReady(true)}
      >
        <View className="absolute inset-0 items-center justify-center">
          <View className="justify-end rounded-row border-[3px] border-brand p-3" style={calculateFrameSize(preview)}>
            <View className="self-center rounded-row bg-ink/70 px-3 py-1">
              <Text weight="bold" color="surface" align="center">
                {t('pharmacy.capture.hint')}
              </Text>
            </View>
          </View>
        </View>
      </Viewfinder>
      <EarlierPhotos uploads={uploads} onAdded={onDone} />
    </ScrollScreen>
  );
}
