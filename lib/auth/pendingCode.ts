import { create } from 'zustand';

import type { CodeRequestResult } from '@/lib/api/generated';
import { getServerTime } from '@/lib/api/serverTime';
import { onSignOut } from '@/lib/session/sessionStore';

export type PendingCode = { phone: string; resendAt: number };

export const usePendingCodeStore = create<{ pendingCode: PendingCode | null }>(() => ({ pendingCode: null }));

onSignOut(() => usePendingCodeStore.setState({ pendingCode: null }));

/** Tells whether the server would refuse to replace the last code, because it is too recent. */
export function isResendBlocked(): boolean {
  const { pendingCode } = usePendingCodeStore.getState();
  return pendingCode !== null && pendingCode.resendAt > getServerTime();
}

export function recordCodeRequest({ phone, resend_after_seconds }: CodeRequestResult): void {
  usePendingCodeStore.setState({ pendingCode: { phone, resendAt: getServerTime() + resend_after_seconds * 1000 } });
}
