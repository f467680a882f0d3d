import { AESEncryptionKey, AESSealedData, aesDecryptAsync, aesEncryptAsync } from 'expo-crypto';
import { secureStorage } from './secureStorage.js';

const ENCRYPTION_KEY_NAME = 'encryptionKey';

let keyPromise = null;

async function loadOrCreateKey() {
  const storedKey = await secureStorage.getItem(ENCRYPTION_KEY_NAME);
  if (storedKey) {
    return AESEncryptionKey.import(storedKey, 'hex');
  }
  const key = await AESEncryptionKey.generate();
  await secureStorage.setItem(ENCRYPTION_KEY_NAME, await key.encoded('hex'));
  return key;
}

function getKey() {
  keyPromise ??= loadOrCreateKey().catch((error) => {
    keyPromise = null;
    throw error;
  });
  return keyPromise;
}

/** AES-256-GCM over byte arrays, with a per-device key in the keychain. */
export const cipher = {
  async encrypt(bytes) {
    const sealedData = await aesEncryptAsync(bytes, await getKey());
    return sealedData.combined();
  },
  async decrypt(bytes) {
    return aesDecryptAsync(AESSealedData.fromCombined(bytes), await getKey());
  },
};
