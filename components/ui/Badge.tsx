import { View } from 'react-native';

import type { ColorName } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export const TONES = {
  success: { className: 'bg-success-fill', color: 'success' },
  danger: { className: 'bg-danger-fill', color: 'danger' },
  brand: { className: 'bg-brand-faint', color: 'brand-ink' },
  neutral: { className: 'bg-background', color: 'ink-soft' },
} satisfies Record<string, { className: string; color: ColorName }>;

export type Tone = keyof typeof TONES;

export function Badge({ label, tone = 'neutral', icon }: { label: string; tone?: Tone; icon?: IconName }) {
  const { className, color } = TONES[tone];
  return (
    <View className={`flex-row items-center gap-1 rounded-full px-2.5 py-0.5 ${className}`}>
      {icon && <Icon name={icon} size={12} color={color} />}
      <Text variant="caption" weight="bold" color={color}>
        {label}
      </Text>
    </View>
  );
}

const MAX_SHOWN_COUNT = 99;

export function CountBadge({ count, size = 20 }: { count: number; size?: number }) {
  return (
    <View className="items-center justify-center rounded-full bg-ink px-1" style={{ minWidth: size, height: size }}>
      <Text variant="caption" weight="bold" color="surface" allowFontScaling={false}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}

/** A count over its parent, positioned by `className`. Renders nothing for zero. */
export function CornerBadge({ count, className }: { count: number | undefined; className: string }) {
  if (!count) return null;
  return (
    <View className={`absolute ${className}`}>
      <CountBadge count={count} />
    </View>
  );
}
