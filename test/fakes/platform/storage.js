import { utf8fromString, utf8toString } from '@exodus/bytes/utf8.js';

const IV_LENGTH = 12;

// `entries` is a Map, or an object with the same methods that also persists its content.

export function createFakeKeyValueStorage(entries = new Map()) {
  return {
    entries,
    getItem: async (key) => entries.get(key) ?? null,
    getAllKeys: async () => [...entries.keys()],
    async setItem(key, value) {
      await entries.set(key, value);
    },
    async removeItem(key) {
      await entries.delete(key);
    },
  };
}

export function createFakeFileSystem(entries = new Map()) {
  async function writeBytes(uri, bytes) {
    await entries.set(uri, bytes);
  }

  async function deleteFile(uri) {
    await entries.delete(uri);
  }

  return {
    entries,
    getPrivateUri: (relativePath) => `file:///private/${relativePath}`,
    getTemporaryUri: (relativePath) => `file:///temporary/${relativePath}`,
    readBytes: async (uri) => entries.get(uri) ?? null,
    readText: async (uri) => (entries.has(uri) ? utf8toString(entries.get(uri)) : null),
    writeBytes,
    writeText: (uri, text) => writeBytes(uri, utf8fromString(text)),
    appendBytes: (uri, bytes) => writeBytes(uri, concatenateBytes(entries.get(uri), bytes)),
    deleteFile,
    async deleteDirectory(directoryUri) {
      const uris = [...entries.keys()].filter((uri) => uri.startsWith(`${directoryUri}/`));
      await Promise.all(uris.map(deleteFile));
    },
  };
}

/** AES-256-GCM through Web Crypto, with an all-zero key. */
export function createFakeCipher() {
  const keyPromise = crypto.subtle.importKey('raw', new Uint8Array(32), 'AES-GCM', false, [
    'encrypt',
    'decrypt',
  ]);
  return {
    async encrypt(bytes) {
      const iv = crypto.getRandomValues(new Uint8Array(IV_LENGTH));
      const ciphertext = await crypto.subtle.encrypt(
        { name: 'AES-GCM', iv },
        await keyPromise,
        bytes,
      );
      return concatenateBytes(iv, new Uint8Array(ciphertext));
    },
    async decrypt(bytes) {
      const algorithm = { name: 'AES-GCM', iv: bytes.subarray(0, IV_LENGTH) };
      return new Uint8Array(
        await crypto.subtle.decrypt(algorithm, await keyPromise, bytes.subarray(IV_LENGTH)),
      );
    },
  };
}

function concatenateBytes(firstBytes, secondBytes) {
  const bytes = new Uint8Array(firstBytes.length + secondBytes.length);
  bytes.set(firstBytes);
  bytes.set(secondBytes, firstBytes.length);
  return bytes;
}
