import { getAccountPath, getCollectionPath } from '../../../core/account/documentPaths.js';
import { addItem } from '../../../src/services/portfolio/portfolioActions.js';
import {
  changePassword,
  deleteAccount,
  enableTwoFactor,
  sendTwoFactorChangeCode,
} from '../../../src/services/session/accountSecurity.js';
import {
  confirmSession,
  endSession,
  restoreSession,
} from '../../../src/services/session/session.js';
import {
  sendPasswordReset,
  sendSignInCode,
  signIn,
  signUp,
  verifySignInCode,
} from '../../../src/services/session/signIn.js';
import { loadStoredMutations } from '../../../src/services/sync/mutationStorage.js';
import { startSync } from '../../../src/services/sync/startSync.js';
import { selectPendingMutations } from '../../../src/store/mutationsSlice.js';
import { selectIsPortfolioLoaded } from '../../../src/store/replicaSlice.js';
import { selectSession, selectUserId } from '../../../src/store/sessionSlice.js';
import { createFakeBasePlatform } from '../../fakes/platform/basePlatform.js';
import { buildItemFields } from '../../support/builders.js';
import { connectToServer, createDeviceServices } from '../../support/emulatorDevice.js';
import { setUpTestServer } from '../../support/serverHooks.js';
import { waitForState } from '../../support/waitForState.js';

const NEW_PASSWORD = 'another-password';
let stopSync = null;

afterEach(() => {
  stopSync?.();
  stopSync = null;
});
const server = setUpTestServer();

async function createDevice(user) {
  const services = await createDeviceServices(server, { platform: createFakeBasePlatform(), user });
  await restoreSession(services);
  return services;
}

function seedTwoFactorUser() {
  return server.seedUser({ account: { twoFactorEnabled: true } });
}

function updateAccount({ userId }, fields) {
  return server.context.firestore.doc(getAccountPath(userId)).update(fields);
}

async function completeSecondStep(services) {
  await sendSignInCode(services);
  await verifySignInCode(services, server.context.mailer.getLastCode());
}

async function signInWithCode(user) {
  const services = await createDevice();
  await signIn(services, user);
  await completeSecondStep(services);
  return services;
}

function startSyncAndWait(services, { userId }) {
  stopSync = startSync(services, userId);
  return waitForState(services.store, selectIsPortfolioLoaded);
}

async function syncNewItem(services, { userId }) {
  await addItem(services, buildItemFields());
  await waitForState(services.store, (state) => selectPendingMutations(state).length === 0);
  return server.readCollection(getCollectionPath(userId, 'items'));
}

describe('sign-in', () => {
  test('a wrong password and a missing account give the same error', async () => {
    const { email } = await server.seedUser();
    const services = await createDevice();
    const getErrorCode = (credentials) => signIn(services, credentials).catch(({ code }) => code);

    expect(await getErrorCode({ email, password: 'wrong' })).toBe('invalidCredentials');
    expect(await getErrorCode({ email: `x${email}`, password: 'x' })).toBe('invalidCredentials');
  });

  test('a password reset does not reveal that an account is missing', async () => {
    const email = `${crypto.randomUUID()}@example.com`;

    await expect(sendPasswordReset(await createDevice(), { email })).resolves.toBeUndefined();
  });

  test('signing up with a registered e-mail rejects with emailInUse', async () => {
    const signUpResult = signUp(await createDevice(), await server.seedUser());

    await expect(signUpResult).rejects.toMatchObject({ code: 'emailInUse' });
  });

  test("one device's code does not admit another device's password-only session", async () => {
    const user = await seedTwoFactorUser();
    await signInWithCode(user);
    const otherDevice = await createDevice();

    await signIn(otherDevice, user);

    expect(selectSession(otherDevice.store.getState()).status).toBe('codeRequired');
  });

  test('confirming the password keeps the second factor', async () => {
    const user = await seedTwoFactorUser();

    await deleteAccount(await signInWithCode(user), user.password);

    expect(await server.readDocument(getAccountPath(user.userId))).toBeUndefined();
  });
});

describe("changing this device's credentials", () => {
  test('sync continues after two-step is turned on', async () => {
    const user = await server.seedUser();
    const services = await createDevice(user);
    await startSyncAndWait(services, user);
    await sendTwoFactorChangeCode(services, true);

    await enableTwoFactor(services, server.context.mailer.getLastCode());

    expect(await syncNewItem(services, user)).toHaveLength(1);
  });

  test('a session check between a password change and its code does not sign out', async () => {
    const user = await seedTwoFactorUser();
    const services = await signInWithCode(user);
    await startSyncAndWait(services, user);
    await changePassword(services, { currentPassword: user.password, newPassword: NEW_PASSWORD });

    const sessionCheck = confirmSession(services);
    await completeSecondStep(services);

    await expect(sessionCheck).resolves.toHaveProperty('serverTimeMs');
    expect(await syncNewItem(services, user)).toHaveLength(1);
  });

  test('a late rejection of the previous token does not sign out', async () => {
    const user = await server.seedUser();
    const services = await createDevice(user);
    let sendResponse;
    const callFunction = () => new Promise((resolve) => (sendResponse = resolve));
    const sessionCheck = confirmSession({ ...services, backend: { callFunction } });
    await changePassword(services, { currentPassword: user.password, newPassword: NEW_PASSWORD });

    sendResponse({ sessionStatus: 'sessionRevoked' });

    await expect(sessionCheck).rejects.toMatchObject({ code: 'sessionRevoked' });
    expect(selectUserId(services.store.getState())).toBe(user.userId);
  });

  test('the previous password no longer signs in', async () => {
    const user = await server.seedUser();
    const services = await createDevice(user);

    await changePassword(services, { currentPassword: user.password, newPassword: NEW_PASSWORD });

    await expect(connectToServer(server, user)).rejects.toMatchObject({
      code: 'invalidCredentials',
    });
  });
});

describe('the end of a session', () => {
  async function createDeviceWithQueuedEdit() {
    const user = await server.seedUser();
    const services = await createDevice(user);
    await addItem(services, buildItemFields());
    return { user, services };
  }

  test('a revocation signs out and keeps the queue', async () => {
    const { user, services } = await createDeviceWithQueuedEdit();
    await updateAccount(user, { sessionsValidAfter: Date.now() + 1 });

    await expect(confirmSession(services)).rejects.toMatchObject({ code: 'sessionRevoked' });

    expect(selectUserId(services.store.getState())).toBeNull();
    expect(await loadStoredMutations(services, user.userId)).toHaveLength(1);
  });

  test('a deletion from another device deletes the queue', async () => {
    const { user, services } = await createDeviceWithQueuedEdit();
    await updateAccount(user, { deletionRequestedAt: Date.now() });

    await expect(confirmSession(services)).rejects.toMatchObject({ code: 'accountDeleted' });

    expect(await loadStoredMutations(services, user.userId)).toEqual([]);
  });

  test('a voluntary sign-out leaves no token, PIN or stored value', async () => {
    const { services } = await createDeviceWithQueuedEdit();

    await endSession(services);

    await expect(services.backend.auth.getIdToken()).rejects.toMatchObject({ code: 'signedOut' });
    expect(await services.secureStorage.getAllKeys()).toEqual([]);
    expect(await services.keyValueStorage.getAllKeys()).toEqual([]);
  });
});
