import { getAccountPath, getRecordPath } from '../../core/account/documentPaths.js';
import { getUtcDate } from '../../core/dates/calendarDate.js';
import { startSampleChatServer } from '../../dev/servers/sampleChatServer.js';
import { createInvoiceAdapters } from '../../functions/invoices/adapters.js';
import { parseInvoice } from '../../functions/invoices/invoiceSchema.js';
import { DAILY_SCAN_LIMIT, MAX_IMAGE_BASE64_LENGTH } from '../../functions/invoices/readInvoice.js';
import { INVOICE_PHOTO, buildInvoice, buildInvoiceLine } from '../fakes/sampleInvoice.js';
import { connectToServer } from '../support/emulatorDevice.js';
import { setUpTestServer } from '../support/serverHooks.js';

describe('the readInvoice function', () => {
  const server = setUpTestServer();

  async function readInvoice(user, imageBase64 = INVOICE_PHOTO.base64) {
    const { backend } = await connectToServer(server, user);
    return backend.callFunction('readInvoice', { imageBase64 });
  }

  const seedTrialUser = () => server.seedUser({ plan: 'trial' });

  test('returns the invoice to a user on a trial', async () => {
    expect(await readInvoice(await seedTrialUser())).toEqual(buildInvoice());
  });

  test.each(['free', 'expired'])('rejects the %s plan before it calls the model', async (plan) => {
    await expect(readInvoice(await server.seedUser({ plan }))).rejects.toMatchObject({
      code: 'premiumRequired',
    });

    expect(server.context.invoiceReader.requestCount).toBe(0);
  });

  test('rejects the scan after the last one of the daily quota', async () => {
    const user = await seedTrialUser();
    const quota = { date: getUtcDate(server.context.clock.now()), useCount: DAILY_SCAN_LIMIT - 1 };
    await server.context.firestore
      .doc(getRecordPath(user.userId, 'quotas', 'invoiceScan'))
      .set(quota);
    await readInvoice(user);

    await expect(readInvoice(user)).rejects.toMatchObject({ code: 'quotaExceeded' });
  });

  test('stores nothing but the quota count', async () => {
    const user = await seedTrialUser();

    await readInvoice(user);

    const collections = await server.context.firestore
      .doc(getAccountPath(user.userId))
      .listCollections();
    expect(collections.map(({ id }) => id).sort()).toEqual(['itemCounter', 'quotas', 'settings']);
  });

  test.each([
    ['a PNG', 'iVBORw0KGgo='],
    ['text that is not base64', '/9j/ "'],
    ['an oversized image', '/9j/'.padEnd(MAX_IMAGE_BASE64_LENGTH + 4, 'A')],
  ])('rejects %s', async (_, imageBase64) => {
    await expect(readInvoice(await seedTrialUser(), imageBase64)).rejects.toMatchObject({
      code: 'invalidArgument',
    });
  });

  test("rejects a model's response that is not an invoice", async () => {
    server.context.invoiceReader.response = { lines: 'none' };

    await expect(readInvoice(await seedTrialUser())).rejects.toMatchObject({
      code: 'invoiceUnreadable',
    });
  });
});

describe('the readInvoice function without settings', () => {
  const server = setUpTestServer(() => createInvoiceAdapters({}));

  test('says that scanning is unavailable', async () => {
    const { backend } = await connectToServer(server, await server.seedUser({ plan: 'trial' }));

    await expect(
      backend.callFunction('readInvoice', { imageBase64: INVOICE_PHOTO.base64 }),
    ).rejects.toMatchObject({ code: 'invoiceScanUnavailable' });
  });
});

describe('parseInvoice', () => {
  test.each([
    ['null', null],
    ['no lines', buildInvoice({ lines: [] })],
    ['too many lines', buildInvoice({ lines: Array(51).fill(buildInvoiceLine()) })],
    ['an amount as text', buildInvoice({ lines: [buildInvoiceLine({ unitPrice: '1.234' })] })],
    ['negative fees', buildInvoice({ fees: -1 })],
    ['an overlong seller', buildInvoice({ seller: 'x'.repeat(201) })],
  ])('rejects a response with %s', (_, response) => {
    expect(() => parseInvoice(response)).toThrow(
      "the model's response is not an invoice with lines",
    );
  });

  test('drops unknown keys', () => {
    const response = buildInvoice({
      buyer: 'Giulia',
      lines: [buildInvoiceLine({ typeId: 'bar_1kg' })],
    });

    expect(parseInvoice(response)).toEqual(buildInvoice({ lines: [buildInvoiceLine()] }));
  });

  test('clears a date that does not exist', () => {
    expect(parseInvoice(buildInvoice({ date: '2026-02-31' })).date).toBeNull();
  });
});

describe('the invoice reader against the sample chat server', () => {
  let chatServer;
  let response;

  beforeAll(async () => {
    chatServer = await startSampleChatServer(0);
    const { invoiceReader } = createInvoiceAdapters({
      CHAT_BASE_URL: `${chatServer.url}/v1`,
      INVOICE_MODEL: 'sample',
    });
    response = await invoiceReader.extractInvoice(INVOICE_PHOTO.base64);
  });

  afterAll(() => chatServer.stop());

  test('sends the image as a JPEG data URL', () => {
    expect(JSON.parse(chatServer.requests[0].body).messages[1].content).toContainEqual({
      type: 'image_url',
      image_url: { url: `data:image/jpeg;base64,${INVOICE_PHOTO.base64}` },
    });
  });

  test('gets an invoice that is labelled as a sample', () => {
    expect(parseInvoice(response).seller).toContain('SAMPLE');
  });
});
