import { AppError } from '../../../core/errors/appError.js';
import { buildInvoice } from '../sampleInvoice.js';

/** The reader returns `response`, or fails while `isFailing` is true. */
export function createFakeInvoiceAdapters() {
  const invoiceReader = {
    response: buildInvoice(),
    isFailing: false,
    requestCount: 0,
    async extractInvoice() {
      invoiceReader.requestCount += 1;
      if (invoiceReader.isFailing) {
        throw new AppError('serviceUnavailable', 'the fake invoice reader is failing');
      }
      return invoiceReader.response;
    },
  };
  return { invoiceReader };
}
