import { getAccountPath } from '../../core/account/documentPaths.js';
import { createAlertAdapters } from '../../functions/alerts/adapters.js';
import { connectToServer } from '../support/emulatorDevice.js';
import { startLoopbackServer } from '../support/loopbackServer.js';
import { createPriceJobDriver } from '../support/priceJob.js';
import { setUpTestServer } from '../support/serverHooks.js';

const server = setUpTestServer();
const { readRecords } = createPriceJobDriver(server);
const MESSAGE = { id: 'message-1', title: 'Title', body: 'Body', url: 'zecchino://alerts' };

let relay;
let errorsByToken;

function getRequestToken(request) {
  return JSON.parse(request.body).notifications[0].tokens[0];
}

async function callAs(user, name, pushToken) {
  const { backend } = await connectToServer(server, user);
  await backend.callFunction(name, { pushToken, platform: 'android' });
}

async function seedUserWithTokens(...pushTokens) {
  const user = await server.seedUser();
  for (const pushToken of pushTokens) {
    await callAs(user, 'registerDevice', pushToken);
  }
  return user;
}

function sendMessage({ userId }) {
  const settings = { PUSH_RELAY_URL: relay.url, APP_ID: 'app.zecchino' };
  return createAlertAdapters(settings, server.context).pushGateway.send(userId, MESSAGE);
}

beforeEach(async () => {
  errorsByToken = {};
  relay = await startLoopbackServer((request) => {
    const error = errorsByToken[getRequestToken(request)];
    return {
      body: { success: 'ok', counts: 1, logs: error ? [{ type: 'failed-push', error }] : [] },
    };
  });
});

afterEach(() => relay.stop());

test('a message goes to each device in a request of its own', async () => {
  await sendMessage(await seedUserWithTokens('phone', 'tablet', 'phone'));

  expect(relay.requests.map(getRequestToken).sort()).toEqual(['phone', 'tablet']);
});

test('registering a token moves it off the account that had it', async () => {
  const previousUser = await seedUserWithTokens('phone');

  const user = await seedUserWithTokens('phone');

  expect(await readRecords(previousUser, 'devices')).toEqual([]);
  expect(await readRecords(user, 'devices')).toMatchObject([{ pushToken: 'phone' }]);
});

test("unregisterDevice removes only the calling device's token", async () => {
  const user = await seedUserWithTokens('phone', 'tablet');

  await callAs(user, 'unregisterDevice', 'phone');

  expect(await readRecords(user, 'devices')).toMatchObject([{ pushToken: 'tablet' }]);
});

test('a device whose token the relay reports as unregistered is deleted', async () => {
  const user = await seedUserWithTokens('phone', 'tablet');
  errorsByToken.tablet = 'Unregistered';

  await sendMessage(user);

  expect(await readRecords(user, 'devices')).toMatchObject([{ pushToken: 'phone' }]);
});

test('a retry goes only to the device that failed', async () => {
  const user = await seedUserWithTokens('phone', 'tablet');
  errorsByToken.tablet = 'ServiceUnavailable';
  await expect(sendMessage(user)).rejects.toThrow('failed-push');
  errorsByToken = {};

  await sendMessage(user);

  expect(relay.requests.slice(2).map(getRequestToken)).toEqual(['tablet']);
});

test('a device whose session was revoked gets nothing', async () => {
  const user = await seedUserWithTokens('phone');
  const { clock, firestore } = server.context;
  await firestore.doc(getAccountPath(user.userId)).update({ sessionsValidAfter: clock.now() + 1 });

  await sendMessage(user);

  expect(relay.requests).toEqual([]);
});

test('registerDevice rejects a malformed token', async () => {
  await expect(seedUserWithTokens('not a token')).rejects.toMatchObject({
    code: 'invalidArgument',
  });
});

test('registerDevice reports an unconfigured relay as unavailable', async () => {
  Object.assign(server.context, createAlertAdapters({}, server.context));

  await expect(seedUserWithTokens('phone')).rejects.toMatchObject({ code: 'serviceUnavailable' });
});
