import { AppError } from '../errors/appError.js';
import { BYTES_PER_MEGABYTE, requireFileSizeWithin } from '../units/fileSize.js';

export const ATTACHMENT_KINDS = ['invoice', 'photo', 'origin_doc'];
export const PDF_MIME_TYPE = 'application/pdf';
export const JPEG_MIME_TYPE = 'image/jpeg';

export const EXTENSIONS_BY_MIME_TYPE = {
  [JPEG_MIME_TYPE]: 'jpg',
  'image/png': 'png',
  'image/heic': 'heic',
  'image/heif': 'heif',
  [PDF_MIME_TYPE]: 'pdf',
};
export const ATTACHMENT_MIME_TYPES = Object.keys(EXTENSIONS_BY_MIME_TYPE);

/** An attachment has an original file and, if it is an image, a thumbnail. */
export const MAX_SIZE_BYTES_BY_VARIANT = {
  original: 15 * BYTES_PER_MEGABYTE,
  thumbnail: BYTES_PER_MEGABYTE,
};
export const FILE_VARIANTS = Object.keys(MAX_SIZE_BYTES_BY_VARIANT);

/** Carries an upload's form-encoded `kind` and `name`. A query string would reach request logs. */
export const UPLOAD_FIELDS_HEADER = 'x-attachment-fields';

export function isPdf({ mime }) {
  return mime === PDF_MIME_TYPE;
}

export function isDraft({ uploadStatus }) {
  return uploadStatus === 'draft';
}

/** Returns the kind of the document that proves where an item of `origin` came from. */
export function getDocumentKind(origin) {
  return origin === 'purchase' ? 'invoice' : 'origin_doc';
}

/** Returns the item field that refers to an attachment of `kind`. */
export function getAttachmentField(kind) {
  return kind === 'photo' ? 'photoId' : 'documentId';
}

export function requireAllowedSize(sizeBytes, variant) {
  requireFileSizeWithin(sizeBytes, MAX_SIZE_BYTES_BY_VARIANT[variant]);
}

export function requireAllowedMimeType(mimeType) {
  if (!ATTACHMENT_MIME_TYPES.includes(mimeType)) {
    throw new AppError(
      'attachmentTypeUnsupported',
      `mimeType must be one of ${ATTACHMENT_MIME_TYPES.join(', ')}`,
    );
  }
}
