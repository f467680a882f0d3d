import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { AppError } from '../../core/errors/appError.js';
import { readAndDeleteFile } from './temporaryFile.js';

const PICKER_OPTIONS = { mediaTypes: ['images'] };

/** A decoded photo takes tens of megabytes of native memory, so the caller must release the result. */
async function renderImage(uri, maxDimension) {
  const context = ImageManipulator.manipulate(uri);
  try {
    const image = await context.renderAsync();
    if (Math.max(image.width, image.height) <= maxDimension) {
      return image;
    }
    const size = image.width > image.height ? { width: maxDimension } : { height: maxDimension };
    image.release();
    return await context.resize(size).renderAsync();
  } finally {
    context.release();
  }
}

export const images = {
  /** `source` is 'camera' or 'gallery'. Returns the URI of a temporary file, or null on cancellation. */
  async pickImage(source) {
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
      throw new AppError('cameraDenied', 'the camera permission is not granted');
    }
    const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    const { canceled, assets } = await launchPicker(PICKER_OPTIONS);
    return canceled ? null : assets[0].uri;
  },

  /** Returns the image as JPEG bytes. It is encoded from decoded pixels, so it has no GPS metadata. */
  async encodeJpeg(uri, { maxDimension, quality }) {
    const image = await renderImage(uri, maxDimension);
    const result = await image
      .saveAsync({ format: SaveFormat.JPEG, compress: quality })
      .finally(() => image.release());
    return readAndDeleteFile(result.uri);
  },
};
