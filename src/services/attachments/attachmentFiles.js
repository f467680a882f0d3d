import { getAttachmentField } from '../../../core/attachments/attachment.js';
import { selectAttachmentsById } from '../../store/attachmentsSlice.js';
import { selectUserId } from '../../store/sessionSlice.js';
import { updateItem } from '../portfolio/portfolioActions.js';
import {
  getCacheDirectory,
  getUploadDirectory,
  readLocalFile,
  writeLocalFile,
} from './localFiles.js';
import { deletePendingUpload } from './pendingUploads.js';

/** Resolves to a file's bytes, from the device if it has them and otherwise from the server. */
export async function loadAttachmentFile(services, target, { shouldCache = true, signal } = {}) {
  const { attachmentId, variant } = target;
  const userId = selectUserId(services.store.getState());
  for (const getDirectory of [getUploadDirectory, getCacheDirectory]) {
    const directory = getDirectory(userId, attachmentId);
    const localBytes = await readLocalFile(services, directory, variant).catch(() => null);
    if (localBytes) {
      return localBytes;
    }
  }
  const bytes = await services.backend.files.downloadFile(target, { signal });
  if (shouldCache) {
    cacheAttachmentFile(services, { userId, ...target }, bytes);
  }
  return bytes;
}

/** Never rejects, since the server has the file. It writes nothing once the user has signed out. */
export async function cacheAttachmentFile(services, { userId, attachmentId, variant }, bytes) {
  if (selectUserId(services.store.getState()) === userId) {
    const directory = getCacheDirectory(userId, attachmentId);
    await writeLocalFile(services, directory, variant, bytes).catch(services.reportError);
  }
}

/** Points the item's photo or document at `attachmentId`, or at nothing if that is null. */
export function setItemAttachment(services, item, { kind, attachmentId }) {
  return updateItem(services, item, { [getAttachmentField(kind)]: attachmentId });
}

/** Deletes the file and clears its items' references. An uploaded file needs the network. */
export async function deleteDocument(services, document) {
  if (selectAttachmentsById(services.store.getState())[document.id]) {
    await services.backend.files.deleteAttachment(document.id);
  }
  if (document.uploadStatus) {
    await deletePendingUpload(services, document);
  }
  for (const item of document.items) {
    await setItemAttachment(services, item, { kind: document.kind, attachmentId: null });
  }
}
