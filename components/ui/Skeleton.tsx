import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { colors, radii } from '@/constants/theme';

type SkeletonProps = { height: number; width?: DimensionValue; radius?: number };

export function Skeleton({ height, width = '100%', radius = radii.thumbnail }: SkeletonProps) {
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)), [opacity]);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View style={[{ height, width, borderRadius: radius, backgroundColor: colors.border }, animatedStyle]} />
  );
}

/** The placeholder for a list of cards that each have a picture and two lines. */
export function ListSkeleton({ rowCount = 5, pictureSize = 48 }: { rowCount?: number; pictureSize?: number }) {
  const { t } = useTranslation();
  return (
    <View role="progressbar" aria-label={t('common.loading')} className="gap-3">
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} className="flex-row items-center gap-3 rounded-card bg-surface p-3">
          <Skeleton height={pictureSize} width={pictureSize} />
          <View className="flex-1 gap-2.5">
            <Skeleton height={14} width="60%" />
            <Skeleton height={12} width="85%" />
          </View>
        </View>
      ))}
    </View>
  );
}
