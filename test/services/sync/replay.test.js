import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { HOUR_MS, getLocalDate } from '../../../core/dates/calendarDate.js';
import { waitForListeners } from '../../../src/services/firebase/subscribeToRecords.js';
import {
  addItem,
  deleteItem,
  deleteSale,
  recordSale,
  updateItem,
  updateSettings,
} from '../../../src/services/portfolio/portfolioActions.js';
import { selectRejectedMutations, selectSyncErrorCode } from '../../../src/store/mutationsSlice.js';
import { selectActiveItemCount } from '../../../src/store/portfolioSelectors.js';
import { pricesUpdated } from '../../../src/store/pricesSlice.js';
import { selectLatestSnapshot } from '../../../src/store/replicaSlice.js';
import { buildItem, buildItemFields, buildQuotes, buildSale } from '../../support/builders.js';
import { syncDevice } from '../../support/syncDevice.js';
import { waitForState } from '../../support/waitForState.js';
import { setUpEmulatorDevices } from './emulatorDevices.js';

const { server, startDevice, readRecords, readActiveItemCount } = setUpEmulatorDevices();

/** Runs `performEdit` on a synced device and waits until its queue is empty. */
async function replayEdit(records, performEdit) {
  const user = await server.seedUser(records);
  const device = await startDevice(user);
  await performEdit(device);
  await syncDevice(device);
  return { user, device };
}

test('adding an item increments the item counter', async () => {
  const { user } = await replayEdit({}, (device) => addItem(device, buildItemFields()));

  expect(await readActiveItemCount(user)).toBe(1);
});

test('an edit reaches the server', async () => {
  const item = buildItem();

  const { user } = await replayEdit({ items: [item] }, (device) =>
    updateItem(device, item, { unitPrice: 450.5 }),
  );

  expect(await readRecords(user, 'items')).toMatchObject([{ unitPrice: 450.5 }]);
});

test('deleting an item leaves a tombstone', async () => {
  const item = buildItem();

  const { user } = await replayEdit({ items: [item] }, (device) => deleteItem(device, item.id));

  expect(await server.readCollection(`users/${user.userId}/items`)).toMatchObject([
    { deletedAt: expect.any(Number) },
  ]);
});

test('selling the last piece decrements the item counter', async () => {
  const item = buildItem();

  const { user } = await replayEdit({ items: [item] }, (device) =>
    recordSale(device, item.id, buildSale()),
  );

  expect(await readActiveItemCount(user)).toBe(0);
});

test('deleting a sale restores quantityRemaining', async () => {
  const item = buildItem({ quantityRemaining: 0 });
  const sale = buildSale({ itemId: item.id });

  const { user } = await replayEdit({ items: [item], sales: [sale] }, (device) =>
    deleteSale(device, sale),
  );

  expect(await readRecords(user, 'items')).toMatchObject([{ quantityRemaining: 1 }]);
});

test('a spread override reaches the server', async () => {
  const { user } = await replayEdit({}, (device) =>
    updateSettings(device, { sellSpreadPctByGroup: { bar: 0 } }),
  );

  const [settings] = await readRecords(user, 'settings');
  expect(settings.sellSpreadPctByGroup).toEqual({ bar: 0 });
});

test('a 21st item on the free plan is rejected with itemLimitReached', async () => {
  const items = Array.from({ length: 20 }, () => buildItem());

  const { device } = await replayEdit({ items }, (services) =>
    addItem(services, buildItemFields()),
  );

  expect(device.select(selectRejectedMutations)).toMatchObject([
    { rejectionCode: 'itemLimitReached' },
  ]);
});

test.each([
  ['that the rules deny', { defaultSellSpreadPct: 99 }, 'permissionDenied'],
  ['that Firestore cannot store', { timezone: undefined }, 'invalidArgument'],
])('a mutation %s does not block the next one', async (description, fields, rejectionCode) => {
  const { user, device } = await replayEdit({}, async (services) => {
    await updateSettings(services, fields);
    await addItem(services, buildItemFields());
  });

  expect(device.select(selectRejectedMutations)).toMatchObject([{ rejectionCode }]);
  expect(await readActiveItemCount(user)).toBe(1);
});

test('edits made with a clock that is an hour fast apply in order, at server time', async () => {
  const item = buildItem();

  const { user } = await replayEdit({ items: [item] }, async (device) => {
    device.network.setOnline(false);
    device.clock.advanceBy(HOUR_MS);
    await updateItem(device, item, { name: 'First' });
    await updateItem(device, item, { name: 'Second' });
  });

  const [{ name, updatedAt }] = await readRecords(user, 'items');
  expect(name).toBe('Second');
  expect(updatedAt).toBeLessThanOrEqual(Date.now());
});

test('today’s snapshot holds the value after a change', async () => {
  const { device } = await replayEdit({}, (services) => {
    services.store.dispatch(pricesUpdated({ quotes: buildQuotes() }));
    return addItem(services, buildItemFields());
  });

  device.appState.setStatus('background');
  await waitForState(device.store, selectLatestSnapshot);

  expect(device.select(selectLatestSnapshot)).toMatchObject({
    date: getLocalDate(Date.now()),
    marketValueCents: 73_200,
    saleValueCents: 71_004,
    costCents: 50_000,
  });
});

describe('when Firestore is unreachable on a device that reports a connection', () => {
  async function startDisconnectedDevice(user) {
    const device = await startDevice(user);
    device.network.setOnline(false);
    // The emulator keeps the listeners of a stream that closes before it has removed them.
    await waitForListeners(device.firestore, user.userId);
    await disableNetwork(device.firestore);
    device.network.setOnline(true);
    await waitForState(device.store, selectSyncErrorCode);
    return device;
  }

  test('sync fails with networkUnavailable', async () => {
    const device = await startDisconnectedDevice(await server.seedUser());

    expect(device.select(selectSyncErrorCode)).toBe('networkUnavailable');
  });

  test('the device catches up by itself afterwards', async () => {
    const user = await server.seedUser();
    const otherDevice = await startDevice(user);
    const device = await startDisconnectedDevice(user);
    await addItem(otherDevice, buildItemFields());
    await syncDevice(otherDevice);

    await enableNetwork(device.firestore);
    await syncDevice(device);

    expect(device.select(selectActiveItemCount)).toBe(1);
  });
});
