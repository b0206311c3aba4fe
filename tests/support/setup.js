jest.mock('@shopify/react-native-skia', () => ({
  ...require('../../scripts/headless/skia'),
  Canvas: require('react-native').View,
  Picture: () => null,
  Image: () => null,
}));
jest.mock('../../src/rendering/surfaces/cpu', () => require('../../src/rendering/surfaces/cpu.web'));
jest.mock('expo-crypto', () => require('../../scripts/headless/crypto'));
jest.mock('../../node_modules/expo-sqlite/build/ExpoSQLite', () => require('../../scripts/headless/sqlite'));
jest.mock('../../node_modules/expo-sqlite/build/SQLiteDevToolsClient', () =>
  require('../../scripts/headless/platform'),
);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('expo-file-system', () => require('./phone/fileSystem'));
jest.mock('expo-sharing', () => require('./phone/modules').sharing);
jest.mock('expo-media-library', () => require('./phone/modules').mediaLibrary);
jest.mock('expo-print', () => require('./phone/modules').print);
jest.mock('expo-document-picker', () => require('./phone/modules').documentPicker);
jest.mock('expo-image-picker', () => require('./phone/modules').imagePicker);
jest.mock('expo-clipboard', () => require('./phone/modules').clipboard);
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));
jest.mock('expo-font', () => ({ loadAsync: async () => {}, isLoaded: () => true }));
