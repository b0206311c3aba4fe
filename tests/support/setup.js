jest.mock('@shopify/react-native-skia', () => ({
  ...require('../../scripts/headless/skia'),
  Canvas: require('react-native').View,
  Picture: () => null,
}));
jest.mock('expo-crypto', () => require('../../scripts/headless/crypto'));
jest.mock('../../node_modules/expo-sqlite/build/ExpoSQLite', () => require('../../scripts/headless/sqlite'));
jest.mock('../../node_modules/expo-sqlite/build/SQLiteDevToolsClient', () =>
  require('../../scripts/headless/platform'),
);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
