import { getReactNativePersistence } from 'firebase/auth';
import { readEncryptedValue, writeEncryptedValue } from '../services/storage/encryptedStorage.js';

/** Keeps Firebase Auth's tokens encrypted with the device key. */
export function createAuthPersistence(platform) {
  return getReactNativePersistence({
    // An entry that cannot be decrypted means that the user signs in again.
    getItem: (key) => readEncryptedValue(platform, key).catch(() => null),
    setItem: (key, value) => writeEncryptedValue(platform, key, value),
    removeItem: (key) => platform.keyValueStorage.removeItem(key),
  });
}
