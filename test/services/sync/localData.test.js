import { readFileSync } from 'node:fs';
import {
  addItem,
  deleteItem,
  importItems,
  recordSale,
  updateItem,
} from '../../../src/services/portfolio/portfolioActions.js';
import { writeEncryptedValue } from '../../../src/services/storage/encryptedStorage.js';
import { deleteStoredMutations } from '../../../src/services/sync/mutationStorage.js';
import {
  selectPendingMutations,
  selectRejectedMutations,
  selectSyncErrorCode,
} from '../../../src/store/mutationsSlice.js';
import { selectItems } from '../../../src/store/portfolioSelectors.js';
import { pricesUpdated } from '../../../src/store/pricesSlice.js';
import {
  NOW_MS,
  USER,
  buildItem,
  buildItemFields,
  buildQuotes,
  buildSale,
} from '../../support/builders.js';
import { saveReplica, syncDevice, waitForLocalData } from '../../support/syncDevice.js';
import { waitForState } from '../../support/waitForState.js';
import { startVersionedDevice } from './versionedDevice.js';

const ITEM = buildItem({ quantity: 5, seller: 'Banco Aureo' });
const IMPORT = { source: 'spreadsheet', rows: [buildItemFields({ seller: 'Banco Aureo' })] };

let server;
let device;

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW_MS, doNotFake: ['setImmediate', 'nextTick'] });
  ({ server, device } = await startVersionedDevice([ITEM]));
  await saveReplica(device);
  device.network.setOnline(false);
});

afterEach(() => {
  device.stop();
  jest.useRealTimers();
});

async function restartDevice() {
  device = device.restart();
  await waitForLocalData(device);
}

describe('after a cold start with no network', () => {
  test('the portfolio shows with its pending edits', async () => {
    await recordSale(device, ITEM.id, buildSale({ quantity: 2 }));

    await restartDevice();

    expect(device.select(selectItems)).toMatchObject([{ id: ITEM.id, quantityRemaining: 3 }]);
  });

  test('a new edit replays after the earlier ones', async () => {
    const itemId = await addItem(device, buildItemFields());
    await restartDevice();
    await recordSale(device, itemId, buildSale());
    await restartDevice();

    await syncDevice(device);

    expect(server.records.items[itemId].quantityRemaining).toBe(0);
  });

  test('an edit that committed before the replica was saved still shows', async () => {
    await updateItem(device, ITEM, { name: 'Renamed' });
    await syncDevice(device);
    device.network.setOnline(false);

    await restartDevice();

    expect(device.select(selectItems)).toMatchObject([{ name: 'Renamed' }]);
  });

  test('a version 1 replica and queue open', async () => {
    const { values, files } = JSON.parse(
      readFileSync('test/fixtures/storedFormats/device.v1.json'),
    );
    Object.entries(values).forEach(([key, value]) =>
      device.keyValueStorage.entries.set(key, value),
    );
    Object.entries(files).forEach(([uri, base64]) =>
      device.fileSystem.entries.set(uri, Buffer.from(base64, 'base64')),
    );

    await restartDevice();

    expect(device.select(selectItems)).toMatchObject([
      { name: 'Sterlina di papà', notes: 'Committed', quantityRemaining: 2 },
      { name: 'Imported' },
    ]);
    expect(device.select(selectRejectedMutations)).toMatchObject([{ rejectionCode: 'superseded' }]);
  });
});

test('the queue and the replica hold nothing in clear text', async () => {
  await addItem(device, IMPORT.rows[0]);
  await importItems(device, IMPORT);

  const storedTexts = [
    ...[...device.keyValueStorage.entries.values()].map(
      (value) => value + Buffer.from(value, 'base64'),
    ),
    ...[...device.fileSystem.entries.values()].map((bytes) => Buffer.from(bytes).toString()),
  ];

  expect(storedTexts).toEqual(
    Array(4).fill(expect.not.stringMatching(/Banco Aureo|schemaVersion/)),
  );
});

test('a committed entry is deleted once the replica is saved', async () => {
  await addItem(device, buildItemFields());
  await syncDevice(device);

  await saveReplica(device);

  expect(await device.keyValueStorage.getAllKeys()).toEqual([]);
});

test('deleteStoredMutations deletes entries and payload files', async () => {
  await importItems(device, IMPORT);

  await deleteStoredMutations(device, USER.userId);

  const storedNames = [
    ...device.keyValueStorage.entries.keys(),
    ...device.fileSystem.entries.keys(),
  ];
  expect(storedNames).toEqual([expect.stringMatching(/replica$/)]);
});

test('an edit that cannot be stored is not confirmed or shown', async () => {
  jest.spyOn(device.keyValueStorage, 'setItem').mockRejectedValue(new Error('the disk is full'));

  await expect(addItem(device, buildItemFields())).rejects.toMatchObject({ code: 'storageFailed' });

  expect(device.select(selectItems)).toHaveLength(1);
});

test('a session failure during replay leaves the mutation pending', async () => {
  jest
    .spyOn(device.backend.records, 'commitMutation')
    .mockRejectedValue({ code: 'sessionRevoked' });
  await addItem(device, buildItemFields());

  device.network.setOnline(true);
  await waitForState(device.store, selectSyncErrorCode);

  expect(device.select(selectPendingMutations)).toHaveLength(1);
});

test('a damaged replica is synced again in full', async () => {
  const [[uri, bytes]] = device.fileSystem.entries;
  device.fileSystem.entries.set(uri, bytes.slice(0, -1));
  jest.advanceTimersByTime(60_000);
  await restartDevice();

  await syncDevice(device);

  expect(device.select(selectItems)).toMatchObject([{ id: ITEM.id }]);
});

test('a relaunch does not read the last edit again', async () => {
  device.store.dispatch(pricesUpdated({ quotes: buildQuotes() }));
  await recordSale(device, ITEM.id, buildSale());
  await syncDevice(device);
  jest.advanceTimersByTime(6000);
  await saveReplica(device);

  await restartDevice();
  await syncDevice(device);

  expect(server.initialReadCount).toBe(0);
});

describe('an unreadable queue entry', () => {
  const getEntryKey = () => [...device.keyValueStorage.entries.keys()][0];

  test.each([
    ['that is damaged', () => device.keyValueStorage.setItem(getEntryKey(), 'AAAA')],
    [
      'without its payload file',
      () => device.fileSystem.deleteDirectory(device.fileSystem.getPrivateUri('mutations')),
    ],
    [
      'of a later schemaVersion',
      () =>
        writeEncryptedValue(device, getEntryKey(), {
          schemaVersion: 2,
          type: 'deleteItem',
          payload: {},
        }),
    ],
  ])('%s is shown as rejected and does not block the next', async (description, damageEntry) => {
    await importItems(device, IMPORT);
    await damageEntry();
    const itemId = await addItem(device, buildItemFields());
    await restartDevice();

    await syncDevice(device);

    expect(device.select(selectRejectedMutations)).toMatchObject([
      { rejectionCode: 'mutationUnreadable' },
    ]);
    expect(server.records.items).toHaveProperty(itemId);
  });

  test('is pending again once the key is available', async () => {
    await addItem(device, buildItemFields());
    const decrypt = jest.spyOn(device.cipher, 'decrypt').mockRejectedValue(new Error('no key'));
    await restartDevice();
    decrypt.mockRestore();

    await restartDevice();

    expect(device.select(selectPendingMutations)).toMatchObject([{ type: 'createItem' }]);
  });
});

describe('undoing a deletion', () => {
  async function deleteAndWait(durationMs) {
    await syncDevice(device);
    const undoDeletion = await deleteItem(device, ITEM.id, { undoTimeoutMs: 1000 });
    jest.advanceTimersByTime(durationMs);
    return undoDeletion;
  }

  test('within the timeout sends nothing', async () => {
    const undoDeletion = await deleteAndWait(999);

    await undoDeletion();
    await restartDevice();
    await syncDevice(device);

    expect(server.appliedMutationIds).toEqual([]);
  });

  test('after it was sent is rejected with undoExpired', async () => {
    const undoDeletion = await deleteAndWait(1000);

    await expect(undoDeletion()).rejects.toMatchObject({ code: 'undoExpired' });
  });
});
