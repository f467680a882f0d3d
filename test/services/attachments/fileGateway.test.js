import { createFileGateway } from '../../../src/services/firebase/fileGateway.js';
import { PDF_FILE } from '../../support/attachments.js';

const TARGET = { attachmentId: 'invoice-1', variant: 'original' };

const gateway = createFileGateway({
  auth: { getIdToken: async () => 'token' },
  getFunctionUrl: (name) => `https://functions.invalid/${name}`,
});

afterEach(() => jest.restoreAllMocks());

test('rejects a download that is shorter than its Content-Length', async () => {
  const headers = { 'Content-Length': PDF_FILE.bytes.length };
  const truncatedResponse = new Response(PDF_FILE.bytes.slice(0, 8), { headers });
  jest.spyOn(globalThis, 'fetch').mockResolvedValue(truncatedResponse);

  await expect(gateway.downloadFile(TARGET)).rejects.toMatchObject({ code: 'networkUnavailable' });
});

test("aborts the request when the caller's signal is aborted", async () => {
  const controller = new AbortController();
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, { signal }) => {
    controller.abort();
    signal.throwIfAborted();
    return new Response(PDF_FILE.bytes);
  });

  await expect(gateway.downloadFile(TARGET, { signal: controller.signal })).rejects.toThrow(
    'aborted',
  );
});
