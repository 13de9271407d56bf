import type { DeviceTokenInput } from '@/lib/api/generated';

export type PushService = {
  /** Resolves to null when the build has no push credentials or the platform's push service is unreachable. */
  getToken(): Promise<DeviceTokenInput | null>;
  /** Ties `token` to the current login on the server. */
  register(token: DeviceTokenInput): Promise<void>;
  /** Reports each push that arrives while the app is open. Returns a function that unsubscribes. */
  onMessage(handler: () => void): () => void;
};
