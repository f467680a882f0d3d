import { printToFileAsync } from 'expo-print';
import { readAndDeleteFile } from '../temporaryFile.js';

const A4_SIZE_POINTS = { width: 595, height: 842 };

export const printer = {
  /** Resolves to the bytes of an A4 PDF. */
  async renderPdf(html) {
    // Without `textZoom`, Android applies the system font scale and the pages overflow.
    const { uri } = await printToFileAsync({ html, ...A4_SIZE_POINTS, textZoom: 100 });
    return readAndDeleteFile(uri);
  },
};
