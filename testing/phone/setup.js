/* global jest, beforeEach */
require('react-native-gesture-handler/jestSetup');

jest.mock('../../node_modules/expo-file-system/src/ExpoFileSystem', () => require('./nativeFileSystem'));
jest.unmock('expo-file-system');
jest.mock('expo-file-system/legacy', () => require('./doubles').legacyFileSystem);
jest.mock('expo-document-picker', () => require('./doubles').documentPicker);
jest.mock('expo-sharing', () => require('./doubles').sharing);
jest.mock('react-native-blob-util', () => require('./doubles').blobUtil);
jest.mock('@react-native-async-storage/async-storage', () => require('./doubles').asyncStorage);
jest.mock('expo-asset', () => {
  const actual = jest.requireActual('expo-asset');
  actual.Asset.prototype.downloadAsync = require('./doubles').unpackFont;
  return actual;
});
// The library has the API of node:crypto, over the same OpenSSL.
jest.mock('react-native-quick-crypto', () => require('node:crypto'));
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('react-native-pdf-light', () => ({ PdfView: 'PdfView' }));

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  __esModule: true,
  useReducedMotion: () => false,
}));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(70),
  };
});

beforeEach(() => require('./device').resetDevice());
