/** Receives errors and the user id, and nothing else about the user. */
export type CrashReporter = {
  setUserId(userId: string | null): void;
  recordError(error: Error): void;
};
