import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { Permission, PermissionStatus } from '@/lib/services/permissions';

/** A permission's status, read again whenever the user returns from the system settings. */
export function usePermission(permission: Permission) {
  const [status, setStatus] = useState<PermissionStatus>();

  useEffect(() => {
    const readStatus = () => void permission.getStatus().then(setStatus);
    readStatus();
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && readStatus());
    return () => subscription.remove();
  }, [permission]);

  /** Resolves to whether the permission is granted. */
  async function requestPermission(): Promise<boolean> {
    const newStatus = await permission.request();
    setStatus(newStatus);
    return newStatus === 'granted';
  }

  return { status, requestPermission };
}
