import { recordSale, updateItem } from '../../../src/services/portfolio/portfolioActions.js';
import { selectActiveItemCount } from '../../../src/store/portfolioSelectors.js';
import { buildItem, buildSale } from '../../support/builders.js';
import { syncDevice } from '../../support/syncDevice.js';
import { setUpEmulatorDevices } from '../sync/emulatorDevices.js';

const { server, startDevice, readRecords, readActiveItemCount } = setUpEmulatorDevices();

async function startExpiredAccount() {
  const items = Array.from({ length: 140 }, () => buildItem());
  const user = await server.seedUser({ plan: 'expired', items });
  return { user, items, device: await startDevice(user) };
}

describe('an expired account with 140 items', () => {
  test('reads every item', async () => {
    const { device } = await startExpiredAccount();

    expect(device.select(selectActiveItemCount)).toBe(140);
  });

  test('edits an item past the free limit', async () => {
    const { user, items, device } = await startExpiredAccount();

    await updateItem(device, items.at(-1), { seller: 'Banco Aureo' });
    await syncDevice(device);

    expect(await readRecords(user, 'items')).toContainEqual(
      expect.objectContaining({ id: items.at(-1).id, seller: 'Banco Aureo' }),
    );
  });

  test('sells an item past the free limit', async () => {
    const { user, items, device } = await startExpiredAccount();

    await recordSale(device, items.at(-1).id, buildSale());
    await syncDevice(device);

    expect(await readActiveItemCount(user)).toBe(139);
  });
});
