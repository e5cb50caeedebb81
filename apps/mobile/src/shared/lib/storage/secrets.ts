import { deleteItemAsync, getItem, setItem, AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY } from 'expo-secure-store';

// The idle lock must be able to erase the token while the screen is off. No value moves to another phone.
const options = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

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
