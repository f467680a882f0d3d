import { DAY_MS, MINUTE_MS } from '../../core/dates/calendarDate.js';
import { combineStopFunctions } from '../../src/services/async/combineStopFunctions.js';
import { unregisterDevice } from '../../src/services/notifications/deviceRegistration.js';
import {
  startPushTasks,
  startPushTokenRevocation,
} from '../../src/services/notifications/pushTasks.js';
import { createStore } from '../../src/store/createStore.js';
import { deviceChanged } from '../../src/store/deviceSlice.js';
import { replicaUpdated } from '../../src/store/replicaSlice.js';
import { sessionEnded } from '../../src/store/sessionSlice.js';
import { NOW_MS, buildAccount } from '../support/builders.js';
import { createTaskServices, startTestSession } from '../support/taskServices.js';

let services;
let stopTasks;

async function startTasks({ pushPermission = 'granted', functions } = {}) {
  services = await createTaskServices({
    pushPermission,
    functions: { registerDevice: {}, unregisterDevice: {}, ...functions },
  });
  services.pushNotifications.pushToken = 'token-1';
  stopTasks = combineStopFunctions([startPushTasks(services), startPushTokenRevocation(services)]);
  await flushTasks();
}

function flushTasks() {
  return jest.advanceTimersByTimeAsync(0);
}

async function dispatchActions(...actions) {
  for (const action of actions) {
    services.store.dispatch(action);
    await flushTasks();
  }
}

function returnToForeground() {
  return dispatchActions(
    deviceChanged({ isForeground: false }),
    deviceChanged({ isForeground: true }),
  );
}

/** Signs out on a device whose operating system, like Android, cannot revoke a token offline. */
async function signOutOffline() {
  services.network.setOnline(false);
  jest.spyOn(services.pushNotifications, 'revokeToken').mockRejectedValueOnce(new Error('offline'));
  await dispatchActions(deviceChanged({ isOnline: false }));
  await unregisterDevice(services);
  await dispatchActions(sessionEnded());
}

function listSentTokens(functionName) {
  return services.backend.calls
    .filter(({ name }) => name === functionName)
    .map(({ data }) => data.pushToken);
}

beforeEach(() => jest.useFakeTimers());

afterEach(() => {
  stopTasks();
  jest.useRealTimers();
});

describe('registration', () => {
  test('sends no token without the permission', async () => {
    await startTasks({ pushPermission: 'undetermined' });

    expect(listSentTokens('registerDevice')).toEqual([]);
  });

  test('sends an unchanged token once a day', async () => {
    await startTasks();
    await returnToForeground();

    services.clock.advanceBy(DAY_MS);
    await returnToForeground();

    expect(listSentTokens('registerDevice')).toEqual(['token-1', 'token-1']);
  });

  test('sends a renewed token', async () => {
    await startTasks();

    services.pushNotifications.renewToken('token-2');
    await flushTasks();

    expect(listSentTokens('registerDevice')).toEqual(['token-1', 'token-2']);
  });

  test("is repeated after the account's other sessions are revoked", async () => {
    await startTasks();

    const account = buildAccount({ sessionsValidAfter: NOW_MS });
    await dispatchActions(replicaUpdated({ replacements: { account } }));

    expect(listSentTokens('registerDevice')).toHaveLength(2);
  });

  test('is retried after a network failure', async () => {
    await startTasks({ functions: { registerDevice: { errorCode: 'networkUnavailable' } } });

    services.backend.functions.registerDevice = {};
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(listSentTokens('registerDevice')).toHaveLength(2);
  });

  test('is repeated when the same user signs in again', async () => {
    await startTasks();
    await unregisterDevice(services);
    await dispatchActions(sessionEnded());

    startTestSession(services);
    await flushTasks();

    expect(listSentTokens('registerDevice')).toHaveLength(2);
  });
});

describe('sign-out', () => {
  test('removes the token from the server', async () => {
    await startTasks();

    await unregisterDevice(services);

    expect(listSentTokens('unregisterDevice')).toEqual(['token-1']);
  });

  test('waits at most three seconds for the server', async () => {
    await startTasks({ functions: { unregisterDevice: { isPending: true } } });

    const unregistration = unregisterDevice(services);
    await jest.advanceTimersByTimeAsync(3000);

    await expect(unregistration).resolves.toBeUndefined();
  });

  test('while offline revokes the token when the network returns', async () => {
    await startTasks();
    await signOutOffline();

    await dispatchActions(deviceChanged({ isOnline: true }));

    expect(services.pushNotifications.revokedTokens).toEqual(['token-1']);
  });

  test('while offline revokes the token on the next launch', async () => {
    await startTasks();
    await signOutOffline();
    stopTasks();

    stopTasks = startPushTokenRevocation({ ...services, store: createStore() });
    await flushTasks();

    expect(services.pushNotifications.revokedTokens).toEqual(['token-1']);
  });
});
