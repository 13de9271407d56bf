import type { PushService } from '@/lib/services/push';

const handlers = new Set<() => void>();

export function emitPushMessage(): void {
  handlers.forEach((handler) => handler());
}

/** A device without a push token. */
export const push: PushService = {
  getToken: async () => null,
  async register() {},
  onMessage(handler) {
    handlers.add(handler);
    return () => handlers.delete(handler);
  },
};
