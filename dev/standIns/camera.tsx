import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';

import { colors } from '@/constants/theme';
import type { CameraService, CameraViewProps } from '@/lib/services/camera';
import type { LocalPhoto } from '@/lib/services/photos';

import { createStandInPermission } from './permissions';

declare global {
  /** Defined while a viewfinder is open. Call it from a test, or in the browser console, to scan a barcode. */
  var sabatScanBarcode: ((text: string) => void) | undefined;
}

const PAGE_SIZE = { width: 900, height: 1200 };
const LINE_WORD_COUNTS = [5, 7, 4, 6, 3, 6];

/** An SVG picture of a sheet of paper with a letterhead and lines of handwriting. */
function drawWrittenPage(): LocalPhoto {
  const word = 'c10-46 22-46 16 0s18 8 24-16 8 30 22 14 10-22 20 2m22 0';
  const lines = LINE_WORD_COUNTS.map((wordCount, index) => `M90 ${380 + index * 120}${word.repeat(wordCount)}`);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${PAGE_SIZE.width}" height="${PAGE_SIZE.height}">
    <rect width="100%" height="100%" fill="${colors.surface}"/>
    <rect width="100%" height="220" fill="${colors.sky}"/>
    <text x="90" y="150" font-family="serif" font-size="110" fill="${colors.ink}">Rx</text>
    <path d="${lines.join('')}" fill="none" stroke="${colors['ink-soft']}" stroke-width="5" stroke-linecap="round"/>
  </svg>`;
  return { uri: `data:image/svg+xml;base64,${btoa(svg)}`, ...PAGE_SIZE };
}

function StandInCameraView({ ref, isTorchOn, onScan, onReady }: CameraViewProps) {
  const reportScan = useEffectEvent((text: string) => onScan?.(text));
  const reportReady = useEffectEvent(() => onReady?.());

  useImperativeHandle(ref, () => ({ takePicture: async () => drawWrittenPage() }));

  useEffect(() => {
    globalThis.sabatScanBarcode = (text) => reportScan(text);
    reportReady();
    return () => {
      globalThis.sabatScanBarcode = undefined;
    };
  }, []);

  return <View className={`absolute inset-0 ${isTorchOn ? 'bg-muted' : 'bg-ink'}`} />;
}

export const camera: CameraService = { permission: createStandInPermission('camera'), View: StandInCameraView };
