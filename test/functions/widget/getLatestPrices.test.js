import { MINUTE_MS } from '../../../core/dates/calendarDate.js';
import { buildTickUpdates } from '../../../core/prices/historyUpdates.js';
import { NOW_MS, buildQuotes } from '../../support/builders.js';
import { setUpTestServer } from '../../support/serverHooks.js';

const server = setUpTestServer();

function requestPrices(options) {
  return fetch(`${server.functionsUrl}/api-getLatestPrices`, options);
}

async function fetchPrice() {
  return (await requestPrices()).json();
}

async function seedHistory(date, goldEurPerGram) {
  const updates = buildTickUpdates(buildQuotes({ goldEurPerGram, quotedAt: Date.parse(date) }));
  for (const [bucketId, bucket] of Object.entries(updates)) {
    await server.context.firestore.doc(`priceHistory/${bucketId}`).set(bucket, { merge: true });
  }
}

test('serves the gold price, and nothing else, without credentials', async () => {
  await server.seedPrices({ goldEurPerGram: 100, quotedAt: NOW_MS });

  expect(await fetchPrice()).toEqual({
    eurPerGram: expect.closeTo(100),
    usdPerOz: expect.closeTo(3887.94),
    eurUsd: 1.25,
    quotedAt: NOW_MS,
    eurPerGramSeries: [100],
    usdPerOzSeries: [3887.94],
  });
});

test('the series covers the past month, across the new year', async () => {
  server.context.clock.setTime(NOW_MS);
  await seedHistory('2026-11-20', 80);
  await seedHistory('2026-12-21', 90);
  await seedHistory('2027-01-04', 95);
  await server.seedPrices({ goldEurPerGram: 100 });

  expect((await fetchPrice()).eurPerGramSeries).toEqual([90, 95, 100]);
});

test('lets any cache keep the response for a minute', async () => {
  await server.seedPrices();

  const response = await requestPrices();

  expect(response.headers.get('Cache-Control')).toBe('public, max-age=60');
});

test('does not read Firestore again within a minute', async () => {
  await server.seedPrices({ goldEurPerGram: 100 });
  await fetchPrice();

  await server.seedPrices({ goldEurPerGram: 110 });

  expect((await fetchPrice()).eurPerGram).toBeCloseTo(100);
});

test('serves the new price after a minute', async () => {
  await server.seedPrices({ goldEurPerGram: 100 });
  await fetchPrice();

  await server.seedPrices({ goldEurPerGram: 110 });
  server.context.clock.advanceBy(MINUTE_MS);

  expect((await fetchPrice()).eurPerGram).toBeCloseTo(110);
});

test('responds with an uncacheable 503 before the first quote', async () => {
  const response = await requestPrices();

  expect([response.status, response.headers.get('Cache-Control')]).toEqual([503, 'no-store']);
});

test('rejects a POST request', async () => {
  const response = await requestPrices({ method: 'POST' });

  expect(response.status).toBe(405);
});
