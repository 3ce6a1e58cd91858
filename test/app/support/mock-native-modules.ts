/* eslint-disable @typescript-eslint/no-require-imports -- A jest.mock factory cannot use imports. */
import { NativeModules, UIManager } from 'react-native';
import 'react-native-gesture-handler/jestSetup';

// react-native-maps looks for these when it is imported.
NativeModules.RNMapsAirModule = {};
UIManager.hasViewManagerConfig = (name) => name === 'AIRGoogleMap';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
  useAnimatedRef: () => () => {},
  useComposedEventHandler: () => () => {},
}));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('@lodev09/react-native-true-sheet', () => require('@lodev09/react-native-true-sheet/mock'));
// Under Jest, MMKV keeps its data in memory and never calls Nitro.
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: require('./expo-config').EXPO_CONFIG },
}));
jest.mock('firebase/firestore', () => require('./offline-firestore').createOfflineFirestoreModule());
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchCameraAsync: jest.fn(async () => ({ canceled: true, assets: null })),
  launchImageLibraryAsync: jest.fn(async () => ({ canceled: true, assets: null })),
  getPendingResultAsync: jest.fn(async () => null),
}));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(async () => ({ status: 'undetermined', granted: false })),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ status: 'granted', granted: true })),
  watchPositionAsync: jest.fn(async () => ({ remove: jest.fn() })),
  getCurrentPositionAsync: jest.fn(async () => ({ coords: { latitude: 38.71, longitude: -9.13 } })),
}));
jest.mock('react-native-safe-area-context', () => ({
  ...require('react-native-safe-area-context/jest/mock').default,
  useSafeAreaInsets: () => require('./safe-area').SAFE_AREA_INSETS,
}));
