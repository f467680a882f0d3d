import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { AppError } from '../../core/errors/appError.js';

const PICKER_OPTIONS = { mediaTypes: ['images'] };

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
    let image = await ImageManipulator.manipulate(uri).renderAsync();
    if (Math.max(image.width, image.height) > maxDimension) {
      const size = image.width > image.height ? { width: maxDimension } : { height: maxDimension };
      image = await ImageManipulator.manipulate(image).resize(size).renderAsync();
    }
    const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
    const file = new File(result.uri);
    try {
      return await file.bytes();
    } finally {
      file.delete();
    }
  },
};
