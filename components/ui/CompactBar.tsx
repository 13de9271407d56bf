import { type ReactNode, useState } from 'react';
import { type NativeScrollEvent, type NativeSyntheticEvent, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ENTRANCE_DURATION_MS, shadows } from '@/constants/theme';

/** Tells whether a scroll view has moved past `offset`. It re-renders only when the answer changes. */
export function useScrollThreshold(offset: number) {
  const [isPastThreshold, setIsPastThreshold] = useState(false);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    setIsPastThreshold(nativeEvent.contentOffset.y > offset);
  }

  return { isPastThreshold, handleScroll, resetThreshold: () => setIsPastThreshold(false) };
}

/** A bar that fades in over the top of a screen whose hero has scrolled away. */
export function CompactBar({ className, children }: { className: string; children: ReactNode }) {
  const insets = useSafeAreaInsets();
  return (
    <Animated.View
      entering={FadeIn.duration(ENTRANCE_DURATION_MS)}
      exiting={FadeOut.duration(ENTRANCE_DURATION_MS)}
      style={{ position: 'absolute', top: 0, width: '100%' }}
    >
      <View
        className={`gap-2 rounded-b-card px-gutter pb-2 ${className}`}
        style={{ paddingTop: insets.top + 12, boxShadow: shadows.floating }}
      >
        {children}
      </View>
    </Animated.View>
  );
}
