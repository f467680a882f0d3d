import { parseBackup } from '../../../core/backup/backupFile.js';
import { CHUNK_SIZE } from '../../../core/sync/bulkChunks.js';
import { restoreBackup } from '../../../src/services/backup/backupActions.js';
import {
  deleteItem,
  importItems,
  recordSale,
  undoImport,
} from '../../../src/services/portfolio/portfolioActions.js';
import { selectRestorePlan } from '../../../src/store/backupSelectors.js';
import {
  selectPendingMutations,
  selectRejectedMutations,
} from '../../../src/store/mutationsSlice.js';
import { observeStore } from '../../../src/store/observeStore.js';
import { selectActiveItemCount, selectItems } from '../../../src/store/portfolioSelectors.js';
import { buildBackupText } from '../../support/backupFiles.js';
import { TODAY, buildItem, buildItemFields, buildSale } from '../../support/builders.js';
import { buildSamplePortfolio } from '../../support/portfolios.js';
import { syncDevice } from '../../support/syncDevice.js';
import { waitForState } from '../../support/waitForState.js';
import { setUpEmulatorDevices } from './emulatorDevices.js';

const { server, startDevice, restartDevice, readRecords, readActiveItemCount } =
  setUpEmulatorDevices();

async function startSeededDevice(options) {
  const user = await server.seedUser(options);
  return { user, device: await startDevice(user) };
}

function importRows(device, rowCount) {
  return importItems(device, {
    source: 'spreadsheet',
    rows: Array(rowCount).fill(buildItemFields()),
  });
}

async function restoreRecords(device, records) {
  const backup = parseBackup(buildBackupText(records), { today: TODAY });
  const restorePlan = device.select((state) => selectRestorePlan(state, backup));
  await restoreBackup(device, { ...restorePlan, settings: backup.settings });
  await syncDevice(device);
}

test('an import interrupted by a restart resumes after its last chunk', async () => {
  const { user, device } = await startSeededDevice({ plan: 'trial' });
  await importRows(device, CHUNK_SIZE + 1);
  await waitForState(device.store, (state) => selectPendingMutations(state)[0].progress);

  const restartedDevice = await restartDevice(device);
  const commitMutation = jest.spyOn(device.backend.records, 'commitMutation');
  await syncDevice(restartedDevice);

  expect(commitMutation).toHaveBeenCalledTimes(1);
  expect(await readActiveItemCount(user)).toBe(CHUNK_SIZE + 1);
  expect(restartedDevice.select(selectActiveItemCount)).toBe(CHUNK_SIZE + 1);
});

test('imported items stay in view from the confirmation to the end of the sync', async () => {
  const { device } = await startSeededDevice({ plan: 'trial' });
  const itemCounts = [];
  observeStore(device.store, selectActiveItemCount, (itemCount) => itemCounts.push(itemCount));

  await importRows(device, 30);
  await syncDevice(device);

  expect(itemCounts).toEqual([30]);
});

test('an offline restart right after an import still shows its items', async () => {
  const { device } = await startSeededDevice({ plan: 'trial' });
  await importRows(device, 3);
  await syncDevice(device);
  device.network.setOnline(false);

  const restartedDevice = await restartDevice(device);

  expect(restartedDevice.select(selectActiveItemCount)).toBe(3);
});

test('an offline import, sale and undo keep only the sold item', async () => {
  const { user, device } = await startSeededDevice({ plan: 'trial' });
  device.network.setOnline(false);
  const batchId = await importRows(device, 3);
  const [soldItem] = device.select(selectItems);
  await recordSale(device, soldItem.id, buildSale());
  await undoImport(device, batchId);

  await syncDevice(device);

  expect(await readRecords(user, 'items')).toMatchObject([{ id: soldItem.id }]);
  expect(await readActiveItemCount(user)).toBe(0);
});

test('an item restored into a new account can be sold under the rules', async () => {
  const { user, device } = await startSeededDevice();
  await restoreRecords(device, buildSamplePortfolio());

  await recordSale(device, 'sovereign', buildSale({ quantity: 12 }));
  await syncDevice(device);

  expect(await readRecords(user, 'sales')).toHaveLength(2);
  expect(await readActiveItemCount(user)).toBe(5);
});

test('a restore brings back a deleted item', async () => {
  const item = buildItem();
  const { user, device } = await startSeededDevice({ items: [item] });
  await deleteItem(device, item.id);

  await restoreRecords(device, { items: [item] });

  expect(device.select(selectItems)).toMatchObject([{ id: item.id }]);
  expect(await readActiveItemCount(user)).toBe(1);
});

test('a restore of several chunks past the free limit changes nothing', async () => {
  const { user, device } = await startSeededDevice();
  const soldOutItems = Array.from({ length: CHUNK_SIZE }, () => buildItem());
  const sales = soldOutItems.map((item) => buildSale({ itemId: item.id }));
  const activeItems = Array.from({ length: 21 }, () => buildItem());

  await restoreRecords(device, {
    items: [...soldOutItems, ...activeItems],
    sales,
    settings: { currency: 'USD' },
  });

  expect(device.select(selectRejectedMutations)).toMatchObject([
    { rejectionCode: 'itemLimitReached' },
  ]);
  expect(await readRecords(user, 'items')).toEqual([]);
  expect(await readRecords(user, 'settings')).toMatchObject([{ currency: 'EUR' }]);
});
