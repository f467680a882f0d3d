import {
  addItem,
  deleteItem,
  deleteItems,
  recordSale,
  updateItem,
} from '../../../src/services/portfolio/portfolioActions.js';
import { endSession } from '../../../src/services/session/session.js';
import { selectRejectedMutations } from '../../../src/store/mutationsSlice.js';
import { selectItems, selectSales } from '../../../src/store/portfolioSelectors.js';
import { createFakeBasePlatform } from '../../fakes/platform/basePlatform.js';
import { buildItem, buildItemFields, buildSale } from '../../support/builders.js';
import { saveReplica, syncDevice } from '../../support/syncDevice.js';
import { setUpEmulatorDevices } from './emulatorDevices.js';

const { server, startDevice, readRecords, readActiveItemCount } = setUpEmulatorDevices();

const ITEM = buildItem({ quantity: 5 });

async function startOfflineDevices(items = [ITEM]) {
  const user = await server.seedUser({ items });
  const devices = [await startDevice(user), await startDevice(user)];
  devices.forEach((device) => device.network.setOnline(false));
  return { user, devices };
}

/** Replays the first device's queue, then the second's, then reconnects the first. */
async function syncInOrder([firstDevice, secondDevice]) {
  await syncDevice(firstDevice);
  firstDevice.network.setOnline(false);
  await syncDevice(secondDevice);
  await syncDevice(firstDevice);
}

function sellOnEach(devices, quantity) {
  return Promise.all(devices.map((device) => recordSale(device, ITEM.id, buildSale({ quantity }))));
}

test('two offline devices each selling 2 of 5 end with 1 on both', async () => {
  const { devices } = await startOfflineDevices();
  await sellOnEach(devices, 2);

  await syncInOrder(devices);

  expect(devices.map((device) => device.select(selectItems)[0].quantityRemaining)).toEqual([1, 1]);
});

test('two offline devices each selling 3 of 5 end with one sale and one rejection', async () => {
  const { user, devices } = await startOfflineDevices();
  await sellOnEach(devices, 3);

  await Promise.all(devices.map(syncDevice));

  expect(await readRecords(user, 'sales')).toHaveLength(1);
  expect(devices.flatMap((device) => device.select(selectRejectedMutations))).toMatchObject([
    { rejectionCode: 'exceedsRemaining', payload: { fields: { quantity: 3 } } },
  ]);
});

test('two devices adding a 20th item at once end with 20 and one rejection', async () => {
  const { user, devices } = await startOfflineDevices(
    Array.from({ length: 19 }, () => buildItem()),
  );
  await Promise.all(devices.map((device) => addItem(device, buildItemFields())));

  await Promise.all(devices.map(syncDevice));

  expect(await readActiveItemCount(user)).toBe(20);
  expect(devices.flatMap((device) => device.select(selectRejectedMutations))).toMatchObject([
    { rejectionCode: 'itemLimitReached' },
  ]);
});

test('a stale rename does not restore sold coins', async () => {
  const { devices } = await startOfflineDevices();
  await recordSale(devices[0], ITEM.id, buildSale({ quantity: 2 }));
  await updateItem(devices[1], ITEM, { name: 'Renamed' });

  await syncInOrder(devices);

  expect(devices[0].select(selectItems)).toMatchObject([{ name: 'Renamed', quantityRemaining: 3 }]);
});

test('an earlier edit that syncs last is rejected as superseded', async () => {
  const { devices } = await startOfflineDevices();
  await updateItem(devices[1], ITEM, { name: 'Earlier' });
  devices[0].clock.advanceBy(30_000);
  await updateItem(devices[0], ITEM, { name: 'Later' });

  await syncInOrder(devices);

  expect(devices[1].select(selectItems)).toMatchObject([{ name: 'Later' }]);
  expect(devices[1].select(selectRejectedMutations)).toMatchObject([
    { rejectionCode: 'superseded' },
  ]);
});

test.each([
  ['itemHasSales', (device) => deleteItem(device, ITEM.id)],
  ['someItemsKept', (device) => deleteItems(device, [ITEM])],
])(
  'deleting an item sold on another device is rejected with %s',
  async (rejectionCode, performDelete) => {
    const { devices } = await startOfflineDevices();
    await recordSale(devices[0], ITEM.id, buildSale());
    await performDelete(devices[1]);

    await syncInOrder(devices);

    expect(devices[1].select(selectItems)).toHaveLength(1);
    expect(devices[1].select(selectRejectedMutations)).toMatchObject([{ rejectionCode }]);
  },
);

test('an empty new device does not empty the account', async () => {
  const sales = [buildSale({ itemId: ITEM.id })];
  const user = await server.seedUser({ items: [{ ...ITEM, quantityRemaining: 4 }], sales });

  const device = await startDevice(user);

  expect(await readRecords(user, 'items')).toHaveLength(1);
  expect(device.select(selectItems)).toHaveLength(1);
  expect(device.select(selectSales)).toHaveLength(1);
});

test('a second account on the same device sees and replays nothing of the first', async () => {
  const [firstUser, secondUser] = await Promise.all([
    server.seedUser({ items: [ITEM] }),
    server.seedUser(),
  ]);
  const platform = createFakeBasePlatform();
  const firstSession = await startDevice(firstUser, platform);
  await saveReplica(firstSession);
  platform.network.setOnline(false);
  await addItem(firstSession, buildItemFields());
  await endSession(firstSession, 'sessionRevoked');

  const secondSession = await startDevice(secondUser, platform);

  expect(secondSession.select(selectItems)).toEqual([]);
  expect(secondSession.select(selectRejectedMutations)).toEqual([]);
  expect(await readActiveItemCount(secondUser)).toBe(0);
  expect(await readActiveItemCount(firstUser)).toBe(1);
});
