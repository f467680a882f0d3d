import {
  ATTACHMENT_MIME_TYPES,
  MAX_SIZE_BYTES_BY_VARIANT,
  PDF_MIME_TYPE,
} from '../../../core/attachments/attachment.js';
import { pickFileBytes } from '../storage/pickFile.js';
import { saveAttachment, saveImageAttachment } from './saveAttachment.js';

const IMAGE_MIME_TYPES = ATTACHMENT_MIME_TYPES.filter((mimeType) => mimeType !== PDF_MIME_TYPE);

/** `source` is 'camera', 'gallery' or 'files'. Resolves to the attachment id, or null on cancellation. */
export async function pickAttachment(services, { kind, source }) {
  if (source !== 'files') {
    const uri = await services.images.pickImage(source);
    return uri && saveImageAttachment(services, { kind, uri });
  }
  const file = await pickFileBytes(services, {
    mimeTypes: kind === 'photo' ? IMAGE_MIME_TYPES : ATTACHMENT_MIME_TYPES,
    maxSizeBytes: MAX_SIZE_BYTES_BY_VARIANT.original,
  });
  return file && saveAttachment(services, { kind, ...file });
}
