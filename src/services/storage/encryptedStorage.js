import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { utf8fromString, utf8toString } from '@exodus/bytes/utf8.js';

function encryptJson(cipher, value) {
  return cipher.encrypt(utf8fromString(JSON.stringify(value)));
}

async function decryptJson(cipher, bytes) {
  return JSON.parse(utf8toString(await cipher.decrypt(bytes)));
}

/** For small values. Android limits the key-value store to 6 MB, and an entry to 2 MB. */
export async function writeEncryptedValue({ keyValueStorage, cipher }, key, value) {
  await keyValueStorage.setItem(key, toBase64(await encryptJson(cipher, value)));
}

/** Returns null if `key` is absent. Rejects if the entry cannot be decrypted. */
export async function readEncryptedValue({ keyValueStorage, cipher }, key) {
  const encodedValue = await keyValueStorage.getItem(key);
  return encodedValue === null ? null : decryptJson(cipher, fromBase64(encodedValue));
}

/** `relativePath` is below the app's private directory. */
export async function writeEncryptedFile({ fileSystem, cipher }, relativePath, value) {
  await fileSystem.writeBytes(
    fileSystem.getPrivateUri(relativePath),
    await encryptJson(cipher, value),
  );
}

/** Returns null if the file is absent. Rejects if it cannot be decrypted. */
export async function readEncryptedFile({ fileSystem, cipher }, relativePath) {
  const bytes = await fileSystem.readBytes(fileSystem.getPrivateUri(relativePath));
  return bytes && decryptJson(cipher, bytes);
}
