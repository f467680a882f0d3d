import { screen, waitFor } from '@testing-library/react-native';
import { getCollectionPath } from '../../core/account/documentPaths.js';
import { fillField, pressButton } from '../support/interactions.js';
import { launchApp } from '../support/launchApp.js';
import { setUpTestServer } from '../support/serverHooks.js';

const server = setUpTestServer();

async function addSovereign() {
  await server.seedPrices({ goldEurPerGram: 100 });
  const user = await server.seedUser();
  await launchApp(server, { user });
  await pressButton('Add item');
  await pressButton('Sovereign');
  await fillField('Price for one', '500');
  await pressButton('Save item');
  await screen.findByText('Item added');
  return user;
}

test('a sovereign bought at €500 sells for €710.04 and gains €210.04 at €100/g', async () => {
  await addSovereign();

  await pressButton('Sovereign');

  expect(screen.getByText('€710.04')).toBeOnTheScreen();
  expect(screen.getByText('+€210.04')).toBeOnTheScreen();
});

test('the sovereign reaches Firestore', async () => {
  const { userId } = await addSovereign();

  await waitFor(async () => {
    expect(await server.readCollection(getCollectionPath(userId, 'items'))).toMatchObject([
      { fineGoldGrams: 7.32, unitPrice: 500 },
    ]);
  });
});
