// Stand-ins for native code, each as small as the app's use of it. Expo supplies the file system's own.
import { type Listener, phone as mockPhone } from './phone';

export const networkState = () => ({ isConnected: mockPhone.online, isInternetReachable: mockPhone.online });
const mockNetworkState = networkState;

export function listen(listeners: Set<Listener>, listener: Listener) {
  listeners.add(listener);
  return { remove: () => void listeners.delete(listener) };
}
const mockListen = listen;

jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-pdf', () => ({ __esModule: true, default: 'Pdf' }));
jest.mock('react-native-blob-util', () => ({
  ios: { excludeFromBackupKey: async (path: string) => void mockPhone.notBackedUp.add(`file://${path}`) },
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open() {} },
}));
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), useFonts: () => [true, null] }));

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: {
    get expoConfig() {
      return {
        name: 'Education Loan',
        scheme: 'edloan',
        version: '0.1.0',
        extra: { apiUrl: mockPhone.apiUrl },
      };
    },
  },
}));

jest.mock('expo-crypto', () => ({
  randomUUID: () => require('node:crypto').randomUUID(),
  getRandomBytes: (count: number) => new Uint8Array(require('node:crypto').randomBytes(count)),
}));

jest.mock('expo-secure-store', () => ({
  getItem: (name: string) => mockPhone.keychain.get(name) ?? null,
  setItem: (name: string, value: string) => void mockPhone.keychain.set(name, value),
  deleteItemAsync: async (name: string) => void mockPhone.keychain.delete(name),
}));

jest.mock('react-native-mmkv', () => ({
  createMMKV({ id, ...settings }: { id: string; encryptionKey?: string }) {
    const store = mockPhone.stores.get(id) ?? { ...settings, values: new Map() };
    if (store.encryptionKey !== settings.encryptionKey) throw new Error(`Wrong key for ${id}`);
    mockPhone.stores.set(id, store);
    const { values } = store;
    return {
      getString: (key: string) => values.get(key),
      set(key: string, text: string) {
        if ([...values.values(), text].join('').length > mockPhone.room) throw new Error('No space left');
        values.set(key, text);
      },
      remove: (key: string) => values.delete(key),
      getAllKeys: () => [...values.keys()],
      clearAll: () => values.clear(),
    };
  },
  deleteMMKV: (id: string) => mockPhone.stores.delete(id),
}));

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  refresh: async () => mockNetworkState(),
  addEventListener(listener: Listener) {
    listener(mockNetworkState());
    return mockListen(mockPhone.listeners.network, listener).remove;
  },
}));

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  getEnrolledLevelAsync: async () => (mockPhone.hasLock ? 1 : 0),
  authenticateAsync: async () => ({ success: mockPhone.hasLock && mockPhone.unlockSucceeds }),
}));

jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: async () => void (mockPhone.blursInSwitcher = true),
  disableAppSwitcherProtectionAsync: async () => void (mockPhone.blursInSwitcher = false),
  preventScreenCaptureAsync: async () => void (mockPhone.blocksCapture = true),
  allowScreenCaptureAsync: async () => void (mockPhone.blocksCapture = false),
}));

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: () => undefined,
  setNotificationChannelAsync: async () => null,
  getPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
  requestPermissionsAsync: async () => ({ granted: mockPhone.allowsNotifications }),
  scheduleNotificationAsync: async (request: never) => String(mockPhone.scheduled.push(request)),
  cancelAllScheduledNotificationsAsync: async () => void (mockPhone.scheduled = []),
  dismissAllNotificationsAsync: async () => undefined,
  getLastNotificationResponse: () => mockPhone.lastNotificationTap,
  clearLastNotificationResponse: () => void (mockPhone.lastNotificationTap = null),
  addNotificationResponseReceivedListener: (listener: Listener) =>
    mockListen(mockPhone.listeners.tap, listener),
}));
