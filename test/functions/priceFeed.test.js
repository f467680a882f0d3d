import { createPriceFeed } from '../../functions/prices/priceFeed.js';
import { NOW_MS } from '../support/builders.js';
import { startLoopbackServer } from '../support/loopbackServer.js';

const clock = { now: () => NOW_MS };
const QUOTED_AT = Date.parse('2026-07-03T16:08:54Z');
const GOLD_BODY = { symbol: 'XAU', price: 4165.2, updatedAt: '2026-07-03T16:08:54Z' };
const RATES_BODY = { success: true, timestamp: 1783094934, rates: { XAG: 0.02, EUR: 0.8 } };

let server;
let goldResponse;

function buildSources() {
  const ratesSource = { url: `${server.url}/rates`, timePath: 'timestamp', isInverted: true };
  return {
    gold: {
      url: `${server.url}/gold?key=secret`,
      headers: { 'x-api-key': 'secret' },
      valuePath: 'price',
      timePath: 'updatedAt',
    },
    silver: { ...ratesSource, valuePath: 'rates.XAG' },
    eurUsd: { ...ratesSource, valuePath: 'rates.EUR' },
  };
}

function fetchQuotes(options) {
  return createPriceFeed({
    sources: JSON.stringify(buildSources()),
    clock,
    ...options,
  }).fetchQuotes();
}

beforeEach(async () => {
  goldResponse = { body: GOLD_BODY };
  server = await startLoopbackServer(({ path }) =>
    path === '/rates' ? { body: RATES_BODY } : goldResponse,
  );
});

afterEach(() => server.stop());

test('reads a price with an ISO time, and inverted rates timed in seconds', async () => {
  expect(await fetchQuotes()).toEqual({
    quotes: {
      gold: { value: 4165.2, quotedAt: QUOTED_AT },
      silver: { value: 50, quotedAt: QUOTED_AT },
      eurUsd: { value: 1.25, quotedAt: QUOTED_AT },
    },
    errors: [],
  });
});

test('reads a numeric string and a time in milliseconds', async () => {
  goldResponse = { body: { price: '4165.20', updatedAt: QUOTED_AT } };

  expect((await fetchQuotes()).quotes.gold).toEqual({ value: 4165.2, quotedAt: QUOTED_AT });
});

test('fetches equal URLs once', async () => {
  await fetchQuotes();

  expect(server.requests.map(({ path }) => path)).toEqual(['/gold?key=secret', '/rates']);
});

test("sends a source's headers to its URL only", async () => {
  await fetchQuotes();

  expect(server.requests.map(({ headers }) => headers['x-api-key'])).toEqual(['secret', undefined]);
});

test("does not send a source's headers to a redirect target", async () => {
  goldResponse = { status: 302, headers: { location: '/other' } };

  await fetchQuotes();

  expect(server.requests.map(({ path }) => path)).not.toContain('/other');
});

test.each([
  ['an HTTP error', { status: 429, body: 'secret' }],
  ['an empty body', { body: '' }],
  ['malformed JSON', { body: '<html>secret</html>' }],
  ['a null body', { body: 'null' }],
  ['a reported error', { body: { ...GOLD_BODY, success: false, error: 'bad key secret' } }],
  ['a zero price', { body: { ...GOLD_BODY, price: 0 } }],
  ['a non-numeric price', { body: { ...GOLD_BODY, price: true } }],
  ['a missing time', { body: { price: 4165.2 } }],
  ['a future time', { body: { ...GOLD_BODY, updatedAt: '2030-01-01T00:00:00Z' } }],
])('%s fails only its own series, with an error that holds no secret', async (name, response) => {
  goldResponse = response;

  const { quotes, errors } = await fetchQuotes();

  expect(Object.keys(quotes)).toEqual(['silver', 'eurUsd']);
  expect(errors.join()).toContain('price series gold');
  expect(errors.join()).not.toContain('secret');
});

test('a slow source times out', async () => {
  goldResponse = null;

  const { errors } = await fetchQuotes({ sources: { gold: buildSources().gold }, timeoutMs: 20 });

  expect(errors.join()).toContain('TimeoutError');
});

test('a source without a valuePath is named in its error', async () => {
  const { errors } = await fetchQuotes({ sources: { gold: { url: server.url } } });

  expect(errors[0].message).toBe('price series gold: valuePath must be a string');
});

test.each([
  [undefined, 'PRICE_FEED is not set'],
  ['{ secret', 'PRICE_FEED is not valid JSON'],
])('the setting %j is rejected by name', async (sources, message) => {
  await expect(fetchQuotes({ sources })).rejects.toMatchObject({ message });
});
