import { getAccountPath, getRecordPath } from '../../../core/account/documentPaths.js';
import { MINUTE_MS } from '../../../core/dates/calendarDate.js';
import { getStorageKey } from '../../../functions/attachments/storageKeys.js';
import { buildItem } from '../../support/builders.js';
import { buildToken, getRejectionCode, runCallable } from '../../support/callableRunner.js';
import { connectToServer } from '../../support/emulatorDevice.js';
import { setUpTestServer } from '../../support/serverHooks.js';

const server = setUpTestServer();

function getFileKey({ userId }) {
  return getStorageKey({ userId, attachmentId: 'photo', variant: 'original' });
}

async function seedUserWithFile() {
  const user = await server.seedUser({ items: [buildItem()] });
  await server.context.fileStore.writeFile(getFileKey(user), new Uint8Array([1]));
  return user;
}

async function createPasswordToken(user) {
  const { backend } = await connectToServer(server, user);
  return backend.auth.confirmPassword(user.password);
}

function requestDeletion(user, passwordToken) {
  const call = runCallable(server, 'deleteAccount', buildToken(server, user), { passwordToken });
  return getRejectionCode(call);
}

/** Returns the kinds of data that the server still holds for `user`. */
async function listRemainingData(user) {
  const { auth, firestore, fileStore } = server.context;
  const accountReference = firestore.doc(getAccountPath(user.userId));
  const existsByKind = {
    authUser: (await auth.getUsers([{ uid: user.userId }])).users.length > 0,
    account: (await accountReference.get()).exists,
    collections: (await accountReference.listCollections()).length > 0,
    files: (await fileStore.readFile(getFileKey(user))) !== null,
  };
  return Object.keys(existsByKind).filter((kind) => existsByKind[kind]);
}

function runJobAfterOneHour() {
  server.context.clock.advanceBy(60 * MINUTE_MS);
  return server.functions.accountDeletionJob.run({});
}

test('removes the Auth user and every document and file', async () => {
  const user = await seedUserWithFile();

  await requestDeletion(user, await createPasswordToken(user));

  expect(await listRemainingData(user)).toEqual([]);
});

test("keeps another user's data", async () => {
  const [user, otherUser] = await Promise.all([seedUserWithFile(), seedUserWithFile()]);

  await requestDeletion(user, await createPasswordToken(user));

  expect(await listRemainingData(otherUser)).toEqual([
    'authUser',
    'account',
    'collections',
    'files',
  ]);
});

test('releases the store purchases', async () => {
  const user = await server.seedUser();
  await server.context.firestore.doc('purchases/purchase-1').set({ userId: user.userId });

  await requestDeletion(user, await createPasswordToken(user));

  expect(await server.readCollection('purchases')).toEqual([]);
});

describe('the password confirmation', () => {
  test('is required', async () => {
    expect(await requestDeletion(await server.seedUser(), undefined)).toBe('invalidArgument');
  });

  test("must be the caller's own", async () => {
    const [user, otherUser] = await Promise.all([server.seedUser(), server.seedUser()]);

    expect(await requestDeletion(user, await createPasswordToken(otherUser))).toBe('wrongPassword');
  });

  test('expires after five minutes', async () => {
    const user = await server.seedUser();
    const passwordToken = await createPasswordToken(user);

    server.context.clock.advanceBy(6 * MINUTE_MS);

    expect(await requestDeletion(user, passwordToken)).toBe('wrongPassword');
  });

  test('cannot come from a sign-in without the password', async () => {
    const user = await server.seedUser();
    const { backend } = await connectToServer(server);
    await backend.auth.signInWithToken(await server.context.auth.createCustomToken(user.userId));

    expect(await requestDeletion(user, await backend.auth.getIdToken())).toBe('wrongPassword');
  });
});

describe('accountDeletionJob', () => {
  function recordDeletion({ userId }) {
    const { firestore, clock } = server.context;
    return firestore.doc(`accountDeletions/${userId}`).set({ deletionRequestedAt: clock.now() });
  }

  test('finishes an interrupted purge', async () => {
    const user = await seedUserWithFile();
    await recordDeletion(user);

    await runJobAfterOneHour();

    expect(await listRemainingData(user)).toEqual([]);
    expect(await server.readCollection('accountDeletions')).toEqual([]);
  });

  test('removes a document that a running request wrote after the purge', async () => {
    const user = await server.seedUser();
    await requestDeletion(user, await createPasswordToken(user));
    await server.context.firestore.doc(getRecordPath(user.userId, 'items', 'late')).set({});

    await runJobAfterOneHour();

    expect(await listRemainingData(user)).toEqual([]);
  });

  test('keeps a deletion whose purge failed for its next run', async () => {
    await recordDeletion(await seedUserWithFile());
    server.context.fileStore = { deleteUserFiles: () => Promise.reject(new Error('unavailable')) };

    await expect(runJobAfterOneHour()).rejects.toMatchObject({ message: 'unavailable' });

    expect(await server.readCollection('accountDeletions')).toHaveLength(1);
  });
});
