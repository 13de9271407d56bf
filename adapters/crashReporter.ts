import type { CrashReporter } from '@/lib/services/crashReporter';

export const crashReporter: CrashReporter = {};
