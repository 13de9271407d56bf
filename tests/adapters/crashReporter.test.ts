import type { CrashReporter } from '@/lib/services/crashReporter';

const mockGetApps = jest.fn();
const mockCrashlytics = { getCrashlytics: jest.fn(() => 'instance'), recordError: jest.fn(), setUserId: jest.fn() };

jest.mock('@react-native-firebase/app', () => ({ getApps: mockGetApps }));
jest.mock('@react-native-firebase/crashlytics', () => mockCrashlytics);

function loadCrashReporter({ isConfigured }: { isConfigured: boolean }): CrashReporter {
  jest.clearAllMocks();
  jest.resetModules();
  mockGetApps.mockReturnValue(isConfigured ? [{}] : []);
  return jest.requireActual('@/adapters/crashReporter').crashReporter;
}

test('an error is recorded in Crashlytics', () => {
  const error = new Error('Rendering failed');

  loadCrashReporter({ isConfigured: true }).recordError(error);

  expect(mockCrashlytics.recordError).toHaveBeenCalledWith('instance', error);
});

test('a null user id clears the id in Crashlytics', () => {
  loadCrashReporter({ isConfigured: true }).setUserId(null);

  expect(mockCrashlytics.setUserId).toHaveBeenCalledWith('instance', '');
});

test('a build without Firebase files never calls Crashlytics', () => {
  const crashReporter = loadCrashReporter({ isConfigured: false });

  crashReporter.setUserId('user-1');
  crashReporter.recordError(new Error('Rendering failed'));

  expect(Object.values(mockCrashlytics).flatMap((call) => call.mock.calls)).toEqual([]);
});
