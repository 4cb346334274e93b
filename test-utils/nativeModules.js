// Stands in for what only a tablet has. Everything written in JavaScript runs as it is.
import { MISSING_INTL, MISSING_INTL_METHODS } from './hermesGaps';

MISSING_INTL.forEach((name) => delete Intl[name]);
MISSING_INTL_METHODS.forEach((name) => {
  delete Intl.DateTimeFormat.prototype[name];
  delete Intl.NumberFormat.prototype[name];
});

jest.mock('react-native-keychain', () => require('./fakeKeychain'));
jest.mock('@react-native-community/netinfo', () => require('./fakeNetInfo'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));

jest.mock('expo-constants', () => ({
  __esModule: true,
  ...jest.requireActual('expo-constants'),
  default: { expoConfig: { version: '1.0.0', extra: { apiUrl: 'http://kiosk.test' } } },
}));
jest.mock('expo-crypto', () => {
  const { createHash, randomBytes, randomUUID, webcrypto } = require('node:crypto');
  return {
    randomUUID,
    getRandomBytes: (count) => new Uint8Array(randomBytes(count)),
    getRandomValues: (array) => webcrypto.getRandomValues(array),
    CryptoDigestAlgorithm: { SHA1: 'sha1' },
    digestStringAsync: async (kind, text) => createHash(kind).update(text).digest('hex'),
  };
});
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock('expo-battery', () => ({
  ...jest.requireActual('expo-battery/build/Battery.types'),
  getPowerStateAsync: jest.fn(async () => ({ batteryLevel: -1, batteryState: 0 })),
}));
jest.mock('expo-haptics', () => ({
  selectionAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
  NotificationFeedbackType: { Success: 'success', Warning: 'warning' },
}));
jest.mock('expo-audio', () => require('./fakeAudio'));
jest.mock('../constants/sounds', () => {
  const names = Object.keys(jest.requireActual('../constants/sounds').SOUND_FILES);
  return { SOUND_FILES: Object.fromEntries(names.map((name) => [name, name])) };
});
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('expo-file-system', () => require('./fakeFileSystem'));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({ ImageManipulator: { manipulate: jest.fn() } }));
jest.mock('expo-navigation-bar', () => ({ NavigationBar: { setHidden: jest.fn() } }));

// Android's date dialog. A test answers it through `open` of NativeModuleDatePicker.
for (const picker of ['Date', 'Time', 'MaterialDate', 'MaterialTime']) {
  jest.doMock(
    `@react-native-community/datetimepicker/src/specs/NativeModule${picker}Picker`,
    () => ({
      open: jest.fn(async () => ({ action: 'dismissedAction' })),
      dismiss: jest.fn(async () => true),
    }),
  );
}

// Jest lays nothing out, so FlashList is told the size of a tablet and of a row.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (width, height) => () => ({ x: 0, y: 0, width, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(1180, 820),
    measureFirstChildLayout: box(1180, 820),
    measureItemLayout: box(100, 100),
  };
});

// Jest paints nothing, so a frame takes no time.
jest.mock('../utils/afterPaint', () => ({ afterPaint: (task) => void setTimeout(task) }));
