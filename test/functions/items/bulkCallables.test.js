import {
  getAccountPath,
  getCollectionPath,
  getItemCounterPath,
} from '../../../core/account/documentPaths.js';
import { parseBackup } from '../../../core/backup/backupFile.js';
import { DAY_MS } from '../../../core/dates/calendarDate.js';
import { CHUNK_SIZE } from '../../../core/sync/bulkChunks.js';
import { buildBackupText } from '../../support/backupFiles.js';
import { TODAY, buildItem, buildItemFields, buildSale } from '../../support/builders.js';
import { connectToServer } from '../../support/emulatorDevice.js';
import { buildSamplePortfolio } from '../../support/portfolios.js';
import { setUpTestServer } from '../../support/serverHooks.js';

const server = setUpTestServer();

const ROW = buildItemFields();
const FIRST_CHUNK = {
  batchId: 'batch',
  source: 'spreadsheet',
  fileName: 'oro.csv',
  startIndex: 0,
  totalCount: 4,
  rows: [ROW, ROW],
};
const SECOND_CHUNK = { ...FIRST_CHUNK, startIndex: 2 };

async function createCaller(options) {
  const user = await server.seedUser(options);
  const { userId } = user;
  const { backend } = await connectToServer(server, user);
  return {
    callFunction: (name, data) =>
      backend.callFunction(name, { userId, updatedAt: Date.now(), ...data }),
    readAccount: () => server.readDocument(getAccountPath(userId)),
    readCollection: (name) => server.readCollection(getCollectionPath(userId, name)),
    readActiveItemCount: async () =>
      (await server.readDocument(getItemCounterPath(userId))).activeItemCount,
  };
}

function buildRestoreData(records) {
  return {
    restoreId: crypto.randomUUID(),
    ...parseBackup(buildBackupText(records), { today: TODAY }),
  };
}

describe('importItems', () => {
  test('counts a repeated chunk once', async () => {
    const caller = await createCaller({ plan: 'trial' });

    await caller.callFunction('importItems', FIRST_CHUNK);
    await caller.callFunction('importItems', FIRST_CHUNK);

    expect(await caller.readCollection('items')).toHaveLength(2);
    expect(await caller.readActiveItemCount()).toBe(2);
  });

  test.each([
    ['spreadsheet', 'spreadsheetImport'],
    ['invoice_ai', 'invoiceScan'],
  ])('from the source %s needs the feature %s', async (source, feature) => {
    const caller = await createCaller({ plan: 'expired' });

    const request = caller.callFunction('importItems', { ...FIRST_CHUNK, source });

    await expect(request).rejects.toMatchObject({ code: 'premiumRequired', details: { feature } });
  });

  test('finishes an import that began before the trial ended', async () => {
    const caller = await createCaller({ plan: 'trial' });
    await caller.callFunction('importItems', FIRST_CHUNK);
    server.context.clock.advanceBy(6 * DAY_MS);

    await caller.callFunction('importItems', SECOND_CHUNK);

    expect(await caller.readActiveItemCount()).toBe(4);
  });

  test('does not resume more than a week after the trial ended', async () => {
    const caller = await createCaller({ plan: 'trial' });
    await caller.callFunction('importItems', FIRST_CHUNK);
    server.context.clock.advanceBy(13 * DAY_MS);

    const request = caller.callFunction('importItems', SECOND_CHUNK);

    await expect(request).rejects.toMatchObject({ code: 'premiumRequired' });
  });

  test.each([
    ['an invalid row', { rows: [ROW, { ...ROW, quantity: 0 }] }, 'invalidItem'],
    ['a row that is null', { rows: [null] }, 'invalidItem'],
    ['rows past totalCount', { startIndex: 3 }, 'invalidArgument'],
    [
      'an oversized chunk',
      { rows: Array(CHUNK_SIZE + 1).fill(ROW), totalCount: 999 },
      'invalidArgument',
    ],
    ['the mutation of another account', { userId: 'another-user' }, 'invalidArgument'],
    ['a future updatedAt', { updatedAt: Date.now() + DAY_MS }, 'invalidArgument'],
  ])('rejects %s and writes nothing', async (description, overrides, code) => {
    const caller = await createCaller({ plan: 'trial' });

    const request = caller.callFunction('importItems', { ...FIRST_CHUNK, ...overrides });

    await expect(request).rejects.toMatchObject({ code });
    expect(await caller.readCollection('items')).toEqual([]);
  });
});

test('undoImport deletes a batch of several chunks after the plan has expired', async () => {
  const caller = await createCaller({ plan: 'trial', items: [buildItem()] });
  const batch = { ...FIRST_CHUNK, totalCount: CHUNK_SIZE + 2 };
  await caller.callFunction('importItems', { ...batch, rows: Array(CHUNK_SIZE).fill(ROW) });
  await caller.callFunction('importItems', { ...batch, startIndex: CHUNK_SIZE });
  server.context.clock.advanceBy(30 * DAY_MS);

  await caller.callFunction('undoImport', { batchId: batch.batchId });

  expect(await caller.readActiveItemCount()).toBe(1);
  expect(await caller.readCollection('importBatches')).toMatchObject([{ undone: true }]);
});

test('deleteItems on the free plan counts each item once and keeps one with a sale', async () => {
  const items = [
    buildItem({ id: 'unsold' }),
    buildItem({ id: 'sold', quantity: 2, quantityRemaining: 1 }),
  ];
  const caller = await createCaller({ items });

  const response = await caller.callFunction('deleteItems', {
    itemIds: ['unsold', 'unsold', 'sold', 'missing'],
  });

  expect(response).toEqual({ keptCount: 1 });
  expect(await caller.readActiveItemCount()).toBe(1);
});

describe('restoreBackup', () => {
  const alert = { id: 'alert', metal: 'gold', direction: 'above', unit: 'eur_g', threshold: 120 };
  const records = { ...buildSamplePortfolio(), priceAlerts: [alert] };

  test('adds nothing the second time', async () => {
    const caller = await createCaller();

    await caller.callFunction('restoreBackup', buildRestoreData(records));
    await caller.callFunction('restoreBackup', buildRestoreData(records));

    expect(await caller.readActiveItemCount()).toBe(6);
    expect(await caller.readCollection('sales')).toHaveLength(1);
    expect(await caller.readCollection('priceAlerts')).toMatchObject([alert]);
  });

  test('never changes the plan', async () => {
    const caller = await createCaller();
    const expectedAccount = await caller.readAccount();
    const planFields = { premiumEndsAt: Date.now() + DAY_MS };
    const data = buildRestoreData(records);

    await caller.callFunction('restoreBackup', {
      ...data,
      account: planFields,
      settings: { ...data.settings, ...planFields },
    });

    expect(await caller.readAccount()).toEqual(expectedAccount);
    expect((await caller.readCollection('settings'))[0]).not.toHaveProperty('premiumEndsAt');
  });

  test('writes nothing if the last item is invalid', async () => {
    const caller = await createCaller();
    const data = buildRestoreData(records);
    data.items.at(-1).quantity = -1;

    const request = caller.callFunction('restoreBackup', data);

    await expect(request).rejects.toMatchObject({ code: 'invalidArgument' });
    expect(await caller.readCollection('items')).toEqual([]);
  });

  test('does not overwrite the sale of another item', async () => {
    const item = buildItem({ quantityRemaining: 0 });
    const sale = buildSale({ id: records.sales[0].id, itemId: item.id });
    const caller = await createCaller({ items: [item], sales: [sale] });

    const request = caller.callFunction('restoreBackup', buildRestoreData(records));

    await expect(request).rejects.toMatchObject({ code: 'invalidArgument' });
  });
});
