import { fromBase64 } from '@exodus/bytes/base64.js';
import { utf8fromString } from '@exodus/bytes/utf8.js';
import { NOW_MS, USER } from './builders.js';

// Each has just enough content for its type to be recognized.
export const PDF_FILE = {
  name: 'fattura.pdf',
  mimeType: 'application/pdf',
  bytes: utf8fromString('%PDF-1.7\nBanco Aureo invoice\n%%EOF'),
};
export const JPEG_FILE = {
  name: 'coin.jpg',
  mimeType: 'image/jpeg',
  bytes: fromBase64('/9j/4AAQSkZJRgABAQAAAQABAAD/2Q=='),
};
export const PNG_FILE = {
  name: 'coin.png',
  mimeType: 'image/png',
  bytes: fromBase64(
    'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAAAAAA6fptVAAAACklEQVR4nGNgAAAAAgABSK+kcQAAAABJRU5ErkJggg==',
  ),
};
export const HEIC_FILE = {
  name: 'coin.heic',
  mimeType: 'image/heic',
  bytes: utf8fromString('\0\0\0\x18ftypheic\0\0\0\0mif1heic'),
};

/** The record of an uploaded PDF invoice. */
export function buildAttachment(overrides = {}) {
  return {
    id: 'invoice-1',
    userId: USER.userId,
    kind: 'invoice',
    name: null,
    mime: 'application/pdf',
    sizeBytes: 184_000,
    hasThumbnail: false,
    createdAt: NOW_MS,
    ...overrides,
  };
}

export function buildPhotoAttachment(overrides = {}) {
  return buildAttachment({
    id: 'photo-1',
    kind: 'photo',
    mime: 'image/jpeg',
    hasThumbnail: true,
    ...overrides,
  });
}
