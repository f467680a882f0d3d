import {
  JPEG_MIME_TYPE,
  PDF_MIME_TYPE,
  requireAllowedMimeType,
  requireAllowedSize,
} from '../../../core/attachments/attachment.js';
import { AppError } from '../../../core/errors/appError.js';
import { MAX_TEXT_LENGTH } from '../../../core/items/fieldValidators.js';
import { uploadsAdded } from '../../store/attachmentsSlice.js';
import { selectUserId } from '../../store/sessionSlice.js';
import { savePendingUpload } from './pendingUploads.js';

const PDF_SIGNATURE = '%PDF';

// 2400 pixels is about 200 dpi on an A4 page, which keeps an invoice's small print legible.
const ORIGINAL_ENCODING = { maxDimension: 2400, quality: 0.8 };
const THUMBNAIL_ENCODING = { maxDimension: 560, quality: 0.7 };

/**
 * Saves a file as a draft and resolves to its attachment id. The upload starts once an item
 * refers to that id. An image is shrunk and re-encoded, which drops its GPS position.
 */
export async function saveAttachment(services, { kind, name, mimeType, bytes }) {
  requireAllowedMimeType(mimeType);
  if (mimeType !== PDF_MIME_TYPE) {
    const uri = services.fileSystem.getTemporaryUri(`images/${services.createId()}`);
    await services.fileSystem.writeBytes(uri, bytes).catch(throwStorageFailure);
    return saveImageAttachment(services, { kind, name, uri });
  }
  if (String.fromCharCode(...bytes.subarray(0, PDF_SIGNATURE.length)) !== PDF_SIGNATURE) {
    throw new AppError('attachmentContentMismatch', `bytes do not start with ${PDF_SIGNATURE}`);
  }
  return addDraft(services, { kind, name, mime: PDF_MIME_TYPE }, { original: bytes });
}

/** Like saveAttachment, for the temporary image file at `uri`, which it deletes. */
export async function saveImageAttachment(services, { kind, name, uri }) {
  const bytesByVariant = await encodeVariants(services, uri);
  return addDraft(services, { kind, name, mime: JPEG_MIME_TYPE }, bytesByVariant);
}

async function encodeVariants({ images, fileSystem }, uri) {
  try {
    return {
      original: await images.encodeJpeg(uri, ORIGINAL_ENCODING),
      thumbnail: await images.encodeJpeg(uri, THUMBNAIL_ENCODING),
    };
  } catch (error) {
    throw new AppError('attachmentContentMismatch', `decoding the image failed: ${error.message}`);
  } finally {
    await fileSystem.deleteFile(uri);
  }
}

async function addDraft(services, { kind, name, mime }, bytesByVariant) {
  const { store, clock, createId } = services;
  const sizeBytes = bytesByVariant.original.length;
  requireAllowedSize(sizeBytes, 'original');
  const upload = {
    id: createId(),
    userId: selectUserId(store.getState()),
    kind,
    name: name?.slice(0, MAX_TEXT_LENGTH) || null,
    mime,
    sizeBytes,
    hasThumbnail: 'thumbnail' in bytesByVariant,
    createdAt: clock.now(),
    uploadStatus: 'draft',
  };
  await savePendingUpload(services, upload, bytesByVariant).catch(throwStorageFailure);
  store.dispatch(uploadsAdded([upload]));
  return upload.id;
}

function throwStorageFailure(error) {
  throw new AppError('storageFailed', `storing the attachment failed: ${error.message}`);
}
