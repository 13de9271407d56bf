import { getRouteInfoFromState } from 'expo-router/build/global-state/getRouteInfoFromState';
import { navigationRef } from 'expo-router/build/global-state/navigationRef';

/** The counterpart, for `renderApp`, of the `getPathname` that `renderRouter` returns. */
export function getCurrentPathname(): string {
  return getRouteInfoFromState(navigationRef.getRootState()).pathname;
}
