import 'react-native-gesture-handler/jestSetup';
import './removeNodeOnlyApis';
import { BackHandler } from 'react-native';
import { nativeState as mockState } from './nativeState';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () => {
  const { createElement } = require('react');
  const libraryMock = require('react-native-keyboard-controller/jest');
  // The library's mock exports View and ScrollView themselves, which a test could not tell from any other.
  return {
    ...libraryMock,
    KeyboardAvoidingView: (props: object) => createElement(libraryMock.KeyboardAvoidingView, props),
    KeyboardAwareScrollView: (props: object) => createElement(libraryMock.KeyboardAwareScrollView, props),
  };
});
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

jest.mock('@gorhom/bottom-sheet', () => {
  const libraryMock = require('@gorhom/bottom-sheet/mock');
  // The library's mock never reports that the sheet has closed.
  class BottomSheet extends libraryMock.default {
    close() {
      this.props.onClose();
    }
  }
  return { __esModule: true, ...libraryMock, default: BottomSheet };
});

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual<object>('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: mockState.listRowHeight }),
  };
});

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  refresh: jest.fn(),
  addEventListener(listener: (state: object) => void) {
    mockState.networkListeners.add(listener);
    listener({ isConnected: mockState.isOnline });
    return () => mockState.networkListeners.delete(listener);
  },
}));

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key: string) => mockState.secureStore.get(key) ?? null,
  setItemAsync: async (key: string, value: string) => void mockState.secureStore.set(key, value),
  deleteItemAsync: async (key: string) => void mockState.secureStore.delete(key),
}));

jest.mock('expo-crypto', () => ({
  randomUUID: () => require('node:crypto').randomUUID(),
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  digestStringAsync: async (algorithm: string, text: string) =>
    require('node:crypto').createHash(algorithm).update(text).digest('hex'),
}));

jest.mock('expo-localization', () => ({ useLocales: () => [{ languageCode: mockState.languageCode }] }));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual<object>('expo-haptics'),
  performAndroidHapticsAsync: jest.fn(),
}));
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
jest.mock('expo-linking', () => ({
  createURL: () => 'lichthof://',
  openURL: jest.fn(async () => true),
  openSettings: jest.fn(),
}));

jest.mock('expo-image', () => ({
  Image: Object.assign((props: object) => require('react').createElement('ExpoImage', props), {
    clearMemoryCache: jest.fn(),
    clearDiskCache: jest.fn(),
  }),
}));

jest.mock('expo-document-picker', () => ({ getDocumentAsync: async () => ({ assets: mockState.pickedFiles }) }));

jest.mock('expo-image-picker', () => {
  const requestPermission = async () => ({ granted: mockState.isPhotoAccessGranted });
  const launchPicker = async () => ({
    assets: mockState.pickedFiles.map(({ uri, name }) => ({ uri, fileName: name })),
  });
  return {
    requestMediaLibraryPermissionsAsync: requestPermission,
    requestCameraPermissionsAsync: requestPermission,
    launchImageLibraryAsync: launchPicker,
    launchCameraAsync: launchPicker,
  };
});

jest.mock('expo-image-manipulator', () => {
  function createSharedObject(members: object) {
    mockState.retainedBitmapCount += 1;
    return { ...members, release: () => (mockState.retainedBitmapCount -= 1) };
  }
  const size = { width: 4, height: 3 };
  const manipulate = (uri: string) =>
    createSharedObject({
      renderAsync: async () =>
        createSharedObject({ ...size, saveAsync: async () => ({ ...size, uri: `${uri}#converted` }) }),
    });
  return { SaveFormat: { JPEG: 'jpeg' }, ImageManipulator: { manipulate } };
});

jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_type, listener) => {
  mockState.backListeners.add(listener as () => boolean);
  return { remove: () => mockState.backListeners.delete(listener as () => boolean) };
});
