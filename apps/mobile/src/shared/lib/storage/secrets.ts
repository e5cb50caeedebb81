import { deleteItemAsync, getItem, setItem, WHEN_UNLOCKED_THIS_DEVICE_ONLY } from 'expo-secure-store';

const options = { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY };

/** Small values in the phone's keychain or keystore. */
export const secrets = {
  get: (name: string): string | null => getItem(name, options) || null,
  set: (name: string, value: string): void => setItem(name, value, options),
  remove(name: string): void {
    // Deleting is asynchronous only, so the value is blanked first.
    setItem(name, '', options);
    void deleteItemAsync(name, options);
  },
};
