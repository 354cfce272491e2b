// Stands in for the phone's native modules. Import it before anything from src/device/phone.

/** A module with these constants, whose every other export is a mock that resolves to nothing until told otherwise. */
function mockModule(constants: object = {}) {
  return new Proxy(
    { __esModule: true, ...constants },
    { get: (exports, name) => (exports[name] ??= jest.fn(async () => undefined)) },
  );
}

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-background-task', () => mockModule({ BackgroundTaskResult: { Success: 1 } }));
jest.mock('expo-constants', () => ({ expoConfig: { extra: { serverUrl: 'https://berlina.example.test' } } }));
jest.mock('expo-crypto', () => ({ getRandomValues: (bytes) => require('node:crypto').randomFillSync(bytes) }));
jest.mock('expo-document-picker', () => mockModule());
jest.mock('expo-file-system', () => require('./stand-in-files'));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => mockModule());
jest.mock('expo-keep-awake', () => mockModule());
jest.mock('expo-linking', () => mockModule());
jest.mock('expo-location', () => mockModule({ Accuracy: { High: 4 }, ActivityType: { AutomotiveNavigation: 2 } }));
jest.mock('expo-print', () => mockModule());
jest.mock('expo-secure-store', () => mockModule({ AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after first unlock' }));
jest.mock('expo-sharing', () => mockModule());
jest.mock('expo-splash-screen', () => mockModule());
jest.mock('expo-store-review', () => mockModule());
jest.mock('expo-task-manager', () => mockModule());
jest.mock('react-native-maps', () => mockModule({ default: 'MapView', Marker: 'Marker' }));
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('@react-native-community/datetimepicker', () =>
  mockModule({ default: 'DateTimePicker', DateTimePickerAndroid: mockModule() }),
);

jest.mock('expo-notifications', () =>
  mockModule({
    AndroidImportance: { HIGH: 6 },
    getLastNotificationResponse: jest.fn(() => null),
    addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  }),
);

// The permission hook is the library's own, over a stand-in for the system's answers.
jest.mock('expo-camera', () => {
  const { Component, createElement } = require('react');
  const Camera = mockModule();
  return {
    Camera,
    useCameraPermissions: jest.requireActual('expo').createPermissionHook({
      getMethod: Camera.getCameraPermissionsAsync,
      requestMethod: Camera.requestCameraPermissionsAsync,
    }),
    CameraView: class CameraView extends Component {
      takePictureAsync = async () => ({ uri: 'file:///cache/shot.jpg' });
      render = () => createElement('CameraView', { ...this.props, testID: 'viewfinder' });
    },
  };
});
