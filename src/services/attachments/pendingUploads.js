// A pending upload is one encrypted key-value entry and a directory of encrypted files.
import { uploadRemoved, uploadStatusChanged } from '../../store/attachmentsSlice.js';
import { readEncryptedValue, writeEncryptedValue } from '../storage/encryptedStorage.js';
import {
  deleteLocalFiles,
  getUploadDirectory,
  getUploadRootDirectory,
  writeLocalFile,
} from './localFiles.js';

function getEntryKey(userId, attachmentId = '') {
  return `upload/${userId}/${attachmentId}`;
}

async function listEntryKeys({ keyValueStorage }, userId) {
  return (await keyValueStorage.getAllKeys()).filter((key) => key.startsWith(getEntryKey(userId)));
}

/** The entry is written first, so files left by an interrupted save can be found and deleted. */
export async function savePendingUpload(services, upload, bytesByVariant) {
  const { userId, id } = upload;
  await writeEncryptedValue(services, getEntryKey(userId, id), upload);
  for (const [variant, bytes] of Object.entries(bytesByVariant)) {
    await writeLocalFile(services, getUploadDirectory(userId, id), variant, bytes);
  }
}

/** From here on the file is kept and uploaded, whatever happens to the item that refers to it. */
export function enqueueDraft(services, draft) {
  const upload = { ...draft, uploadStatus: 'queued' };
  services.store.dispatch(uploadStatusChanged(upload));
  return writeEncryptedValue(services, getEntryKey(upload.userId, upload.id), upload);
}

/** An unreadable entry is reported and skipped, so that it cannot block the others. */
export async function loadPendingUploads(services, userId) {
  const keys = await listEntryKeys(services, userId);
  const uploads = await Promise.all(
    keys.map((key) => readEncryptedValue(services, key).catch(services.reportError)),
  );
  return uploads.filter(Boolean);
}

export async function deletePendingUpload(services, { userId, id }) {
  services.store.dispatch(uploadRemoved(id));
  await services.keyValueStorage.removeItem(getEntryKey(userId, id));
  await deleteLocalFiles(services, getUploadDirectory(userId, id));
}

export async function deletePendingUploads(services, userId) {
  const keys = await listEntryKeys(services, userId);
  await Promise.all(keys.map((key) => services.keyValueStorage.removeItem(key)));
  await deleteLocalFiles(services, getUploadRootDirectory(userId));
}
