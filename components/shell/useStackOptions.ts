import type { NativeStackNavigationOptions } from 'expo-router';
import { Platform } from 'react-native';

import { colors } from '@/constants/theme';
import { useDirection } from '@/lib/i18n';

export function useStackOptions(): NativeStackNavigationOptions {
  const slideAnimation = useDirection() === 'rtl' ? 'slide_from_left' : 'slide_from_right';
  return {
    headerShown: false,
    contentStyle: { backgroundColor: colors.background },
    // iOS follows the direction by itself.
    animation: Platform.OS === 'android' ? slideAnimation : 'default',
  };
}
