import { LATEST_PRICES_PATH, PRICE_HISTORY_COLLECTION } from '../../core/account/documentPaths.js';
import { DAY_MS } from '../../core/dates/calendarDate.js';
import { listHistoryRows, listPricePoints } from '../../core/prices/priceHistory.js';
import { getMetalPrice } from '../../core/prices/quotes.js';
import { createDevPriceAdapters } from '../../dev/functions/adapters/priceAdapters.js';
import { createFakeClock } from '../fakes/platform/device.js';
import { NOW_MS, TODAY } from '../support/builders.js';
import { connectToServer } from '../support/emulatorDevice.js';
import { createPriceJobDriver } from '../support/priceJob.js';
import { setUpTestServer } from '../support/serverHooks.js';

const server = setUpTestServer();
const { pushTick, runJob, runJobAt, runTicks } = createPriceJobDriver(server);

beforeEach(() => {
  Object.assign(server.context.clock, createFakeClock(NOW_MS));
});

async function readQuotes() {
  return (await server.readDocument(LATEST_PRICES_PATH)).quotes;
}

async function readGoldPoints(kind) {
  const buckets = await server.readCollection(PRICE_HISTORY_COLLECTION);
  return listPricePoints(listHistoryRows(buckets.filter((bucket) => bucket.kind === kind)), 'gold');
}

test('a signed-in user reads the published tick', async () => {
  const { backend } = await connectToServer(server, await server.seedUser());

  await runTicks(100);

  const { quotes, isSimulated } = await backend.prices.fetchLatestPrices();
  expect(getMetalPrice(quotes, 'gold').eurPerGram).toBeCloseTo(100);
  expect(isSimulated).toBe(false);
});

test("the dev feed's prices are published as simulated", async () => {
  Object.assign(server.context, createDevPriceAdapters(server.context));

  await runJob();

  expect(await server.readDocument(LATEST_PRICES_PATH)).toMatchObject({ isSimulated: true });
});

test('a failed series keeps its last quote while the others are published', async () => {
  await runTicks(100);
  const previousQuotes = await readQuotes();
  const silver = { value: 49, quotedAt: server.context.clock.now() };
  server.context.priceFeed.fetchQuotes = async () => ({
    quotes: { silver },
    errors: [new Error('price series gold failed')],
  });

  await expect(runJob()).rejects.toThrow('price series gold failed');

  expect(await readQuotes()).toEqual({ ...previousQuotes, silver });
});

test('a jump of over 20% is published only once the next tick confirms it', async () => {
  await runTicks(100, 130);
  const unconfirmedPrice = getMetalPrice(await readQuotes(), 'gold');

  await runTicks(131);

  expect(unconfirmedPrice.eurPerGram).toBeCloseTo(100);
  expect(getMetalPrice(await readQuotes(), 'gold').eurPerGram).toBeCloseTo(131);
});

test("the daily history holds each day's last price", async () => {
  await runTicks(100, 101);
  server.context.clock.advanceBy(DAY_MS);
  await runTicks(102);

  expect(await readGoldPoints('daily')).toMatchObject([
    { date: TODAY, eurPerGram: expect.closeTo(101) },
    { date: '2027-01-09', eurPerGram: expect.closeTo(102) },
  ]);
});

test('a feed that repeats an old quote adds nothing to the history', async () => {
  await runTicks(100);
  const previousBuckets = await server.readCollection(PRICE_HISTORY_COLLECTION);

  await runJobAt(NOW_MS + 3 * DAY_MS);

  expect(await server.readCollection(PRICE_HISTORY_COLLECTION)).toEqual(previousBuckets);
});

test('a delayed quote is stored under its own date', async () => {
  pushTick(100);

  await runJobAt(NOW_MS + DAY_MS);

  expect(await readGoldPoints('daily')).toMatchObject([{ date: TODAY }]);
});

test('the intraday history holds the last price of each five minutes', async () => {
  await runTicks(100, 101, 102, 103, 104);

  expect(await readGoldPoints('intraday')).toMatchObject([
    { timeMs: Date.parse('2027-01-08T08:45Z'), eurPerGram: expect.closeTo(103) },
    { timeMs: Date.parse('2027-01-08T08:50Z'), eurPerGram: expect.closeTo(104) },
  ]);
});

test('the app fetches only the buckets written after its cursor', async () => {
  const { backend } = await connectToServer(server, await server.seedUser());
  await runTicks(100);
  const cursorMs = server.context.clock.now();
  server.context.clock.advanceBy(DAY_MS);
  await runTicks(101);

  const buckets = await backend.prices.fetchHistoryBuckets(cursorMs);

  expect(Object.keys(buckets).sort()).toEqual(['daily-2027', 'intraday-2027-01-09']);
});

test('retention deletes intraday points after ten days and keeps daily ones', async () => {
  await runTicks(100);
  server.context.clock.advanceBy(2 * DAY_MS);
  await runTicks(101);
  server.context.clock.advanceBy(9 * DAY_MS);

  await server.functions.historyRetentionJob.run({});

  expect(await readGoldPoints('intraday')).toMatchObject([{ date: '2027-01-10' }]);
  expect(await readGoldPoints('daily')).toHaveLength(2);
});
