import type { CrashReporter } from '@/lib/services/crashReporter';

/** Sends nothing: React already logs each error to the console. */
export const crashReporter: CrashReporter = { setUserId() {}, recordError() {} };
