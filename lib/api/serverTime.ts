let offsetMs = 0;

export function recordServerTime(header: unknown): void {
  if (typeof header === 'string') offsetMs = Date.parse(header) - Date.now();
}

/** The server's current time in milliseconds. Countdowns use it because a phone's clock can be wrong. */
export function getServerTime(): number {
  return Date.now() + offsetMs;
}
