import { screen, waitFor } from '@testing-library/react-native';
import { getCollectionPath } from '../../core/account/documentPaths.js';
import { submitSignIn } from '../support/accountSteps.js';
import { buildItem } from '../support/builders.js';
import { fillField, pressButton } from '../support/interactions.js';
import { launchApp } from '../support/launchApp.js';
import { setUpTestServer } from '../support/serverHooks.js';

const server = setUpTestServer();

async function launchAndDeleteAccount() {
  await server.seedPrices();
  const user = await server.seedUser({ plan: 'trial', items: [buildItem()] });
  const services = await launchApp(server, { user, route: { name: 'DeleteAccount' } });
  await fillField('Type DELETE to confirm', 'DELETE');
  await fillField('Password', user.password);
  await pressButton('Delete my account');
  await screen.findByRole('heading', { name: 'Account deleted' });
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
