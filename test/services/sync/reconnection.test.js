import { HOUR_MS } from '../../../core/dates/calendarDate.js';
import { AppError } from '../../../core/errors/appError.js';
import { updateItem, updateSettings } from '../../../src/services/portfolio/portfolioActions.js';
import { getServerTimeMs } from '../../../src/services/sync/serverTime.js';
import { selectRejectedMutations, selectSyncErrorCode } from '../../../src/store/mutationsSlice.js';
import { NOW_MS, buildItem } from '../../support/builders.js';
import { syncDevice } from '../../support/syncDevice.js';
import { waitForState } from '../../support/waitForState.js';
import { startVersionedDevice } from './versionedDevice.js';

const ITEM = buildItem();

let server;
let device;

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW_MS, doNotFake: ['setImmediate', 'nextTick'] });
  ({ server, device } = await startVersionedDevice([ITEM]));
});

afterEach(() => {
  device.stop();
  jest.useRealTimers();
});

describe('an offline edit that syncs after a later edit of its record', () => {
  beforeEach(() => device.network.setOnline(false));

  function commitLaterEdit(type, fields) {
    jest.advanceTimersByTime(100);
    server.commitMutation({ type, updatedAt: Date.now(), payload: { itemId: ITEM.id, fields } });
  }

  test('is merged if they change different fields of an item', async () => {
    await updateItem(device, ITEM, { notes: 'Earlier' });
    commitLaterEdit('updateItem', { name: 'Later' });

    await syncDevice(device);

    expect(server.records.items[ITEM.id]).toMatchObject({ notes: 'Earlier', name: 'Later' });
  });

  test('is merged if they change different settings', async () => {
    await updateSettings(device, { sellSpreadPctByGroup: { bar: 1 } });
    commitLaterEdit('updateSettings', { language: 'it' });

    await syncDevice(device);

    expect(server.records.settings).toMatchObject({
      sellSpreadPctByGroup: { bar: 1 },
      language: 'it',
    });
  });

  test('is superseded if they share one field', async () => {
    await updateItem(device, ITEM, { name: 'Earlier', notes: 'Earlier' });
    commitLaterEdit('updateItem', { name: 'Later' });

    await syncDevice(device);

    expect(device.select(selectRejectedMutations)).toMatchObject([{ rejectionCode: 'superseded' }]);
  });

  test('is not applied again if its response was lost and the later edit reverted it', async () => {
    jest
      .spyOn(device.backend.records, 'commitMutation')
      .mockImplementationOnce(async (mutation) => {
        server.commitMutation(mutation);
        throw new AppError('networkUnavailable', 'the response was lost');
      });
    await updateItem(device, ITEM, { name: 'Earlier' });
    device.network.setOnline(true);
    await waitForState(device.store, selectSyncErrorCode);
    commitLaterEdit('updateItem', { name: ITEM.name });

    jest.advanceTimersByTime(1000);
    await syncDevice(device);

    expect(server.records.items[ITEM.id].name).toBe(ITEM.name);
  });
});

describe('on returning from the background', () => {
  test.each([HOUR_MS, -HOUR_MS])('a device clock set by %i ms is corrected', async (changeMs) => {
    device.appState.setStatus('background');
    device.clock.advanceBy(changeMs);

    device.appState.setStatus('active');
    await syncDevice(device);

    expect(getServerTimeMs(device)).toBe(Date.now());
  });

  test('a short absence, as for the camera, keeps the connection', () => {
    const callFunction = jest.spyOn(device.backend, 'callFunction');
    device.appState.setStatus('background');
    jest.advanceTimersByTime(30_000);

    device.appState.setStatus('active');

    expect(callFunction).not.toHaveBeenCalled();
  });
});
