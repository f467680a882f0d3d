import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export const filePicker = {
  /** Returns `{ uri, name, mimeType, sizeBytes }` of a temporary copy, or null on cancellation. */
  async pickFile({ mimeTypes }) {
    const { canceled, assets } = await getDocumentAsync({
      type: mimeTypes,
      copyToCacheDirectory: true,
    });
    if (canceled) {
      return null;
    }
    const [{ uri, name, mimeType }] = assets;
    return { uri, name, mimeType, sizeBytes: new File(uri).size };
  },
};

export const sharing = {
  shareFile: ({ uri, mimeType }) => shareAsync(uri, { mimeType }),
};
