import { fileTypeFromBuffer } from 'file-type';
import { getRecordPath } from '../../core/account/documentPaths.js';
import {
  ATTACHMENT_KINDS,
  JPEG_MIME_TYPE,
  requireAllowedMimeType,
  requireAllowedSize,
} from '../../core/attachments/attachment.js';
import { AppError } from '../../core/errors/appError.js';
import { MAX_TEXT_LENGTH, validateOptionalText } from '../../core/items/fieldValidators.js';
import { consumeDailyQuota, requireArgument } from '../callables/guards.js';
import { getStorageKey } from './storageKeys.js';
import { readAttachment, requireAttachment } from './storedAttachments.js';

const DAILY_UPLOAD_LIMIT = 500;

/** Stores one variant and resolves to the attachment record. Repeating an upload changes nothing. */
export async function uploadFile(context, upload) {
  const { variant, mimeType, bytes } = upload;
  requireAllowedSize(bytes.length, variant);
  requireAllowedMimeType(mimeType);
  const detectedMimeType = (await fileTypeFromBuffer(bytes))?.mime;
  if (detectedMimeType !== mimeType) {
    throw new AppError(
      'attachmentContentMismatch',
      `Content-Type is ${mimeType}, but the content is ${detectedMimeType ?? 'of no known type'}`,
    );
  }
  return variant === 'original' ? createAttachment(context, upload) : addThumbnail(context, upload);
}

async function createAttachment(context, upload) {
  const { userId, attachmentId, kind, name, mimeType, bytes } = upload;
  requireArgument(ATTACHMENT_KINDS.includes(kind), `kind must be one of ${ATTACHMENT_KINDS}`);
  requireArgument(!validateOptionalText(name), `name exceeds ${MAX_TEXT_LENGTH} characters`);
  const existingAttachment = await readAttachment(context, upload);
  if (existingAttachment) {
    return existingAttachment;
  }
  await consumeDailyQuota(context, {
    userId,
    quotaName: 'attachmentUploads',
    dailyLimit: DAILY_UPLOAD_LIMIT,
  });
  return saveFileAndRecord(context, upload, {
    id: attachmentId,
    userId,
    kind,
    name,
    mime: mimeType,
    sizeBytes: bytes.length,
    storageKey: getStorageKey(upload),
    hasThumbnail: false,
    createdAt: context.clock.now(),
  });
}

async function addThumbnail(context, upload) {
  requireArgument(upload.mimeType === JPEG_MIME_TYPE, `a thumbnail must be ${JPEG_MIME_TYPE}`);
  const attachment = await requireAttachment(context, upload);
  return attachment.hasThumbnail
    ? attachment
    : saveFileAndRecord(context, upload, { ...attachment, hasThumbnail: true });
}

async function saveFileAndRecord({ firestore, fileStore }, upload, attachment) {
  await fileStore.writeFile(getStorageKey(upload), upload.bytes, upload.mimeType);
  await firestore.doc(getRecordPath(upload.userId, 'attachments', attachment.id)).set(attachment);
  return attachment;
}
