import { createPushRelay } from '../../functions/notifications/pushRelay.js';
import { startLoopbackServer } from '../support/loopbackServer.js';

const MESSAGE = { id: 'message-1', title: 'Title', body: 'Body', url: 'zecchino://alerts/a' };
const SUCCESS = { body: { success: 'ok', counts: 1, logs: [] } };

let server;

async function postMessage({ response = SUCCESS, platform = 'ios', ...relayOptions } = {}) {
  server = await startLoopbackServer(() => response);
  const relay = createPushRelay({
    url: `${server.url}/`,
    bundleId: 'app.zecchino',
    ...relayOptions,
  });
  return relay.postMessage({ pushToken: 'token-1', platform }, MESSAGE);
}

function buildFailure(error) {
  return {
    body: { success: 'ok', counts: 1, logs: [{ type: 'failed-push', token: '***', error }] },
  };
}

afterEach(() => server.stop());

test("posts an iOS message in gorush's format, with the bundle id as its topic", async () => {
  await postMessage();

  expect(server.requests).toMatchObject([{ method: 'POST', path: '/api/push' }]);
  expect(JSON.parse(server.requests[0].body).notifications).toEqual([
    {
      tokens: ['token-1'],
      platform: 1,
      title: 'Title',
      message: 'Body',
      data: { url: 'zecchino://alerts/a' },
      topic: 'app.zecchino',
      collapse_id: 'message-1',
      sound: 'default',
    },
  ]);
});

test('posts an Android message without a topic', async () => {
  await postMessage({ platform: 'android' });

  const [notification] = JSON.parse(server.requests[0].body).notifications;
  expect(notification.platform).toBe(2);
  expect(notification).not.toHaveProperty('topic');
});

test('sends the configured authorization header', async () => {
  await postMessage({ authorization: 'Bearer relay-key' });

  expect(server.requests[0].headers.authorization).toBe('Bearer relay-key');
});

test.each(['Unregistered', 'BadDeviceToken', 'NotRegistered', 'Requested entity was not found.'])(
  'reports the error "%s" as an unregistered token',
  async (error) => {
    expect(await postMessage({ response: buildFailure(error) })).toBe('unregistered');
  },
);

test.each([
  ['a failed push', { response: buildFailure('TooManyRequests') }, 'failed-push'],
  ['an HTTP error', { response: { status: 502 } }, 'HTTP 502'],
  ['an empty response', { response: { body: '' } }, 'SyntaxError'],
  ['a malformed response', { response: { body: { status: 'up' } } }, 'lacks success'],
  ['a slow response', { response: null, timeoutMs: 20 }, 'TimeoutError'],
])('rejects on %s', async (description, options, expectedMessage) => {
  await expect(postMessage(options)).rejects.toThrow(expectedMessage);
});
