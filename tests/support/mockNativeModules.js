require('react-native-gesture-handler/jestSetup');
require('@shopify/flash-list/jestSetup');

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  digestStringAsync: async (algorithm, text) => require('crypto').hash(algorithm, text),
  randomUUID: require('crypto').randomUUID,
}));
jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn(() => ({ remove() {} })) }));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `sabat://${path}`,
  resolveScheme: () => 'sabat',
  addEventListener: () => ({ remove() {} }),
}));

// The bottom sheet passes dependency arrays to Reanimated's hooks, which log a warning for each.
const { configureReanimatedLogger, ReanimatedLogLevel } = require('react-native-reanimated');
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

// The test renderer has no native views, and the bottom sheet warns about a scroll view without a handle.
Object.defineProperty(require('react-native'), 'findNodeHandle', { value: () => 1 });
// Gesture Handler's mock reads this unused component, whose getter logs a deprecation warning.
Object.defineProperty(require('react-native'), 'DrawerLayoutAndroid', { value: undefined });

globalThis.WebSocket = require('./FakeWebSocket').FakeWebSocket;
