import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { shadows } from '@/constants/theme';

/** A row of `MapPill`s below the status bar. Touches between them reach the map. */
export function MapOverlay({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="absolute inset-x-gutter flex-row flex-wrap justify-between gap-2"
      style={{ top: insets.top + 12, pointerEvents: 'box-none' }}
    >
      {children}
    </View>
  );
}

export function MapPill({ isDark, ...props }: TouchableProps & { isDark?: boolean }) {
  return (
    <Touchable
      className={`min-h-control flex-row items-center gap-2 rounded-full px-4 ${isDark ? 'bg-ink' : 'bg-surface'}`}
      style={{ boxShadow: shadows.floating }}
      {...props}
    />
  );
}
