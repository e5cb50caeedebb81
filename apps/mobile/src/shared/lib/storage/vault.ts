import { getRandomBytes } from 'expo-crypto';
import { createMMKV, deleteMMKV, type MMKV } from 'react-native-mmkv';

import { secrets } from './secrets';

export interface Vault {
  get(key: string): string | undefined;
  set(key: string, text: string): void;
  remove(key: string): void;
  keys(): string[];
  destroy(): void;
}

const CIPHER = 'AES-256';
// MMKV takes its key as text of at most 32 bytes: 24 random bytes in base64.
const newEncryptionKey = () => btoa(String.fromCharCode(...getRandomBytes(24)));

/**
 * The files that this process has opened. None of them may be deleted: that frees the native object, which
 * the library still calls whenever the app returns to the front. They are emptied and given a new key instead.
 */
export const openedFiles = new Map<string, MMKV>();

function openFile(id: string, encryptionKey: string): MMKV {
  const file = openedFiles.get(id) ?? createMMKV({ id, encryptionKey, encryptionType: CIPHER });
  openedFiles.set(id, file);
  return file;
}

function erase(id: string) {
  const file = openedFiles.get(id);
  if (file) file.clearAll();
  else deleteMMKV(id);
}

/**
 * One customer's encrypted file, with a key of its own in the keychain. Without that key it reads as empty.
 * It is given up only at the first write, since a keystore that fails at launch often works a moment later.
 */
export function openVault(customerId: string): Vault {
  const keyName = `vault-key.${customerId}`;
  const id = `customer.${customerId}`;
  let file: MMKV | undefined;

  function readable(): MMKV | undefined {
    const key = file ? null : secrets.get(keyName);
    if (key) file = openFile(id, key);
    return file;
  }

  function startAfresh(): MMKV {
    const key = newEncryptionKey();
    secrets.set(keyName, key);
    erase(id);
    openedFiles.get(id)?.encrypt(key, CIPHER);
    return (file = openFile(id, key));
  }

  return {
    get: (key) => readable()?.getString(key),
    set: (key, text) => (readable() ?? startAfresh()).set(key, text),
    remove: (key) => void readable()?.remove(key),
    keys: () => readable()?.getAllKeys() ?? [],
    destroy() {
      erase(id);
      secrets.remove(keyName);
      file = undefined;
    },
  };
}
