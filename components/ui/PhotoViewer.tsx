import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, useWindowDimensions, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, sizes } from '@/constants/theme';
import { useDirection } from '@/lib/i18n';

import { IconButton } from './Button';
import { PrivateImage } from './PrivateImage';
import { useWindowTopInset } from './screenHooks';
import { Text } from './Text';

const MAX_SCALE = 6;
const BUTTON_SCALE = 2.5;

type PhotoViewerProps = {
  /** API paths of private images. */
  paths: string[];
  initialIndex?: number;
  /** Replaces the page number. */
  title?: string;
  onClose(): void;
};

export function PhotoViewer({ paths, initialIndex = 0, title: customTitle, onClose }: PhotoViewerProps) {
  const { t } = useTranslation();
  const direction = useDirection();
  const topInset = useWindowTopInset();
  const [index, setIndex] = useState(initialIndex);
  const title = customTitle ?? t('photos.viewer.title', { number: index + 1, max: paths.length });
  return (
    <Modal animationType="fade" statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <StatusBar style="light" />
      <GestureHandlerRootView style={{ flex: 1, direction, backgroundColor: colors.ink }}>
        <View className="flex-row items-center gap-2 px-gutter pb-3" style={{ paddingTop: topInset + 12 }}>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          <Text role="heading" variant="section" color="surface" className="flex-1">
            {title}
          </Text>
          {paths.length > 1 && (
            <>
              <IconButton
                icon="chevron-back"
                label={t('photos.viewer.previous')}
                isDisabled={index === 0}
                onPress={() => setIndex(index - 1)}
              />
              <IconButton
                icon="chevron-forward"
                label={t('photos.viewer.next')}
                isDisabled={index === paths.length - 1}
                onPress={() => setIndex(index + 1)}
              />
            </>
          )}
        </View>
        <ZoomableImage key={index} path={paths[index] ?? ''} label={title} />
      </GestureHandlerRootView>
    </Modal>
  );
}

function ZoomableImage({ path, label }: { path: string; label: string }) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });

  function limitOffset(x: number, y: number): { x: number; y: number } {
    'worklet';
    const overflow = (scale.get() - 1) / 2;
    return { x: clamp(x, -width * overflow, width * overflow), y: clamp(y, -height * overflow, height * overflow) };
  }

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange }) => {
      'worklet';
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
    },
  });
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      offset.set(limitOffset(offset.get().x + changeX, offset.get().y + changeY));
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan);
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y } = limitOffset(offset.get().x, offset.get().y);
    return { transform: [{ translateX: x }, { translateY: y }, { scale: scale.get() }] };
  });

  return (
    <View className="flex-1 overflow-hidden">
      <GestureDetector gesture={gesture}>
        <Animated.View style={[{ flex: 1 }, animatedStyle]}>
          <PrivateImage
            accessible
            accessibilityLabel={label}
            path={path}
            contentFit="contain"
            allowDownscaling={false}
            style={{ flex: 1 }}
          />
        </Animated.View>
      </GestureDetector>
      <View className="absolute end-4" style={{ bottom: insets.bottom + sizes.gutter }}>
        <IconButton
          variant="primary"
          icon="search"
          label={t('photos.viewer.zoom')}
          onPress={() => scale.set(withTiming(scale.get() > 1 ? 1 : BUTTON_SCALE))}
        />
      </View>
    </View>
  );
}
