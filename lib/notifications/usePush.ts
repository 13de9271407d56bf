import { useEffect } from 'react';

import { useIsOnline } from '@/lib/api/connectivity';
import { invalidateTopics } from '@/lib/api/queryClient';
import { useServices } from '@/lib/services';
import type { PushService } from '@/lib/services/push';

/** Registers the device for pushes, which shows no prompt, and refetches the inbox when one arrives. */
export function usePush(): void {
  const { push } = useServices();
  const isOnline = useIsOnline();

  useEffect(() => {
    // A failed registration is repeated at the next launch or reconnection.
    if (isOnline) registerDevice(push).catch(() => undefined);
  }, [push, isOnline]);

  useEffect(() => push.onMessage(() => void invalidateTopics(['notifications'])), [push]);
}

async function registerDevice(push: PushService): Promise<void> {
  const token = await push.getToken();
  if (token) await push.register(token);
}
