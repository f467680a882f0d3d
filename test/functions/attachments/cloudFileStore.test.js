// The real Cloud Storage SDK, against a loopback server that responds in the form of its JSON API.
import { CRC32C, Storage } from '@google-cloud/storage';
import { createCloudFileStore } from '../../../functions/attachments/cloudFileStore.js';
import { startLoopbackServer } from '../../support/loopbackServer.js';

const KEY = 'users/user-1/attachments/invoice-1.original';
const BYTES = Buffer.from('%PDF-1.7');

let server;

async function connectFileStore(getResponse) {
  server = await startLoopbackServer(getResponse);
  // With both options set, the SDK looks up neither credentials nor a project.
  const storage = new Storage({ projectId: 'demo-storage', apiEndpoint: server.url });
  return createCloudFileStore(() => storage.bucket('files'));
}

function respondWithError(code) {
  return () => ({ status: code, body: { error: { code } } });
}

afterEach(() => server.stop());

test('writes an object under its key, with no public access', async () => {
  const fileStore = await connectFileStore(() => {
    const checksum = new CRC32C();
    checksum.update(BYTES);
    return { body: { crc32c: checksum.toString() } };
  });

  await fileStore.writeFile(KEY, BYTES, 'application/pdf');

  expect(server.requests.map(({ path }) => decodeURIComponent(path))).toEqual([
    `/upload/storage/v1/b/files/o?uploadType=multipart&name=${KEY}`,
  ]);
});

test('reads an object', async () => {
  const fileStore = await connectFileStore(() => ({ body: BYTES }));

  expect(await fileStore.readFile(KEY)).toEqual(BYTES);
});

test('a missing object reads as null', async () => {
  const fileStore = await connectFileStore(respondWithError(404));

  expect(await fileStore.readFile(KEY)).toBeNull();
});

test('a denied read is an error, not a missing file', async () => {
  const fileStore = await connectFileStore(respondWithError(403));

  await expect(fileStore.readFile(KEY)).rejects.toMatchObject({ code: 403 });
});

test('deleting a missing object succeeds', async () => {
  const fileStore = await connectFileStore(respondWithError(404));

  await expect(fileStore.deleteFile(KEY)).resolves.toBeUndefined();
});

test("deleteUserFiles spares a user whose id starts with the deleted user's id", async () => {
  const objects = [{ name: KEY }, { name: KEY.replace('user-1', 'user-10') }];
  const fileStore = await connectFileStore(({ path }) => {
    const prefix = new URL(path, server.url).searchParams.get('prefix');
    return { body: { items: objects.filter(({ name }) => name.startsWith(prefix)) } };
  });

  await fileStore.deleteUserFiles('user-1');

  const deletions = server.requests.filter(({ method }) => method === 'DELETE');
  expect(deletions).toMatchObject([{ path: expect.stringContaining(encodeURIComponent(KEY)) }]);
});
