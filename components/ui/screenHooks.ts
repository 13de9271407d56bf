import { createContext, use, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes } from '@/constants/theme';
import { useIsOnline } from '@/lib/api/connectivity';

/** The height that the floating tab bar covers; zero outside the tabs. */
export const TabBarSpaceContext = createContext(0);

/** The top inset that the offline banner has taken from the screens; zero while online. */
export const BannerInsetContext = createContext(0);

/** The top inset for a sheet or a modal, which covers the offline banner too. */
export function useWindowTopInset(): number {
  return useSafeAreaInsets().top + use(BannerInsetContext);
}

export function useContentBottomPadding(): number {
  return useSafeAreaInsets().bottom + use(TabBarSpaceContext) + sizes.gutter;
}

export function usePullToRefresh(refetch: (() => Promise<unknown>) | undefined) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  // A refetch that is or goes offline does not settle until the connection returns.
  const isOnline = useIsOnline();

  async function refresh(): Promise<void> {
    if (!isOnline) return;
    setIsRefreshing(true);
    await refetch?.();
    setIsRefreshing(false);
  }

  return { refreshing: isRefreshing && isOnline, onRefresh: refresh };
}
