import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps } from 'react';

import { type ColorName, colors } from '@/constants/theme';
import { useDirection } from '@/lib/i18n';

export type IconName = ComponentProps<typeof Ionicons>['name'];

const DIRECTIONAL_ICON_PATTERN = /^((chevron|arrow)-(back|forward|undo|redo)|send|log-out)/;

type IconProps = { name: IconName; size?: number; color?: ColorName };

/** A decorative icon. Icons that point along the reading direction are mirrored in Arabic. */
export function Icon({ name, size = 20, color = 'ink' }: IconProps) {
  const isMirrored = useDirection() === 'rtl' && DIRECTIONAL_ICON_PATTERN.test(name);
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={isMirrored && { transform: [{ scaleX: -1 }] }}
    />
  );
}
