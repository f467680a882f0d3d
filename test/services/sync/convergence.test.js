import fc from 'fast-check';
import { AppError } from '../../../core/errors/appError.js';
import {
  selectIsLocalDataOpen,
  selectRejectedMutations,
  selectSyncStatus,
} from '../../../src/store/mutationsSlice.js';
import { selectItems, selectRecords, selectSales } from '../../../src/store/portfolioSelectors.js';
import { createVersionedServer } from '../../fakes/backend/versionedServer.js';
import { NOW_MS, buildItem, buildItemFields, buildSale } from '../../support/builders.js';
import { CHANNEL_NAMES, createSteppedDevice } from './steppedDevice.js';

// Each builder gets a random item and sale of the device's view, a new id and a random integer.
const PAYLOAD_BUILDERS = {
  createItem: ({ id }) => ({ itemId: id, fields: buildItemFields({ quantity: 5 }) }),
  updateItem: ({ item, id, value }) => ({
    itemId: item?.id,
    fields: { name: id, quantity: 2 + value },
  }),
  deleteItem: ({ item }) => ({ itemId: item?.id }),
  createSale: ({ item, id, value }) => ({
    saleId: id,
    itemId: item?.id,
    fields: buildSale({ quantity: 1 + (value % 3) }),
  }),
  deleteSale: ({ sale }) => ({ saleId: sale?.id, itemId: sale?.itemId }),
  updateSettings: ({ value }) => ({ fields: { defaultSellSpreadPct: value } }),
  importItems: ({ id }) => ({
    batchId: id,
    source: 'spreadsheet',
    fileName: null,
    rows: [buildItemFields()],
  }),
  deleteItems: ({ item }) => ({ itemIds: item ? [item.id] : [] }),
};

const STEP_ACTIONS = {
  runOperation: (device, { value }) =>
    device.runNextOperation(CHANNEL_NAMES[value % CHANNEL_NAMES.length]),
  dropConnection: (device) => device.dropConnection(),
  setOnline: (device, { value }) => device.services.network.setOnline(value > 2),
  restart: (device) => device.restart(),
  advanceTime: (device, { value }) => jest.advanceTimersByTime(1000 * (value + 1)),
};

const stepArbitrary = fc.record({
  action: fc.oneof(
    { arbitrary: fc.constant('runOperation'), weight: 30 },
    { arbitrary: fc.constantFrom(...Object.keys(PAYLOAD_BUILDERS)), weight: 3 },
    { arbitrary: fc.constantFrom(...Object.keys(STEP_ACTIONS)), weight: 3 },
    { arbitrary: fc.constant('advanceTime'), weight: 1 },
  ),
  deviceIndex: fc.nat(1),
  value: fc.nat(7),
});
const stepsArbitrary = fc.noBias(fc.array(stepArbitrary, { minLength: 300, maxLength: 300 }));

function flushPromises() {
  return new Promise(setImmediate);
}

/** Adds the mutation to `confirmedMutations` once the app would confirm it to the user. */
function enqueueEdit({ services }, { action: type, value }, confirmedMutations) {
  const pickRecord = (records) => records[value % records.length];
  const payload = PAYLOAD_BUILDERS[type]({
    item: pickRecord(services.select(selectItems)),
    sale: pickRecord(services.select(selectSales)),
    id: services.createId(),
    value,
  });
  services.mutationQueue.enqueueMutation(type, payload).then(
    (mutation) => confirmedMutations.push(mutation),
    (error) => expect(error).toBeInstanceOf(AppError),
  );
}

async function runUntilSynced(devices) {
  const isSynced = (device) =>
    !device.hasPendingOperations() && device.services.select(selectSyncStatus) === 'synced';
  while (!devices.every(isSynced)) {
    for (const device of devices) {
      device.services.network.setOnline(true);
      CHANNEL_NAMES.forEach(device.runNextOperation);
    }
    jest.advanceTimersByTime(500);
    await flushPromises();
  }
}

/** Runs `steps` on two devices, then lets both sync. `onStep` gets the simulation after each step. */
async function runSimulation(steps, onStep = () => {}) {
  jest.setSystemTime(NOW_MS);
  const server = createVersionedServer({ items: [buildItem({ id: 'shared', quantity: 5 })] });
  const devices = ['first', 'second'].map((name) => createSteppedDevice(server, name));
  const simulation = { server, devices, confirmedMutationsByDevice: [[], []] };
  await runUntilSynced(devices);

  for (const step of steps) {
    const runAction = STEP_ACTIONS[step.action] ?? enqueueEdit;
    runAction(
      devices[step.deviceIndex],
      step,
      simulation.confirmedMutationsByDevice[step.deviceIndex],
    );
    await flushPromises();
    onStep(simulation);
  }
  await runUntilSynced(devices);
  devices.forEach((device) => device.services.stop());
  return simulation;
}

function assertForAnySteps(checkSteps) {
  return fc.assert(fc.asyncProperty(stepsArbitrary, checkSteps), {
    numRuns: 60,
    endOnFailure: true,
  });
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] }));
afterEach(() => jest.useRealTimers());

test('both devices converge on the server’s records', () =>
  assertForAnySteps(async (steps) => {
    const { server, devices } = await runSimulation(steps);

    const { account, snapshots, ...expectedRecords } = server.records;
    for (const { services } of devices) {
      expect(services.select(selectRecords)).toEqual(expectedRecords);
    }
  }));

test('every confirmed edit is applied once or shown as not applied', () =>
  assertForAnySteps(async (steps) => {
    const { server, devices, confirmedMutationsByDevice } = await runSimulation(steps);

    const rejectedMutations = devices.flatMap(({ services }) =>
      services.select(selectRejectedMutations),
    );
    const settledIds = [
      ...server.appliedMutationIds,
      ...server.redundantMutationIds,
      ...rejectedMutations.map(({ id }) => id),
    ];
    expect(confirmedMutationsByDevice.flat().filter(({ id }) => !settledIds.includes(id))).toEqual(
      [],
    );
    expect(server.appliedMutationIds).toEqual([...new Set(server.appliedMutationIds)]);
  }));

test('a confirmed new item never leaves its device’s records', () =>
  assertForAnySteps(async (steps) => {
    const missingMutations = [];

    await runSimulation(
      steps,
      ({ devices: [{ services }], confirmedMutationsByDevice: [mutations] }) => {
        if (services.select(selectIsLocalDataOpen)) {
          const { items } = services.select(selectRecords);
          missingMutations.push(
            ...mutations.filter(
              ({ type, payload }) => type === 'createItem' && !items[payload.itemId],
            ),
          );
        }
      },
    );

    expect(missingMutations).toEqual([]);
  }));
