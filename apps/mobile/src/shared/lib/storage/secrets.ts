import { deleteItemAsync, getItem, setItem, AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY } from 'expo-secure-store';

import { i18n } from '../i18n';

// The idle lock must be able to erase the token while the screen is off. No value moves to another phone.
const options = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Small values in the phone's keychain or keystore, which on some Android phones fails now and then. */
export const secrets = {
  /** A value that cannot be read counts as missing, so that the app opens at Sign-in. */
  get(name: string): string | null {
    try {
      return getItem(name, options) || null;
    } catch {
      return null;
    }
  },

  /** It fails with a message that is fit to show. */
  set(name: string, value: string): void {
    try {
      setItem(name, value, options);
    } catch (cause) {
      throw new Error(i18n.t('errors.keystore'), { cause });
    }
  },

  remove(name: string): void {
    try {
      // Deleting is asynchronous only, so the value is blanked first.
      setItem(name, '', options);
    } catch {
      // Deleting needs no encryption, so it works where this did not.
    }
    void deleteItemAsync(name, options);
  },
};
