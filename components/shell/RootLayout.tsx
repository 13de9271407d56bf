import Ionicons from '@expo/vector-icons/Ionicons';
import { Cairo_400Regular } from '@expo-google-fonts/cairo/400Regular';
import { Cairo_700Bold } from '@expo-google-fonts/cairo/700Bold';
import { Cairo_900Black } from '@expo-google-fonts/cairo/900Black';
import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { queryClient } from '@/lib/api/queryClient';
import { useSessionStore } from '@/lib/session/sessionStore';

import { DirectionProvider } from './DirectionProvider';
import { OfflineBanner } from './OfflineBanner';
import { ToastHost } from './ToastHost';
import { useStackOptions } from './useStackOptions';

void SplashScreen.preventAutoHideAsync();

export function RootLayout() {
  const [areFontsLoaded, fontError] = useFonts({ Cairo_400Regular, Cairo_700Bold, Cairo_900Black, ...Ionicons.font });
  const isRestored = useSessionStore((state) => state.isRestored);
  const isSignedIn = useSessionStore((state) => state.tokens !== null);
  const stackOptions = useStackOptions();
  const isReady = isRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) void SplashScreen.hideAsync();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <DirectionProvider>
            <BottomSheetModalProvider>
              <OfflineBanner>
                <Stack screenOptions={stackOptions}>
                  <Stack.Protected guard={isSignedIn} redirectTo="sign-in">
                    <Stack.Screen name="(app)" />
                  </Stack.Protected>
                  <Stack.Protected guard={!isSignedIn} redirectTo="(app)">
                    <Stack.Screen name="sign-in" />
                    <Stack.Screen name="verify" />
                  </Stack.Protected>
                </Stack>
              </OfflineBanner>
            </BottomSheetModalProvider>
            <ToastHost />
          </DirectionProvider>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
