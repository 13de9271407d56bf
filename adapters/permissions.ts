import type { Permission } from '@/lib/services/permissions';

type ExpoPermissionCall = () => Promise<{ granted: boolean; canAskAgain: boolean }>;

export function createPermission(getPermission: ExpoPermissionCall, requestPermission: ExpoPermissionCall): Permission {
  return {
    async getStatus() {
      const { granted, canAskAgain } = await getPermission();
      if (granted) return 'granted';
      return canAskAgain ? 'undetermined' : 'denied';
    },
    async request() {
      return (await requestPermission()).granted ? 'granted' : 'denied';
    },
  };
}
