import type { Permission } from '@/lib/services/permissions';

type PermissionName = 'camera' | 'location' | 'notifications';

declare global {
  /** Set by a test, or in the browser console, to try the screens for a denied permission. */
  var sabatDeniedPermissions: PermissionName[] | undefined;
}

export function createStandInPermission(name: PermissionName): Permission {
  const getStatus = async () => (globalThis.sabatDeniedPermissions?.includes(name) ? 'denied' : 'granted');
  return { getStatus, request: getStatus };
}
