import { act, screen, waitFor } from '@testing-library/react-native';
import { addItem, recordSale, updateItem } from '../../src/services/portfolio/portfolioActions.js';
import { selectSyncStatus } from '../../src/store/mutationsSlice.js';
import { createFakePlatform } from '../fakes/platform/createFakePlatform.js';
import { buildBackupText, buildPickedBackup } from '../support/backupFiles.js';
import { NOW_MS, buildItem, buildItemFields, buildSale } from '../support/builders.js';
import { pressButton } from '../support/interactions.js';
import { buildSamplePortfolio } from '../support/portfolios.js';
import { getCurrentRoute, renderApp } from '../support/renderApp.js';

const ITEM = buildItem({ quantity: 5 });
const SALE_FIELDS = buildSale({ quantity: 3, proceeds: 1950, buyer: 'Banco Aureo' });

const sellItem = (services) => recordSale(services, ITEM.id, SALE_FIELDS);

async function renderRejectedEdit(rejectionCode, performEdit, route = { name: 'SyncStatus' }) {
  const services = await renderApp({ items: [ITEM], route });
  services.backend.records.rejectionCode = rejectionCode;
  await act(() => performEdit(services));
  await screen.findByText(/needs (your )?attention/i);
  services.backend.records.rejectionCode = null;
  return services;
}

describe('Sync status', () => {
  test('shows the time of the last sync', async () => {
    await renderApp({ route: { name: 'SyncStatus' } });

    expect(await screen.findByText('8 Jan, 09:41')).toBeVisible();
  });

  test('lists an offline edit until the device is online again', async () => {
    const services = await renderApp({
      items: [ITEM],
      isOnline: false,
      route: { name: 'SyncStatus' },
    });
    await act(() => sellItem(services));
    await screen.findByText('Sale · Sovereign');

    act(() => services.network.setOnline(true));

    await screen.findByText('Up to date');
    expect(screen.queryByText('Sale · Sovereign')).toBeNull();
  });

  test('shows a rejected sale with its cause and what the user typed', async () => {
    await renderRejectedEdit('exceedsRemaining', sellItem);

    expect(screen.getByText(/Not enough pieces are left/)).toBeVisible();
    expect(screen.getByText('€1,950.00')).toBeVisible();
    expect(screen.getByText('Banco Aureo')).toBeVisible();
  });

  test('applies a superseded edit on request', async () => {
    const { backend } = await renderRejectedEdit('superseded', (services) =>
      updateItem(services, ITEM, { notes: 'Mine' }),
    );

    await pressButton('Apply anyway');

    await screen.findByText('Up to date');
    expect(backend.records.getRecords().items[ITEM.id].notes).toBe('Mine');
  });

  test('discards a rejected edit after a confirmation', async () => {
    await renderRejectedEdit('exceedsRemaining', sellItem);

    await pressButton('Discard');
    await screen.findByText('Discard this change?');
    await pressButton('Discard');

    expect(await screen.findByText('Up to date')).toBeVisible();
  });

  test('leads from an item past the free limit to the Paywall', async () => {
    await renderRejectedEdit('itemLimitReached', (services) =>
      addItem(services, buildItemFields()),
    );

    await pressButton('See Premium');

    expect(getCurrentRoute()).toMatchObject({
      name: 'Paywall',
      params: { feature: 'unlimitedItems' },
    });
  });
});

describe('the Dashboard’s sync notice', () => {
  test('leads to a rejected edit', async () => {
    await renderRejectedEdit('exceedsRemaining', sellItem, null);

    await pressButton('Review');

    expect(await screen.findByText('Sale · Sovereign')).toBeVisible();
  });

  test('retries a failed first sync', async () => {
    const functions = { ensureAccount: { errorCode: 'networkUnavailable' } };
    const { backend } = await renderApp({ items: [ITEM], isSyncPending: true, functions });
    await screen.findByText('Your gold hasn’t loaded yet');
    backend.functions.ensureAccount = { result: { sessionStatus: 'valid', serverTimeMs: NOW_MS } };

    await pressButton('Retry');

    expect(screen.queryByText('Your gold hasn’t loaded yet')).toBeNull();
  });
});

test('a new device shows the latest snapshot, dated, during its first sync', async () => {
  const amounts = { marketValueCents: 2_594_188, saleValueCents: 2_516_363, costCents: 1_392_400 };

  await renderApp({ isSyncPending: true, snapshots: [{ date: '2027-01-05', ...amounts }] });

  expect(await screen.findByText(/5 Jan/)).toBeVisible();
});

describe('Backup', () => {
  const portfolio = buildSamplePortfolio();
  const route = { name: 'Backup' };

  async function saveBackup(platform) {
    const services = await renderApp({ ...portfolio, route }, platform);
    await pressButton('Save a backup');
    await waitFor(() => expect(services.sharing.sharedFiles).toHaveLength(1));
    return services.sharing.sharedFiles[0];
  }

  async function pickBackup(text, scenario) {
    const services = await renderApp({ ...scenario, route, pickedFile: buildPickedBackup(text) });
    await pressButton(/Restore from a backup/);
    return services;
  }

  async function confirmRestore({ store }) {
    await pressButton('Restore');
    await waitFor(() => {
      expect(screen.getByText('Backup restored')).toBeOnTheScreen();
      expect(selectSyncStatus(store.getState())).toBe('synced');
    });
  }

  test('shares a dated JSON file on the free plan', async () => {
    const { fileName, bytes } = await saveBackup();

    expect(fileName).toBe('zecchino-backup-2027-01-08.json');
    expect(Buffer.from(bytes).toString()).toBe(buildBackupText(portfolio));
  });

  test('deletes the exported file at the next launch', async () => {
    const platform = createFakePlatform({ nowMs: NOW_MS });
    const { fileName } = await saveBackup(platform);
    screen.unmount();

    await renderApp({}, platform);

    expect([...platform.fileSystem.entries.keys()].join()).not.toContain(fileName);
  });

  test('hides the weight of the gold while amounts are hidden', async () => {
    await renderApp({ ...portfolio, route, preferences: { areAmountsHidden: true } });

    expect(screen.getByText('Fine gold held')).toBeVisible();
    expect(screen.queryByText(/^223\.52/)).toBeNull();
  });

  test('offers the documents as a ZIP', async () => {
    await renderApp({ route });

    await pressButton(/Save documents as ZIP/);

    expect(getCurrentRoute()).toMatchObject({ name: 'Documents', params: { isAllSelected: true } });
  });

  test('previews what a restore adds before it changes anything', async () => {
    const services = await pickBackup(buildBackupText(portfolio), {
      items: portfolio.items.slice(4),
    });

    expect(await screen.findByText('4 items')).toBeVisible();
    expect(Object.keys(services.backend.records.getRecords().items)).toHaveLength(2);
  });

  test.each([
    ['a new account takes the backup’s settings', [], 'USD'],
    ['an account with items keeps its settings', [ITEM], 'EUR'],
  ])('by default, %s', async (description, items, expectedCurrency) => {
    const services = await pickBackup(
      buildBackupText({ ...portfolio, settings: { currency: 'USD' } }),
      { items },
    );

    await confirmRestore(services);

    expect(services.backend.records.getRecords().settings.currency).toBe(expectedCurrency);
  });

  test('opens the Paywall and changes nothing past the free limit', async () => {
    const items = Array.from({ length: 21 }, () => buildItem());
    const services = await pickBackup(buildBackupText({ items }));

    await pressButton('Restore with Premium');

    expect(getCurrentRoute().name).toBe('Paywall');
    expect(services.backend.records.getRecords().items).toEqual({});
  });

  test('has nothing to restore the second time', async () => {
    await confirmRestore(await pickBackup(buildBackupText(portfolio)));

    await pressButton(/Restore from a backup/);

    expect(await screen.findByText('Nothing to restore')).toBeVisible();
  });

  test('states why a file is rejected', async () => {
    await pickBackup('{"format":"zecchino-backup","schemaVersion":2}');

    expect(await screen.findByText(/newer version of Zecchino/)).toBeVisible();
  });
});
