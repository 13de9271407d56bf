import { useRef } from 'react';

/** A code counts as a new scan once it has been out of view for this long. */
const REPEAT_DELAY_MS = 2000;

/** Turns the camera's callback per frame into one call of `onScan` per presented code. */
export function useScanFilter(onScan: (text: string) => void, isPaused: boolean): (text: string) => void {
  const lastSeenTimes = useRef(new Map<string, number>());

  return (text) => {
    const now = Date.now();
    const isRepeat = now - (lastSeenTimes.current.get(text) ?? -Infinity) < REPEAT_DELAY_MS;
    // A code that first appears during a pause is reported when the pause ends.
    if (isRepeat || !isPaused) lastSeenTimes.current.set(text, now);
    if (!isRepeat && !isPaused) onScan(text);
  };
}
