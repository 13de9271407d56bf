import { create } from 'zustand';

import type { CaptainLocationService } from '@/lib/services/captainLocation';

/** `isInterrupted` means that the captain is online, but this phone cannot send positions. */
export const useLocationSharing = create(() => ({ isInterrupted: false }));

export async function startLocationSharing(captainLocation: CaptainLocationService): Promise<void> {
  try {
    await captainLocation.start();
    useLocationSharing.setState({ isInterrupted: false });
  } catch {
    useLocationSharing.setState({ isInterrupted: true });
  }
}
