import { LocaleProvider } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useDirection } from '@/lib/i18n';

/** Sets the direction through layout, because `I18nManager.forceRTL` takes effect only after a restart. */
export function DirectionProvider({ children }: { children: ReactNode }) {
  const direction = useDirection();
  // `dir` is missing from React Native's types; react-native-web resolves logical styles from it.
  const directionProps = { dir: direction };
  return (
    <View {...directionProps} style={{ flex: 1, direction }}>
      <LocaleProvider direction={direction}>{children}</LocaleProvider>
    </View>
  );
}
