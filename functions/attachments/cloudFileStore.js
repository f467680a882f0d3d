import { getUserKeyPrefix } from './storageKeys.js';

/** The FileStore on a Cloud Storage bucket. `readFile` resolves to null for a missing key. */
export function createCloudFileStore(getBucket) {
  return {
    async writeFile(key, bytes, contentType) {
      await getBucket().file(key).save(bytes, { contentType, resumable: false });
    },
    async readFile(key) {
      try {
        const [bytes] = await getBucket().file(key).download();
        return bytes;
      } catch (error) {
        if (error.code === 404) {
          return null;
        }
        throw error;
      }
    },
    async deleteFile(key) {
      await getBucket().file(key).delete({ ignoreNotFound: true });
    },
    async deleteUserFiles(userId) {
      await getBucket().deleteFiles({ prefix: getUserKeyPrefix(userId) });
    },
  };
}
