import { getAccountPath, getCollectionPath } from '../../../core/account/documentPaths.js';
import { getStorageKey } from '../../../functions/attachments/storageKeys.js';
import { HEIC_FILE, JPEG_FILE, PDF_FILE, PNG_FILE } from '../../support/attachments.js';
import { connectToServer } from '../../support/emulatorDevice.js';
import { setUpTestServer } from '../../support/serverHooks.js';

const ORIGINAL = { attachmentId: 'invoice-1', variant: 'original' };
const THUMBNAIL = { ...ORIGINAL, variant: 'thumbnail' };
const MAX_SIZE_BYTES = 15 * 2 ** 20;

const server = setUpTestServer();
let user;
let backend;

beforeEach(async () => {
  user = await server.seedUser();
  ({ backend } = await connectToServer(server, user));
});

function uploadFile({ mimeType, ...file }, target = ORIGINAL) {
  return backend.files.uploadFile(target, { kind: 'invoice', mime: mimeType, ...file });
}

function sendRequest(method, idToken) {
  return fetch(`${backend.getFunctionUrl('transferAttachment')}?${new URLSearchParams(ORIGINAL)}`, {
    method,
    headers: idToken ? { authorization: `Bearer ${idToken}` } : {},
  });
}

async function getOtherUserToken() {
  return (await connectToServer(server, await server.seedUser())).backend.auth.getIdToken();
}

function readStoredFile(target) {
  return server.context.fileStore.readFile(getStorageKey({ userId: user.userId, ...target }));
}

function buildPdf(sizeBytes) {
  return { ...PDF_FILE, bytes: Buffer.concat([PDF_FILE.bytes], sizeBytes) };
}

test.each([PDF_FILE, JPEG_FILE, PNG_FILE, HEIC_FILE])(
  'the owner gets $mimeType back unchanged',
  async (file) => {
    await uploadFile(file);

    expect([...(await backend.files.downloadFile(ORIGINAL))]).toEqual([...file.bytes]);
  },
);

test('an upload writes the attachment record, with its name as text', async () => {
  await uploadFile({ ...PDF_FILE, name: '../Città & <b>\r\n.pdf' });

  expect(await server.readCollection(getCollectionPath(user.userId, 'attachments'))).toMatchObject([
    {
      id: 'invoice-1',
      kind: 'invoice',
      name: '../Città & <b>\r\n.pdf',
      mime: 'application/pdf',
      sizeBytes: PDF_FILE.bytes.length,
      storageKey: `users/${user.userId}/attachments/invoice-1.original`,
    },
  ]);
});

test('repeating an upload keeps the first file', async () => {
  const attachment = await uploadFile(PDF_FILE);

  expect(await uploadFile(JPEG_FILE)).toEqual(attachment);
});

test('a file of exactly 15 MB goes up and comes back', async () => {
  await uploadFile(buildPdf(MAX_SIZE_BYTES));

  expect((await backend.files.downloadFile(ORIGINAL)).length).toBe(MAX_SIZE_BYTES);
});

test.each([
  ['a file over 15 MB', buildPdf(MAX_SIZE_BYTES + 1), 'fileTooLarge'],
  [
    'HTML declared as PDF',
    { ...PDF_FILE, bytes: Buffer.from('<html>') },
    'attachmentContentMismatch',
  ],
  ['PNG declared as JPEG', { ...JPEG_FILE, bytes: PNG_FILE.bytes }, 'attachmentContentMismatch'],
  ['an empty file', buildPdf(0), 'attachmentContentMismatch'],
  ['a GIF', { mimeType: 'image/gif', bytes: Buffer.from('GIF89a') }, 'attachmentTypeUnsupported'],
  ['an unknown kind', { ...PDF_FILE, kind: 'contract' }, 'invalidArgument'],
])('rejects %s with the cause and stores nothing', async (description, file, code) => {
  await expect(uploadFile(file)).rejects.toMatchObject({ code });

  expect(await readStoredFile(ORIGINAL)).toBeNull();
});

test.each([{ attachmentId: '../x' }, { variant: '../x' }])(
  'rejects the target %j',
  async (target) => {
    await expect(uploadFile(PDF_FILE, { ...ORIGINAL, ...target })).rejects.toMatchObject({
      code: 'invalidArgument',
    });
  },
);

test('a thumbnail needs its original', async () => {
  await expect(uploadFile(JPEG_FILE, THUMBNAIL)).rejects.toMatchObject({ code: 'notFound' });
});

test("another user's file is the same 404 as a missing one", async () => {
  const otherUserToken = await getOtherUserToken();
  const missingFileBody = await (await sendRequest('GET', otherUserToken)).text();
  await uploadFile(PDF_FILE);

  const response = await sendRequest('GET', otherUserToken);

  expect([response.status, await response.text()]).toEqual([404, missingFileBody]);
});

test("another user's deletion leaves the file", async () => {
  await uploadFile(PDF_FILE);

  await sendRequest('DELETE', await getOtherUserToken());

  expect(await readStoredFile(ORIGINAL)).not.toBeNull();
});

test.each([
  ['no token', { idToken: null }, 'signedOut'],
  ['a malformed token', { idToken: 'malformed' }, 'signedOut'],
  ['a password-only session', { account: { twoFactorEnabled: true } }, 'secondFactorRequired'],
  [
    'a revoked session',
    { account: { sessionsValidAfter: Number.MAX_SAFE_INTEGER } },
    'sessionRevoked',
  ],
  ['an account that is being deleted', { account: { deletionRequestedAt: 1 } }, 'accountDeleted'],
  ['a purged account', { isPurged: true }, 'accountDeleted'],
])('every method rejects %s', async (description, session, code) => {
  const { idToken = await backend.auth.getIdToken(), account = {}, isPurged } = session;
  const accountReference = server.context.firestore.doc(getAccountPath(user.userId));
  await uploadFile(PDF_FILE);
  await (isPurged ? accountReference.delete() : accountReference.set(account, { merge: true }));

  for (const method of ['GET', 'PUT', 'DELETE']) {
    const response = await sendRequest(method, idToken);

    expect([response.status, (await response.json()).error.details.code]).toEqual([401, code]);
  }
});

test('no cache may keep a download', async () => {
  await uploadFile(PDF_FILE);

  const response = await sendRequest('GET', await backend.auth.getIdToken());

  expect(response.headers.get('cache-control')).toBe('no-store');
});

test('answers the CORS preflight of an upload without a token', async () => {
  const response = await fetch(backend.getFunctionUrl('transferAttachment'), {
    method: 'OPTIONS',
    headers: {
      origin: 'https://preview.example',
      'access-control-request-method': 'PUT',
      'access-control-request-headers': 'authorization,x-attachment-fields',
    },
  });

  expect(Object.fromEntries(response.headers)).toMatchObject({
    'access-control-allow-methods': expect.stringContaining('PUT'),
    'access-control-allow-headers': 'authorization,x-attachment-fields',
  });
});

describe('with a thumbnail', () => {
  beforeEach(async () => {
    await uploadFile(JPEG_FILE);
    await uploadFile(JPEG_FILE, THUMBNAIL);
  });

  test('deleting the attachment removes its files and its record', async () => {
    await backend.files.deleteAttachment('invoice-1');

    expect(await Promise.all([ORIGINAL, THUMBNAIL].map(readStoredFile))).toEqual([null, null]);
    expect(await server.readCollection(getCollectionPath(user.userId, 'attachments'))).toEqual([]);
  });

  test('deleting the account removes the files', async () => {
    await backend.callFunction('deleteAccount', { passwordToken: await backend.auth.getIdToken() });

    expect(await Promise.all([ORIGINAL, THUMBNAIL].map(readStoredFile))).toEqual([null, null]);
  });
});
