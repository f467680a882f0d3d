import { existsSync } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { getUserKeyPrefix } from '../../../functions/attachments/storageKeys.js';

/** The FileStore on a local directory. */
export function createDirectoryFileStore(rootDirectory) {
  const getPath = (key) => path.join(rootDirectory, key);
  return {
    async writeFile(key, bytes) {
      await mkdir(path.dirname(getPath(key)), { recursive: true });
      await writeFile(getPath(key), bytes);
    },
    readFile: async (key) => (existsSync(getPath(key)) ? readFile(getPath(key)) : null),
    deleteFile: (key) => rm(getPath(key), { force: true }),
    deleteUserFiles: (userId) =>
      rm(getPath(getUserKeyPrefix(userId)), { recursive: true, force: true }),
  };
}
