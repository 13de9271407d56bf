import { renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { OfflineBanner } from '@/components/shell/OfflineBanner';
import { useWindowTopInset } from '@/components/ui/screenHooks';
import { reportServerReachable } from '@/lib/api/connectivity';

function InsetBanner({ children }: { children: ReactNode }) {
  return (
    <SafeAreaInsetsContext value={{ top: 48, right: 0, bottom: 0, left: 0 }}>
      <OfflineBanner>{children}</OfflineBanner>
    </SafeAreaInsetsContext>
  );
}

test.each([
  { isOnline: true, screenInset: 48 },
  { isOnline: false, screenInset: 0 },
])('a sheet keeps the status bar inset when isOnline is $isOnline', async ({ isOnline, screenInset }) => {
  reportServerReachable(isOnline);

  const { result } = await renderHook(() => ({ screen: useSafeAreaInsets().top, sheet: useWindowTopInset() }), {
    wrapper: InsetBanner,
  });

  expect(result.current).toEqual({ screen: screenInset, sheet: 48 });
});
