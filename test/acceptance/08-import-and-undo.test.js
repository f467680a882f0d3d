import '../support/loadPhoneTextCodecs.js';
import { readFileSync } from 'node:fs';
import { screen, waitFor } from '@testing-library/react-native';
import { isActiveItem } from '../../core/items/item.js';
import { selectPendingMutations } from '../../src/store/mutationsSlice.js';
import { selectItems } from '../../src/store/portfolioSelectors.js';
import { createFakePlatform } from '../fakes/platform/createFakePlatform.js';
import { pressButton } from '../support/interactions.js';
import { launchApp } from '../support/launchApp.js';
import { setUpTestServer } from '../support/serverHooks.js';
import { readWidgetDisplay } from '../support/widget.js';

const server = setUpTestServer();

async function importThreeRows() {
  const bytes = new Uint8Array(readFileSync('test/fixtures/import/three-rows-one-invalid.csv'));
  const platform = createFakePlatform({
    pickedFile: { name: 'gold.csv', mimeType: 'text/csv', bytes },
  });
  const user = await server.seedUser({ plan: 'trial' });
  await server.seedPrices();
  const services = await launchApp(server, {
    user,
    platform,
    route: { name: 'SpreadsheetImport' },
  });
  await pressButton('Choose a file');
  await pressButton('Check rows');
  await pressButton('Import 2 items');
  await screen.findByText('2 items added');
  return { user, services };
}

async function readSyncedItems({ userId }, { store }) {
  await waitFor(() => expect(selectPendingMutations(store.getState())).toEqual([]));
  const items = await waitFor(() => server.readCollection(`users/${userId}/items`));
  return items.filter(isActiveItem);
}

test('importing a 3-row spreadsheet with 1 invalid row adds two items', async () => {
  const { user, services } = await importThreeRows();

  expect(await readSyncedItems(user, services)).toMatchObject([
    { typeId: 'sovereign', quantity: 2, unitPrice: 500 },
    { typeId: 'krugerrand_1oz', quantity: 1, unitPrice: 1610.5 },
  ]);
});

test('after "Undo import" both items are gone and the widget shows 0', async () => {
  const { user, services } = await importThreeRows();
  await waitFor(() => expect(readWidgetDisplay(services).valueText).toBe('€4,574'));

  await pressButton('Undo import');
  await screen.findByText('Import undone: 2 items removed.');

  expect(await readSyncedItems(user, services)).toEqual([]);
  expect(selectItems(services.store.getState())).toEqual([]);
  await waitFor(() => expect(readWidgetDisplay(services).valueText).toBe('€0'));
});
