export type PushService = Record<string, never>;
