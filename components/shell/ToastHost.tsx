import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { ENTRANCE_DURATION_MS, shadows } from '@/constants/theme';
import { hideToast, type ToastTone, useToastStore } from '@/lib/toast';

const VISIBLE_DURATION_MS = 4000;
const ICONS: Record<ToastTone, IconName> = {
  success: 'checkmark-circle',
  danger: 'alert-circle',
  neutral: 'information-circle',
};

export function ToastHost() {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const isDanger = toast.tone === 'danger';
  return (
    <View className="absolute inset-x-gutter" style={{ top: insets.top + 8, pointerEvents: 'none' }}>
      <Animated.View key={toast.message} entering={FadeInUp.duration(ENTRANCE_DURATION_MS)}>
        <View
          role="alert"
          className={`flex-row items-center gap-2 rounded-row px-4 py-3 ${isDanger ? 'bg-danger' : 'bg-ink'}`}
          style={{ boxShadow: shadows.floating }}
        >
          <Icon name={ICONS[toast.tone]} color={isDanger ? 'surface' : 'brand'} />
          <Text weight="bold" color="surface" className="flex-1">
            {toast.message}
          </Text>
        </View>
      </Animated.View>
    </View>
  );
}
