import { createInvoiceAdapters } from '../../../functions/invoices/adapters.js';
import { SAMPLE_CHAT_BASE_URL } from '../../servers/sampleChatServer.js';

export function createDevInvoiceAdapters() {
  return createInvoiceAdapters({ CHAT_BASE_URL: SAMPLE_CHAT_BASE_URL, INVOICE_MODEL: 'sample' });
}
