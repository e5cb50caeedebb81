// Stand-ins for native code, each as small as the app's use of it. Expo supplies the file system's own.
import { Platform } from 'react-native';

import { type Listener, phone as mockPhone } from './phone';

/** Android adds its own verdict on the network, which netinfo passes on as it is. */
export const networkState = () => ({
  type: mockPhone.online ? 'wifi' : 'none',
  isConnected: mockPhone.online,
  ...(Platform.OS === 'android' && { isInternetReachable: mockPhone.online && mockPhone.passesGoogleCheck }),
});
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
        ios: { bundleIdentifier: 'app.edloan.borrower' },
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
  getItem(name: string) {
    const value = mockPhone.keychain.get(name) ?? null;
    if (value !== null && mockPhone.keystoreFailsOn(name)) throw new Error('Could not decrypt the value');
    return value;
  },
  setItem(name: string, value: string) {
    if (mockPhone.keystoreFailsOn(name)) throw new Error('Could not encrypt the value');
    mockPhone.keychain.set(name, value);
  },
  deleteItemAsync: async (name: string) => void mockPhone.keychain.delete(name),
}));

jest.mock('react-native-mmkv', () => ({
  createMMKV({ id, ...settings }: { id: string; encryptionKey?: string }) {
    const store = mockPhone.stores.get(id) ?? { ...settings, values: new Map() };
    if (store.encryptionKey !== settings.encryptionKey) throw new Error(`Wrong key for ${id}`);
    mockPhone.stores.set(id, store);
    const { values } = store;
    // The library never takes this listener off, and deleting the file frees the object that it calls.
    mockListen(mockPhone.listeners.appState, (state) => {
      if (state === 'active' && mockPhone.stores.get(id) !== store) throw new Error(`Crash: ${id} was freed`);
    });
    return {
      getString: (key: string) => values.get(key),
      set(key: string, text: string) {
        if ([...values.values(), text].join('').length > mockPhone.room) throw new Error('No space left');
        values.set(key, text);
      },
      remove: (key: string) => values.delete(key),
      getAllKeys: () => [...values.keys()],
      clearAll: () => values.clear(),
      encrypt: (encryptionKey: string, encryptionType = 'AES-128') =>
        Object.assign(store, { encryptionKey, encryptionType }),
    };
  },
  deleteMMKV: (id: string) => mockPhone.stores.delete(id),
}));

// Only netinfo's native half: its JavaScript runs as it is.
jest.mock('@react-native-community/netinfo/lib/commonjs/internal/nativeInterface', () => ({
  configure: () => undefined,
  getCurrentState: async () => mockNetworkState(),
  eventEmitter: {
    addListener: (_name: string, listener: Listener) => mockListen(mockPhone.listeners.network, listener),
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
