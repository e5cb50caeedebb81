import { getRandomBytes } from 'expo-crypto';
import { createMMKV, deleteMMKV } from 'react-native-mmkv';

import { secrets } from './secrets';

export interface Vault {
  get(key: string): string | undefined;
  set(key: string, text: string): void;
  remove(key: string): void;
  keys(): string[];
  destroy(): void;
}

// MMKV takes its key as text of at most 32 bytes: 24 random bytes in base64.
const newEncryptionKey = () => btoa(String.fromCharCode(...getRandomBytes(24)));

/** One customer's encrypted file, with a key of its own in the keychain. */
export function openVault(customerId: string): Vault {
  const keyName = `vault-key.${customerId}`;
  const id = `customer.${customerId}`;
  let encryptionKey = secrets.get(keyName);
  if (!encryptionKey) {
    // A backup restored to a new phone brings the file, but not the key that reads it.
    deleteMMKV(id);
    encryptionKey = newEncryptionKey();
    secrets.set(keyName, encryptionKey);
  }
  const file = createMMKV({ id, encryptionKey, encryptionType: 'AES-256' });

  return {
    get: (key) => file.getString(key),
    set: (key, text) => file.set(key, text),
    remove: (key) => void file.remove(key),
    keys: () => file.getAllKeys(),
    destroy() {
      file.clearAll();
      // MMKV keeps an open file, with its old key, until the file is deleted.
      deleteMMKV(id);
      secrets.remove(keyName);
    },
  };
}
