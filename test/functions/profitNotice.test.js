import { getRecordPath, getSettingsPath } from '../../core/account/documentPaths.js';
import { MINUTE_MS } from '../../core/dates/calendarDate.js';
import { reviseItem } from '../../core/sync/itemMutations.js';
import { buildItem } from '../support/builders.js';
import { createPriceJobDriver } from '../support/priceJob.js';
import { setUpTestServer } from '../support/serverHooks.js';

const server = setUpTestServer();
const { changeSettings, getMessages, pushTick, readRecords, runJob, runTicks } =
  createPriceJobDriver(server);

/** With the default 3% spread, each of these sovereigns breaks even at €100/g. */
function buildItems(itemCount, overrides) {
  return Array.from({ length: itemCount }, () => buildItem({ unitPrice: 710.04, ...overrides }));
}

test('an item that crosses its break-even sends a notice that links to it', async () => {
  await server.seedUser({ items: buildItems(1, { id: 'coin', name: 'Sovereign' }) });

  await runTicks(99, 101);

  expect(getMessages()).toMatchObject([
    { title: 'Sovereign is in profit', url: 'zecchino://items/coin' },
  ]);
});

test('items that cross together make one notice, even across query pages', async () => {
  await server.seedUser({ items: buildItems(210) });

  await runTicks(99, 101);

  expect(getMessages()).toMatchObject([{ title: '210 items are in profit' }]);
});

test('140 items added already in profit send nothing', async () => {
  await runTicks(110);
  const user = await server.seedUser({ items: buildItems(140) });

  await runTicks(111, 112);

  expect(getMessages()).toEqual([]);
  expect((await readRecords(user, 'items')).filter((item) => item.inProfit)).toHaveLength(140);
});

test('lowering the cost of an item puts it in profit without a notice', async () => {
  const user = await server.seedUser({ items: buildItems(1) });
  await runTicks(99);
  const [item] = await readRecords(user, 'items');
  const itemReference = server.context.firestore.doc(getRecordPath(user.userId, 'items', item.id));
  await itemReference.set(reviseItem(item, { unitPrice: 500 }));

  await runTicks(99.5);

  expect(getMessages()).toEqual([]);
  expect(await readRecords(user, 'items')).toMatchObject([{ inProfit: true }]);
});

test('one run sets the profit state of at most 1,000 new items', async () => {
  const user = await server.seedUser({ items: buildItems(1001) });

  await runTicks(99);

  const items = await readRecords(user, 'items');
  expect(items.filter((item) => item.inProfit === null)).toHaveLength(1);
});

test('a price oscillating around break-even sends one notice', async () => {
  await server.seedUser({ items: buildItems(1) });

  await runTicks(99.9, 100.1, 99.01, 100.1);

  expect(getMessages()).toHaveLength(1);
});

test('an item that fell over 1% below break-even sends a second notice', async () => {
  await server.seedUser({ items: buildItems(1) });

  await runTicks(99.9, 100.1, 98.99, 100.1);

  expect(getMessages()).toHaveLength(2);
});

test('a stale tick sends no notice', async () => {
  await server.seedUser({ items: buildItems(1) });
  await runTicks(99);

  pushTick(101);
  server.context.clock.advanceBy(16 * MINUTE_MS);
  await runJob();

  expect(getMessages()).toEqual([]);
});

test('a crossing while the notice is off is not announced once it is on', async () => {
  const user = await server.seedUser({
    items: buildItems(1),
    settings: { profitNoticeEnabled: false },
  });
  await runTicks(99, 101);

  await changeSettings(user, { profitNoticeEnabled: true });
  await runTicks(102);

  expect(getMessages()).toEqual([]);
});

test('sold and deleted items send no notice', async () => {
  await server.seedUser({
    items: [...buildItems(1, { quantityRemaining: 0 }), ...buildItems(1, { deletedAt: 5 })],
  });

  await runTicks(99, 101);

  expect(getMessages()).toEqual([]);
});

describe('changing a sell spread', () => {
  test('puts an item in profit without a notice', async () => {
    const user = await server.seedUser({ items: buildItems(1) });
    await runTicks(99);

    await changeSettings(user, { defaultSellSpreadPct: 0 });
    await runTicks(99.5);

    expect(getMessages()).toEqual([]);
    expect(await readRecords(user, 'items')).toMatchObject([
      { inProfit: true, breakEvenEurPerGram: expect.closeTo(97) },
    ]);
  });

  test("leaves another type group's items untouched", async () => {
    const user = await server.seedUser({ items: buildItems(1) });
    await runTicks(99);

    await changeSettings(user, { sellSpreadPctByGroup: { bar: 1 } });

    expect(await readRecords(user, 'items')).toMatchObject([{ inProfit: false }]);
  });

  test('sends no notice at the old break-even while the trigger is late', async () => {
    const { userId } = await server.seedUser({ items: buildItems(1) });
    await runTicks(99);
    await server.context.firestore
      .doc(getSettingsPath(userId))
      .update({ defaultSellSpreadPct: 10 });

    await runTicks(101);

    expect(getMessages()).toEqual([]);
  });
});
