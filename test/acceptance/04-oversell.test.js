import { screen } from '@testing-library/react-native';
import { getCollectionPath } from '../../core/account/documentPaths.js';
import { selectPendingMutations } from '../../src/store/mutationsSlice.js';
import { buildItem } from '../support/builders.js';
import { submitSale } from '../support/itemSteps.js';
import { launchApp } from '../support/launchApp.js';
import { setUpTestServer } from '../support/serverHooks.js';

const server = setUpTestServer();

test('selling 4 of 3 shows an error and saves nothing', async () => {
  const item = buildItem({ quantity: 3 });
  const user = await server.seedUser({ items: [item] });
  await server.seedPrices();
  const { store } = await launchApp(server, {
    user,
    route: { name: 'ItemDetail', params: { itemId: item.id } },
  });

  await submitSale({ quantity: '4', proceeds: '2800' });

  expect(screen.getByText('That is more than you have left.')).toBeOnTheScreen();
  expect(selectPendingMutations(store.getState())).toEqual([]);
  expect(await server.readCollection(getCollectionPath(user.userId, 'sales'))).toEqual([]);
});
