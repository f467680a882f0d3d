import { AppError } from '../errors/appError.js';

export const BYTES_PER_MEGABYTE = 2 ** 20;

export function requireFileSizeWithin(sizeBytes, maxSizeBytes) {
  if (sizeBytes > maxSizeBytes) {
    throw new AppError('fileTooLarge', `sizeBytes ${sizeBytes} exceeds ${maxSizeBytes}`, {
      maxMegabytes: maxSizeBytes / BYTES_PER_MEGABYTE,
    });
  }
}
