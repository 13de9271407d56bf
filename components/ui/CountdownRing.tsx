import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { colors } from '@/constants/theme';
import { useRemainingSeconds } from '@/hooks/useServerTime';
import { formatCountdown } from '@/lib/i18n/format';

import { Text } from './Text';

const SIZE = 64;
const STROKE_WIDTH = 5;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const URGENT_FRACTION = 0.2;

export function CountdownRing({ deadline, totalSeconds }: { deadline: string; totalSeconds: number }) {
  const remainingSeconds = Math.min(useRemainingSeconds(deadline), totalSeconds);
  const fraction = remainingSeconds / totalSeconds;
  const circle = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, strokeWidth: STROKE_WIDTH };
  return (
    <View role="timer" className="items-center justify-center" style={{ width: SIZE, height: SIZE }}>
      <View className="absolute -rotate-90">
        <Svg width={SIZE} height={SIZE}>
          <Circle {...circle} stroke={colors.border} fill={colors.surface} />
          <Circle
            {...circle}
            fill="none"
            stroke={fraction < URGENT_FRACTION ? colors.danger : colors.brand}
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE * fraction, CIRCUMFERENCE]}
          />
        </Svg>
      </View>
      <Text variant="button" weight="black" allowFontScaling={false}>
        {totalSeconds > 60 ? formatCountdown(remainingSeconds) : remainingSeconds}
      </Text>
    </View>
  );
}
