import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { BannerInsetContext } from '@/components/ui/screenHooks';
import { Text } from '@/components/ui/Text';
import { useIsOnline } from '@/lib/api/connectivity';
import { useSessionStore } from '@/lib/session/sessionStore';

/** While offline, shows a banner that takes over the top inset and moves `children` down. */
export function OfflineBanner({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isSignedIn = useSessionStore((state) => state.tokens !== null);
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background">
      <StatusBar style={isOnline ? 'dark' : 'light'} />
      {!isOnline && (
        <View
          role="alert"
          className="flex-row items-center justify-center gap-2 bg-ink px-gutter pb-1.5"
          style={{ paddingTop: insets.top + 6 }}
        >
          <Icon name="cloud-offline-outline" size={16} color="brand" />
          <Text variant="caption" weight="bold" color="surface" className="shrink">
            {t(isSignedIn ? 'common.offlineBanner' : 'common.offlineTitle')}
          </Text>
        </View>
      )}
      <SafeAreaInsetsContext value={isOnline ? insets : { ...insets, top: 0 }}>
        <BannerInsetContext value={isOnline ? 0 : insets.top}>{children}</BannerInsetContext>
      </SafeAreaInsetsContext>
    </View>
  );
}
