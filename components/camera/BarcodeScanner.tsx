import * as Haptics from 'expo-haptics';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { colors } from '@/constants/theme';
import { useScanFilter } from '@/lib/camera/useScanFilter';
import { normalizeDigits } from '@/lib/i18n/format';

import { Viewfinder } from './Viewfinder';

const CORNERS_PATH = 'M3 36V19Q3 3 19 3h17M164 3h17q16 0 16 16v17M197 94v17q0 16-16 16h-17M36 127H19Q3 127 3 111V94';

type BarcodeScannerProps = {
  /** Receives the scanned or typed text, once per code. The server validates and normalizes it. */
  onScan(text: string): void;
  /** Suspends reporting and shows progress while the caller handles a code. */
  isLoading?: boolean;
  /** Shown at the field. */
  error?: string;
  viewfinderHeight?: number;
};

/** A viewfinder, and a field that works when the camera is denied or the code is damaged. */
export function BarcodeScanner({ onScan, isLoading = false, error, viewfinderHeight = 300 }: BarcodeScannerProps) {
  const { t } = useTranslation();
  const [typedText, setTypedText] = useState('');
  const typedCode = normalizeDigits(typedText).trim();
  const filterScan = useScanFilter((text) => {
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
    onScan(text);
  }, isLoading);

  function submitTypedCode(): void {
    if (typedCode && !isLoading) onScan(typedCode);
  }

  return (
    <View className="gap-3">
      <Viewfinder height={viewfinderHeight} deniedMessage={t('camera.scannerDenied')} onScan={filterScan}>
        <View className="absolute inset-0 items-center justify-center gap-4 px-4 pt-10">
          <View className="items-center justify-center">
            <Svg aria-hidden width={200} height={130} fill="none" stroke={colors.brand} strokeLinecap="round">
              <Path d={CORNERS_PATH} strokeWidth={5} />
              {!isLoading && <Path d="M28 65h144" strokeWidth={2} />}
            </Svg>
            {isLoading && <ActivityIndicator size="large" color={colors.brand} style={{ position: 'absolute' }} />}
          </View>
          <View className="rounded-full bg-ink/70 px-3 py-1">
            <Text weight="bold" color="surface" align="center">
              {t('camera.scannerHint')}
            </Text>
          </View>
        </View>
      </Viewfinder>
      <TextField
        label={t('camera.typeBarcode')}
        hint={t('camera.barcodeHint')}
        error={error}
        value={typedText}
        isLeftToRight
        keyboardType="number-pad"
        returnKeyType="done"
        onChangeText={setTypedText}
        onSubmitEditing={submitTypedCode}
      />
      <Button
        variant="dark"
        title={t('camera.useBarcode')}
        isDisabled={!typedCode}
        isLoading={isLoading}
        onPress={submitTypedCode}
      />
    </View>
  );
}
