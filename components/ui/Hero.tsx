import { type ReactNode, useId } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';

import { colors } from '@/constants/theme';

import { BackButton } from './Header';
import { Text } from './Text';

const WEAVE_PATH = 'M5 8h14M5 16h14M32 5v14M40 5v14M8 29v14M16 29v14M29 32h14M29 40h14';

/** The basket-weave pattern, filling its parent. */
export function WeavePattern() {
  const patternId = useId();
  return (
    <View aria-hidden className="absolute inset-0 bg-hero">
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id={patternId} width={48} height={48} patternUnits="userSpaceOnUse">
            <Path d={WEAVE_PATH} stroke={colors.pattern} strokeWidth={4.5} strokeLinecap="round" opacity={0.7} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
}

/** The patterned top of a screen. It reaches under the status bar. */
export function Hero({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  return (
    <View className="mb-3 gap-2 overflow-hidden rounded-b-sheet px-gutter pb-4" style={{ paddingTop: insets.top + 12 }}>
      <WeavePattern />
      {children}
    </View>
  );
}

/** The first row of a `Hero`. `children` is an illustration or a button at the end. */
export function HeroTitle({ title, subtitle, children }: { title: string; subtitle: string; children?: ReactNode }) {
  return (
    <View className="flex-row items-center gap-3">
      <BackButton />
      <View className="flex-1">
        <Text role="heading" variant="headline" numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </Text>
        <Text variant="caption" weight="bold" className="-mt-1.5">
          {subtitle}
        </Text>
      </View>
      {children}
    </View>
  );
}
