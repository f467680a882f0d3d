import { AppError } from '../../core/errors/appError.js';
import { consumeDailyQuota, requireArgument } from '../callables/guards.js';
import { parseInvoice } from './invoiceSchema.js';

export const DAILY_SCAN_LIMIT = 30;
export const MAX_IMAGE_BASE64_LENGTH = 8_000_000;

// "/9j/" is the base64 of a JPEG file's first three bytes.
const JPEG_BASE64_PREFIX = '/9j/';
const NON_BASE64_PATTERN = /[^A-Za-z0-9+/=]/;

/** The image and the result exist only in this request's memory. Only the quota count is stored. */
export async function readInvoice(context, { userId, data: { imageBase64 } }) {
  requireArgument(
    isJpegBase64(imageBase64),
    `imageBase64 must be a base64 JPEG of at most ${MAX_IMAGE_BASE64_LENGTH} characters`,
  );
  if (!context.invoiceReader) {
    throw new AppError('invoiceScanUnavailable', 'CHAT_BASE_URL or INVOICE_MODEL is not set');
  }
  await consumeDailyQuota(context, {
    userId,
    quotaName: 'invoiceScan',
    dailyLimit: DAILY_SCAN_LIMIT,
  });
  return parseInvoice(await context.invoiceReader.extractInvoice(imageBase64));
}

function isJpegBase64(value) {
  return (
    typeof value === 'string' &&
    value.length <= MAX_IMAGE_BASE64_LENGTH &&
    value.startsWith(JPEG_BASE64_PREFIX) &&
    !NON_BASE64_PATTERN.test(value)
  );
}
