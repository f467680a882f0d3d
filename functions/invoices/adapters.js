import { createChatClient } from '../chat/chatClient.js';
import { createInvoiceReader } from './invoiceReader.js';

const MODEL_TIMEOUT_MS = 60_000;

export function createInvoiceAdapters(settings) {
  const chatClient = createChatClient({
    baseUrl: settings.CHAT_BASE_URL,
    apiKey: settings.CHAT_API_KEY,
    model: settings.INVOICE_MODEL,
    timeoutMs: MODEL_TIMEOUT_MS,
  });
  return { invoiceReader: chatClient && createInvoiceReader(chatClient) };
}
