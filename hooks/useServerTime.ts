import { useEffect, useState } from 'react';

import { getServerTime } from '@/lib/api/serverTime';

/** The server's time in milliseconds, refreshed every `intervalMs`. */
export function useServerTime(intervalMs = 1000): number {
  const [time, setTime] = useState(getServerTime);

  useEffect(() => {
    const timer = setInterval(() => setTime(getServerTime()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  return time;
}

export function useRemainingSeconds(deadline: string | number): number {
  return Math.max(0, Math.ceil((new Date(deadline).getTime() - useServerTime()) / 1000));
}
