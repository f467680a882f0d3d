import { requireFileSizeWithin } from '../../../core/units/fileSize.js';

/**
 * Lets the user pick a file. Returns `{ name, mimeType, bytes }`, or null if they cancel.
 * The picker's temporary copy is deleted. A file over `maxSizeBytes` is rejected without reading it.
 */
export async function pickFileBytes({ filePicker, fileSystem }, { mimeTypes, maxSizeBytes }) {
  const file = await filePicker.pickFile({ mimeTypes });
  if (!file) {
    return null;
  }
  try {
    requireFileSizeWithin(file.sizeBytes, maxSizeBytes);
    return {
      name: file.name,
      mimeType: file.mimeType,
      bytes: await fileSystem.readBytes(file.uri),
    };
  } finally {
    await fileSystem.deleteFile(file.uri);
  }
}
