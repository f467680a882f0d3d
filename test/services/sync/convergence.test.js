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

const SIMULATION_COUNT = 60;

// Each builder gets a random item and sale of the device's view, a new id and a random integer.
const PAYLOAD_BUILDERS = {
  createItem: ({ id }) => ({ itemId: id, fields: buildItemFields({ quantity: 5 }) }),
  updateItem: ({ item, id, value }) => ({
    itemId: item?.id,
    fields: value % 2 === 0 ? { name: id, quantity: 2 + value } : { totalFees: value % 3 },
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

/** Returns the createItem mutations among `confirmedMutations` whose item the device lacks. */
function listMissingCreations({ services }, confirmedMutations) {
  if (!services.select(selectIsLocalDataOpen)) {
    return [];
  }
  const { items } = services.select(selectRecords);
  return confirmedMutations.filter(
    ({ type, payload }) => type === 'createItem' && !items[payload.itemId],
  );
}

/** Runs `steps` on two devices, then lets both sync. */
async function runSimulation(steps) {
  jest.setSystemTime(NOW_MS);
  const server = createVersionedServer({ items: [buildItem({ id: 'shared', quantity: 5 })] });
  const devices = ['first', 'second'].map((name) => createSteppedDevice(server, name));
  const mutationsByDevice = [[], []];
  const missingCreations = [];
  await runUntilSynced(devices);

  for (const step of steps) {
    const device = devices[step.deviceIndex];
    const confirmedMutations = mutationsByDevice[step.deviceIndex];
    const runAction = STEP_ACTIONS[step.action] ?? enqueueEdit;
    runAction(device, step, confirmedMutations);
    await flushPromises();
    missingCreations.push(...listMissingCreations(device, confirmedMutations));
  }
  await runUntilSynced(devices);
  devices.forEach((device) => device.services.stop());
  return { server, devices, confirmedMutations: mutationsByDevice.flat(), missingCreations };
}

// Each test checks one property of the same seeded simulations.
const simulations = [];

beforeAll(async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
  for (const steps of fc.sample(stepsArbitrary, SIMULATION_COUNT)) {
    simulations.push(await runSimulation(steps));
  }
  jest.useRealTimers();
});

test('both devices converge on the server’s records', () => {
  for (const { server, devices } of simulations) {
    const { account, snapshots, ...expectedRecords } = server.records;

    const recordsByDevice = devices.map(({ services }) => services.select(selectRecords));

    expect(recordsByDevice).toEqual([expectedRecords, expectedRecords]);
  }
});

test('every confirmed edit is applied or shown as not applied', () => {
  for (const { server, devices, confirmedMutations } of simulations) {
    const rejectedIds = devices
      .flatMap(({ services }) => services.select(selectRejectedMutations))
      .map(({ id }) => id);

    const settledIds = [
      ...server.appliedMutationIds,
      ...server.redundantMutationIds,
      ...rejectedIds,
    ];

    expect(confirmedMutations.filter(({ id }) => !settledIds.includes(id))).toEqual([]);
  }
});

test('no edit is applied twice', () => {
  for (const { server } of simulations) {
    expect(server.appliedMutationIds).toEqual([...new Set(server.appliedMutationIds)]);
  }
});

test('a confirmed new item never leaves its device’s records', () => {
  expect(simulations.flatMap(({ missingCreations }) => missingCreations)).toEqual([]);
});
