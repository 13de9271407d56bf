import { router } from 'expo-router';

import { type Mode, setMode } from './mode';

const HOME_ROUTES = { customer: '/', captain: '/captain', vendor: '/staff' } as const;

/** Opens the first screen of `mode`, with no screen of the previous mode behind it. */
export function switchMode(mode: Mode): void {
  setMode(mode);
  if (router.canDismiss()) router.dismissAll();
  router.replace(HOME_ROUTES[mode.role]);
}
