// Each function looks only under `userId`, so another user's id is the same as a missing one.
import { getRecordPath } from '../../core/account/documentPaths.js';
import { FILE_VARIANTS, JPEG_MIME_TYPE } from '../../core/attachments/attachment.js';
import { AppError } from '../../core/errors/appError.js';
import { getStorageKey } from './storageKeys.js';

export async function readAttachment({ firestore }, { userId, attachmentId }) {
  return (await firestore.doc(getRecordPath(userId, 'attachments', attachmentId)).get()).data();
}

export async function requireAttachment(context, target) {
  const attachment = await readAttachment(context, target);
  if (!attachment) {
    throw new AppError('notFound', 'attachmentId matches no attachment of the caller');
  }
  return attachment;
}

export async function downloadFile(context, target) {
  const attachment = await requireAttachment(context, target);
  const bytes = await context.fileStore.readFile(getStorageKey(target));
  if (!bytes) {
    throw new AppError('notFound', `the attachment has no ${target.variant} file`);
  }
  return { bytes, mimeType: target.variant === 'original' ? attachment.mime : JPEG_MIME_TYPE };
}

/** The record goes last, so an interrupted deletion stays visible and can be repeated. */
export async function deleteAttachment({ firestore, fileStore }, { userId, attachmentId }) {
  for (const variant of FILE_VARIANTS) {
    await fileStore.deleteFile(getStorageKey({ userId, attachmentId, variant }));
  }
  await firestore.doc(getRecordPath(userId, 'attachments', attachmentId)).delete();
}
