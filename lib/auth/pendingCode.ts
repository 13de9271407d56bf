import { create } from 'zustand';

import type { CodeRequestResult } from '@/lib/api/generated';
import { getServerTime } from '@/lib/api/serverTime';

export type PendingCode = { phone: string; resendAt: number };

export const usePendingCodeStore = create<{ pendingCode: PendingCode | null }>(() => ({ pendingCode: null }));

export function recordCodeRequest({ phone, resend_after_seconds }: CodeRequestResult): void {
  usePendingCodeStore.setState({ pendingCode: { phone, resendAt: getServerTime() + resend_after_seconds * 1000 } });
}
