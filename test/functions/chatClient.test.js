import { createChatClient } from '../../functions/chat/chatClient.js';
import { buildChatCompletion } from '../fakes/sampleInvoice.js';
import { startLoopbackServer } from '../support/loopbackServer.js';

const REQUEST = {
  messages: [{ role: 'user', content: 'Hello' }],
  schemaName: 'reply',
  schema: { type: 'object' },
};
const VALID_RESPONSE = { body: buildChatCompletion('{"text":"Hi"}') };

let server;

async function requestJson(response, options) {
  server = await startLoopbackServer(() => response);
  return createChatClient({
    baseUrl: `${server.url}/v1/`,
    model: 'test-model',
    timeoutMs: 30_000,
    ...options,
  }).requestJson(REQUEST);
}

describe('a configured client', () => {
  afterEach(() => server.stop());

  test("returns the model's JSON", async () => {
    expect(await requestJson(VALID_RESPONSE)).toEqual({ text: 'Hi' });
  });

  test('posts a deterministic, unstored completion with a strict schema', async () => {
    await requestJson(VALID_RESPONSE);

    expect(server.requests).toMatchObject([{ method: 'POST', path: '/v1/chat/completions' }]);
    expect(JSON.parse(server.requests[0].body)).toEqual({
      model: 'test-model',
      messages: REQUEST.messages,
      temperature: 0,
      store: false,
      response_format: {
        type: 'json_schema',
        json_schema: { name: 'reply', strict: true, schema: REQUEST.schema },
      },
    });
  });

  test('sends apiKey as a bearer token', async () => {
    await requestJson(VALID_RESPONSE, { apiKey: 'test-key' });

    expect(server.requests[0].headers.authorization).toBe('Bearer test-key');
  });

  test('rejects when the server does not respond within timeoutMs', async () => {
    await expect(requestJson(null, { timeoutMs: 50 })).rejects.toMatchObject({
      code: 'serviceUnavailable',
      message: expect.stringContaining('TimeoutError'),
    });
  });

  test('does not resend the request to a redirect target', async () => {
    await expect(
      requestJson({ status: 307, headers: { location: '/other' } }),
    ).rejects.toMatchObject({ code: 'serviceUnavailable' });

    expect(server.requests).toHaveLength(1);
  });

  test.each([
    ['HTTP 500', { status: 500, body: 'PRIVATE' }],
    ['an empty body', { body: '' }],
    ['a body that is not JSON', { body: '<html>PRIVATE</html>' }],
    ['no choices', { body: { choices: [] } }],
    ['a truncated completion', { body: buildChatCompletion('{"text":"PRIVATE"}', 'length') }],
    ['content that is not JSON', { body: buildChatCompletion('PRIVATE') }],
    ['null content', { body: buildChatCompletion(null) }],
  ])('rejects %s without quoting it', async (_, response) => {
    await expect(requestJson(response)).rejects.toMatchObject({
      code: 'serviceUnavailable',
      message: expect.not.stringContaining('PRIVATE'),
    });
  });
});

test.each([{ model: 'test-model' }, { baseUrl: 'http://127.0.0.1/v1' }])(
  'there is no client with only %j',
  (options) => {
    expect(createChatClient(options)).toBeNull();
  },
);
