export type CrashReporter = Record<string, never>;
