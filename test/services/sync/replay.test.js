import {
  getCollectionPath,
  getItemCounterPath,
  getSettingsPath,
} from '../../../core/account/documentPaths.js';
import {
  addItem,
  deleteItem,
  deleteSale,
  recordSale,
  updateItem,
  updateSettings,
} from '../../../src/services/portfolio/portfolioActions.js';
import { startSync } from '../../../src/services/sync/startSync.js';
import {
  selectPendingMutations,
  selectRejectedMutations,
} from '../../../src/store/mutationsSlice.js';
import { selectIsPortfolioLoaded } from '../../../src/store/replicaSlice.js';
import { sessionStarted } from '../../../src/store/sessionSlice.js';
import { createFakeBasePlatform } from '../../fakes/platform/basePlatform.js';
import { buildItem, buildItemFields, buildSale } from '../../support/builders.js';
import { createDeviceServices } from '../../support/emulatorDevice.js';
import { setUpTestServer } from '../../support/serverHooks.js';
import { waitForState } from '../../support/waitForState.js';

const server = setUpTestServer();

/** Runs `performEdit` on a synced device and waits until its queue is empty. */
async function replayEdit(records, performEdit) {
  const user = await server.seedUser(records);
  const services = await createDeviceServices(server, { platform: createFakeBasePlatform(), user });
  services.store.dispatch(sessionStarted(user));
  const stopSync = startSync(services, user.userId);
  await waitForState(services.store, selectIsPortfolioLoaded);
  await performEdit(services);
  await waitForState(services.store, (state) => selectPendingMutations(state).length === 0);
  stopSync();
  return {
    rejectedMutations: selectRejectedMutations(services.store.getState()),
    items: await server.readCollection(getCollectionPath(user.userId, 'items')),
    counter: await server.readDocument(getItemCounterPath(user.userId)),
    settings: await server.readDocument(getSettingsPath(user.userId)),
  };
}

test('adding an item increments the item counter', async () => {
  const { counter } = await replayEdit({}, (services) => addItem(services, buildItemFields()));

  expect(counter.activeItemCount).toBe(1);
});

test('an edit reaches the server', async () => {
  const item = buildItem();

  const { items } = await replayEdit({ items: [item] }, (services) =>
    updateItem(services, item, { unitPrice: 450.5 }),
  );

  expect(items).toMatchObject([{ unitPrice: 450.5 }]);
});

test('deleting an item leaves a tombstone', async () => {
  const item = buildItem();

  const { items } = await replayEdit({ items: [item] }, (services) =>
    deleteItem(services, item.id),
  );

  expect(items).toMatchObject([{ deletedAt: expect.any(Number) }]);
});

test('selling the last piece decrements the item counter', async () => {
  const item = buildItem();

  const { counter } = await replayEdit({ items: [item] }, (services) =>
    recordSale(services, item.id, buildSale()),
  );

  expect(counter.activeItemCount).toBe(0);
});

test('deleting a sale restores quantityRemaining', async () => {
  const item = buildItem({ quantityRemaining: 0 });
  const sale = buildSale({ itemId: item.id });

  const { items } = await replayEdit({ items: [item], sales: [sale] }, (services) =>
    deleteSale(services, sale),
  );

  expect(items).toMatchObject([{ quantityRemaining: 1 }]);
});

test('a spread override reaches the server', async () => {
  const { settings } = await replayEdit({}, (services) =>
    updateSettings(services, { sellSpreadPctByGroup: { bar: 0 } }),
  );

  expect(settings.sellSpreadPctByGroup).toEqual({ bar: 0 });
});

test('a 21st item on the free plan is rejected with itemLimitReached', async () => {
  const items = Array.from({ length: 20 }, () => buildItem());

  const { rejectedMutations } = await replayEdit({ items }, (services) =>
    addItem(services, buildItemFields()),
  );

  expect(rejectedMutations).toMatchObject([{ rejectionCode: 'itemLimitReached' }]);
});
