import { getErrorCode } from '@/lib/api/errors';
import { goOffline } from '@/lib/api/generated';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { signOut } from '@/lib/session/session';

/** Only an active job blocks sign-out. After any other failure, dispatch drops the captain when the position ages. */
async function endShift(): Promise<void> {
  try {
    await goOffline();
  } catch (error) {
    if (getErrorCode(error) === 'captain_has_active_job') throw error;
  }
}

export function useSignOut({ isCaptain }: { isCaptain: boolean }) {
  return useApiMutation({
    async mutationFn() {
      if (isCaptain) await endShift();
      await signOut();
    },
  });
}
