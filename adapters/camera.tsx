import { type BarcodeSettings, Camera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { CameraService, CameraViewProps } from '@/lib/services/camera';

import { createPermission } from './permissions';

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ['ean8', 'ean13', 'upc_a', 'datamatrix'] };

function NativeCameraView({ ref, isTorchOn, onScan, onReady, onError }: CameraViewProps) {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePicture() {
      if (!cameraRef.current) throw new Error('takePicture was called after the camera view unmounted');
      const { uri, width, height } = await cameraRef.current.takePictureAsync();
      return { uri, width, height };
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      barcodeScannerSettings={BARCODE_SETTINGS}
      // On Android only `raw` keeps the GS1 field separators of a DataMatrix.
      onBarcodeScanned={onScan && (({ raw, data }) => onScan(raw ?? data))}
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}

export const camera: CameraService = {
  permission: createPermission(Camera.getCameraPermissionsAsync, Camera.requestCameraPermissionsAsync),
  View: NativeCameraView,
};
