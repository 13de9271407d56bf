import type { PushService } from '@/lib/services/push';

export const push: PushService = {};
