// Replaces the native half of each library, so that its JavaScript half runs.
import {NativeModules} from 'react-native';
import {fileSystemModule} from './fileSystemModule';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

const createModule = (...methodNames) => ({
  getConstants: () => ({}),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  ...Object.fromEntries(methodNames.map(name => [name, jest.fn()])),
});

const createBatchMethod = getStatus => async permissions =>
  Object.fromEntries(permissions.map(name => [name, getStatus(name)]));

const checkPermission = jest.fn(() => 'granted');
const requestPermission = jest.fn(() => 'granted');

Object.assign(NativeModules, {
  HtmlToPdf: createModule('convert'),
  ImagePicker: createModule('launchCamera', 'launchImageLibrary'),
  ReactNativeBlobUtil: {
    ...createModule('cancelRequest', 'fetchBlob', 'fetchBlobForm'),
    ...fileSystemModule,
  },
  RNBackgroundActions: createModule('start', 'stop'),
  RNCConfigModule: {getConfig: () => ({config: {}})},
  RNCDatePicker: createModule('open', 'dismiss'),
  RNCMaterialDatePicker: createModule(),
  RNCMaterialTimePicker: createModule(),
  RNCNetInfo: {
    ...createModule('configure'),
    getCurrentState: async () => ({type: 'wifi', isConnected: true}),
  },
  RNCTimePicker: createModule('open', 'dismiss'),
  RNDocumentPicker: createModule('pick', 'keepLocalCopy'),
  RNFusedLocation: {
    ...createModule('startObserving', 'stopObserving'),
    getCurrentPosition: jest.fn((options, onSuccess) =>
      onSuccess({
        coords: {latitude: 3.1478, longitude: 101.6953, accuracy: 12.5},
      }),
    ),
  },
  RNKeychainManager: createModule(
    'getGenericPasswordForOptions',
    'resetGenericPasswordForOptions',
    'setGenericPasswordForOptions',
  ),
  RNPermissions: {
    ...createModule('openSettings', 'requestLocationAccuracy'),
    check: checkPermission,
    checkLocationAccuracy: jest.fn(async () => 'full'),
    checkMultiple: createBatchMethod(checkPermission),
    request: requestPermission,
    requestMultiple: createBatchMethod(requestPermission),
  },
  RNShare: createModule('isBase64File', 'open'),
});
