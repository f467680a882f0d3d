import { act, screen, waitFor } from '@testing-library/react-native';
import { getCollectionPath } from '../../core/account/documentPaths.js';
import { navigationRef } from '../../src/navigation/navigationRef.js';
import { selectSyncStatus } from '../../src/store/mutationsSlice.js';
import { selectPortfolioValue, selectSales } from '../../src/store/portfolioSelectors.js';
import { setUpPin, submitSignIn, submitSignUp } from '../support/accountSteps.js';
import { buildItem } from '../support/builders.js';
import { fillField, pressButton } from '../support/interactions.js';
import { launchApp } from '../support/launchApp.js';
import { generatePortfolio } from '../support/portfolios.js';
import { setUpTestServer } from '../support/serverHooks.js';

const server = setUpTestServer();

async function launchOnDeleteAccount(portfolio) {
  await server.seedPrices();
  const user = await server.seedUser({ plan: 'trial', ...portfolio });
  return { user, services: await launchApp(server, { user, route: { name: 'DeleteAccount' } }) };
}

async function confirmDeletion({ password }) {
  await fillField('Type DELETE to confirm', 'DELETE');
  await fillField('Password', password);
  await pressButton('Delete my account');
  await screen.findByRole('heading', { name: 'Account deleted' });
  await pressButton('Done');
}

async function launchAndDeleteAccount() {
  const { user, services } = await launchOnDeleteAccount({ items: [buildItem()] });
  await confirmDeletion(user);
  return { user, services };
}

test('after deletion the user is signed out and signing in fails with "Account not found"', async () => {
  const { user } = await launchAndDeleteAccount();

  await submitSignIn(user);

  expect(await screen.findByText('Account not found, or the password is wrong.')).toBeVisible();
});

test('deletion clears the server, the device and the widget', async () => {
  const { user, services } = await launchAndDeleteAccount();
  const { fileSystem, keyValueStorage, widgetModule } = services;

  await waitFor(() => expect(widgetModule.writtenValues.at(-1).state).toBe('signedOut'));
  const storedKeys = [...fileSystem.entries.keys(), ...keyValueStorage.entries.keys()];
  expect(storedKeys.filter((key) => key.includes(user.userId))).toEqual([]);
  expect(await server.readCollection(getCollectionPath(user.userId, 'items'))).toEqual([]);
});

test('a backup of 140 items saved before the deletion restores into a new account', async () => {
  const portfolio = generatePortfolio({ itemCount: 140 });
  const { user, services } = await launchOnDeleteAccount(portfolio);
  const { store, filePicker, sharing } = services;
  const expectedValue = selectPortfolioValue(store.getState());
  await pressButton('Save a backup');
  await screen.findByText('140 items');
  await pressButton('Save a backup');
  await pressButton('Back');
  await confirmDeletion(user);
  await submitSignUp(user);
  await setUpPin();

  [filePicker.nextFile] = sharing.sharedFiles;
  await act(async () => navigationRef.navigate('Backup'));
  await pressButton(/^Restore from a backup/);
  await pressButton('Restore with Premium');
  await pressButton('Start 7-day free trial');
  await pressButton('Restore');
  await screen.findByText('Backup restored');
  await waitFor(() => expect(selectSyncStatus(store.getState())).toBe('synced'));

  expect(selectPortfolioValue(store.getState())).toMatchObject({
    costCents: expectedValue.costCents,
    marketValueCents: expectedValue.marketValueCents,
  });
  expect(selectSales(store.getState())).toHaveLength(portfolio.sales.length);
});
