import { toBase64 } from '@exodus/bytes/base64.js';
import { selectToday } from '../../store/deviceSlice.js';
import { selectDailyRows } from '../../store/priceSelectors.js';

const IMAGE_ENCODING = { maxDimension: 2000, quality: 0.8 };
// Longer than the function's own timeout on the model.
const READ_TIMEOUT_MS = 80_000;

/** Resolves to the JPEG bytes of the temporary image at `uri`, which it deletes. */
export async function encodeInvoiceImage({ images, fileSystem }, uri) {
  try {
    return await images.encodeJpeg(uri, IMAGE_ENCODING);
  } finally {
    await fileSystem.deleteFile(uri);
  }
}

/** Sends the image to the invoice reader. Resolves to `{ invoice, rows, imageBytes }`. */
export async function readInvoiceImage({ backend, store }, imageBytes) {
  const invoice = await backend.callFunction(
    'readInvoice',
    { imageBase64: toBase64(imageBytes) },
    { timeoutMs: READ_TIMEOUT_MS },
  );
  const { buildInvoiceRows } = await import('../../../core/import/invoice/invoiceRows.js');
  const state = store.getState();
  const rows = buildInvoiceRows(invoice, {
    today: selectToday(state),
    dailyRows: selectDailyRows(state),
  });
  return { invoice, rows, imageBytes };
}
