import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { PermissionNotice } from '@/components/ui/PermissionNotice';
import { usePermission } from '@/hooks/usePermission';
import { useServices } from '@/lib/services';
import type { CameraViewProps } from '@/lib/services/camera';

type ViewfinderProps = Pick<CameraViewProps, 'ref' | 'onScan' | 'onReady'> & {
  height: number;
  /** Says why the camera is needed and what to do without it. */
  deniedMessage: string;
  /** Drawn over the preview. */
  children?: ReactNode;
};

/** The camera preview with a torch button. It requests the permission when it mounts. */
export function Viewfinder({ height, deniedMessage, children, ...cameraProps }: ViewfinderProps) {
  const { t } = useTranslation();
  const { camera } = useServices();
  const { status, requestPermission } = usePermission(camera.permission);
  const [hasRequested, setHasRequested] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const requestOnMount = useEffectEvent(() => requestPermission().then(() => setHasRequested(true)));

  useEffect(() => {
    void requestOnMount();
  }, []);

  // Android reports a first refusal as undetermined, because it may ask again.
  if (hasRequested && status !== 'granted') return <PermissionNotice message={deniedMessage} />;
  if (hasFailed) return <Notice tone="danger" icon="warning" message={t('camera.unavailable')} />;
  return (
    <View className="overflow-hidden rounded-sheet bg-ink" style={{ height }}>
      {status === 'granted' && (
        <>
          <camera.View isTorchOn={isTorchOn} onError={() => setHasFailed(true)} {...cameraProps} />
          {children}
          <View className="absolute end-3 top-3">
            <IconButton
              icon={isTorchOn ? 'flash' : 'flash-outline'}
              variant={isTorchOn ? 'primary' : 'secondary'}
              label={t(isTorchOn ? 'camera.torchOff' : 'camera.torchOn')}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          </View>
        </>
      )}
    </View>
  );
}
