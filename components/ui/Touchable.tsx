import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { FAST_SPRING, PRESSED_SCALE } from '@/constants/theme';

export type TouchableProps = Omit<PressableProps, 'children' | 'onPressIn' | 'onPressOut'> & {
  children?: ReactNode;
  /** The share of the parent's free space. `className` styles the inner view, so `flex-1` there has no effect. */
  flex?: number;
};

/** A button that shrinks while pressed. */
export function Touchable({ flex, className = '', ...props }: TouchableProps) {
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <Animated.View style={[{ flex }, animatedStyle]}>
      <Pressable
        role="button"
        className={`${flex ? 'grow' : ''} ${className}`}
        onPressIn={() => scale.set(withSpring(PRESSED_SCALE, FAST_SPRING))}
        onPressOut={() => scale.set(withSpring(1, FAST_SPRING))}
        {...props}
      />
    </Animated.View>
  );
}
