import { BYTES_PER_MEGABYTE } from '../../units/fileSize.js';

export const MAX_FILE_SIZE_BYTES = 50 * BYTES_PER_MEGABYTE;
export const MAX_UNPACKED_SIZE_BYTES = 250 * BYTES_PER_MEGABYTE;
