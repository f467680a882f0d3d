// Attachment files are encrypted on the device, both before their upload and in the cache.
import { getUserDirectory } from '../storage/userDirectory.js';

/** Unlike the cache, this directory outlives a forced sign-out. */
export function getUploadRootDirectory(userId) {
  return `uploads/${userId}`;
}

export function getUploadDirectory(userId, attachmentId) {
  return `${getUploadRootDirectory(userId)}/${attachmentId}`;
}

export function getCacheDirectory(userId, attachmentId) {
  return `${getUserDirectory(userId)}/attachments/${attachmentId}`;
}

export async function writeLocalFile({ fileSystem, cipher }, directory, variant, bytes) {
  const uri = fileSystem.getPrivateUri(`${directory}/${variant}`);
  await fileSystem.writeBytes(uri, await cipher.encrypt(bytes));
}

/** Resolves to null if the file is absent. Rejects if it cannot be decrypted. */
export async function readLocalFile({ fileSystem, cipher }, directory, variant) {
  const bytes = await fileSystem.readBytes(fileSystem.getPrivateUri(`${directory}/${variant}`));
  return bytes && cipher.decrypt(bytes);
}

export function deleteLocalFiles({ fileSystem }, directory) {
  return fileSystem.deleteDirectory(fileSystem.getPrivateUri(directory));
}
