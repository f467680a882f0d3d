import { fromBase64 } from '@exodus/bytes/base64.js';
import { AppError } from '../../../core/errors/appError.js';

/** `file` is `{ name, mimeType, bytes }`; a screenshot scenario gives `base64` in place of `bytes`. */
export async function copyPickedFile(fileSystem, file) {
  const { name, mimeType, base64, bytes = fromBase64(base64) } = file;
  const uri = fileSystem.getTemporaryUri(`picker/${name}`);
  await fileSystem.writeBytes(uri, bytes);
  return { uri, name, mimeType, sizeBytes: bytes.length };
}

/** Picks `nextFile`. While that is null, the user cancels. */
export function createFakeFilePicker(fileSystem, { pickedFile = null }) {
  const filePicker = {
    nextFile: pickedFile,
    pickFile: async () => filePicker.nextFile && copyPickedFile(fileSystem, filePicker.nextFile),
  };
  return filePicker;
}

/** Picks `nextImage`. Encoding records its options and returns the file's bytes unchanged. */
export function createFakeImages(fileSystem, { pickedImage = null, isCameraDenied = false }) {
  const images = {
    nextImage: pickedImage,
    encodeRequests: [],
    async pickImage(source) {
      if (source === 'camera' && isCameraDenied) {
        throw new AppError('cameraDenied', 'the camera permission is not granted');
      }
      return images.nextImage && (await copyPickedFile(fileSystem, images.nextImage)).uri;
    },
    encodeJpeg(uri, options) {
      images.encodeRequests.push({ uri, ...options });
      return fileSystem.readBytes(uri);
    },
  };
  return images;
}

/** Records each shared file as `{ fileName, mimeType, bytes }`. */
export function createFakeSharing(fileSystem) {
  const sharedFiles = [];
  return {
    sharedFiles,
    async shareFile({ uri, mimeType }) {
      sharedFiles.push({
        fileName: uri.split('/').at(-1),
        mimeType,
        bytes: await fileSystem.readBytes(uri),
      });
    },
  };
}
