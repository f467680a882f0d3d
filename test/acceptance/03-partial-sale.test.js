import { screen, waitFor } from '@testing-library/react-native';
import { getRecordPath } from '../../core/account/documentPaths.js';
import { buildItem } from '../support/builders.js';
import { submitSale } from '../support/itemSteps.js';
import { launchApp } from '../support/launchApp.js';
import { setUpTestServer } from '../support/serverHooks.js';

const server = setUpTestServer();

test('selling 2 of 5 leaves 3 and lists the sale in the history', async () => {
  const item = buildItem({ quantity: 5 });
  const user = await server.seedUser({ items: [item] });
  await server.seedPrices();
  await launchApp(server, { user, route: { name: 'ItemDetail', params: { itemId: item.id } } });

  await submitSale({ quantity: '2', proceeds: '1400' });

  expect(await screen.findByText('3 of 5')).toBeOnTheScreen();
  expect(screen.getByText('Sold 2 for €1,400.00')).toBeOnTheScreen();
  await waitFor(async () => {
    expect(await server.readDocument(getRecordPath(user.userId, 'items', item.id))).toMatchObject({
      quantityRemaining: 3,
    });
  });
});
