jest.mock('@/lib/http', () => require('./stand-in'));
jest.mock('@/lib/socket', () => require('./fake-socket'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-font', () => ({
  useFonts: () => [true, null],
  isLoaded: () => true,
  loadAsync: async () => {},
}));
jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes) => require('node:crypto').getRandomValues(bytes),
}));
jest.mock('expo-secure-store', () => ({
  getItemAsync: async () => null,
  setItemAsync: jest.fn(async () => {}),
  deleteItemAsync: async () => {},
}));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: {
    expoConfig: {
      scheme: 'replyagent',
      extra: { apiUrl: 'https://agent.example', eas: { projectId: 'project' } },
    },
  },
}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: class {
    size = 12 * 1024 * 1024;
  },
}));
jest.mock('expo-auth-session', () => ({
  makeRedirectUri: ({ native }) => native,
  AuthRequest: class {
    promptAsync = async () => ({ type: 'success', params: { code: 'the-code' } });
  },
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  ...Object.fromEntries(
    [
      'setNotificationHandler',
      'setNotificationChannelAsync',
      'setNotificationCategoryAsync',
      'getLastNotificationResponse',
      'clearLastNotificationResponse',
    ].map((name) => [name, jest.fn()]),
  ),
  getPermissionsAsync: jest.fn(async () => ({ status: 'granted', granted: true })),
  getExpoPushTokenAsync: async () => ({ data: 'ExponentPushToken[phone]' }),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
}));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(100),
  };
});
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
// The picker's Android dialogs are native modules, which the preset lacks.
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({}));
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker',
  () => ({}),
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker',
  () => ({}),
);
