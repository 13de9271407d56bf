import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError, setUserId } from '@react-native-firebase/crashlytics';

import type { CrashReporter } from '@/lib/services/crashReporter';

// `getCrashlytics` installs the handlers for uncaught errors. It throws in a build without Firebase files.
const crashlytics = getApps().length > 0 ? getCrashlytics() : null;

export const crashReporter: CrashReporter = {
  setUserId(userId) {
    if (crashlytics) void setUserId(crashlytics, userId ?? '');
  },
  recordError(error) {
    if (crashlytics) recordError(crashlytics, error);
  },
};
