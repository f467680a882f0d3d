import { buildChatCompletion, buildInvoice } from '../../test/fakes/sampleInvoice.js';
import { startLoopbackServer } from '../../test/support/loopbackServer.js';
import { LOOPBACK_HOST } from '../emulators/emulatorSettings.js';

export const SAMPLE_CHAT_PORT = 5055;

export const SAMPLE_CHAT_BASE_URL = `http://${LOOPBACK_HOST}:${SAMPLE_CHAT_PORT}/v1`;

const SAMPLE_INVOICE = buildInvoice({
  seller: 'SAMPLE: your photo was not read',
  invoiceNumber: 'SAMPLE',
});

/** Answers every chat completion with the same invoice, labelled as a sample. */
export function startSampleChatServer(port = SAMPLE_CHAT_PORT) {
  return startLoopbackServer(
    ({ method, path }) =>
      method === 'POST' && path === '/v1/chat/completions'
        ? { body: buildChatCompletion(JSON.stringify(SAMPLE_INVOICE)) }
        : { status: 404 },
    port,
  );
}
