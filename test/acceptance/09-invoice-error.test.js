import { screen } from '@testing-library/react-native';
import { pressButton } from '../support/interactions.js';
import { launchApp } from '../support/launchApp.js';
import { setUpTestServer } from '../support/serverHooks.js';

const server = setUpTestServer();

async function scanWithFailingReader() {
  server.context.invoiceReader.isFailing = true;
  await server.seedPrices();
  await launchApp(server, {
    user: await server.seedUser({ plan: 'trial' }),
    route: { name: 'InvoiceScan' },
  });
  await pressButton('Agree and continue');
  await pressButton('Take photo');
}

test('an error from the invoice reader shows "Couldn\'t read invoice" with Retry', async () => {
  await scanWithFailingReader();

  expect(await screen.findByText("Couldn't read invoice")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('Retry reads the same photo once the reader recovers', async () => {
  await scanWithFailingReader();
  await screen.findByText("Couldn't read invoice");
  server.context.invoiceReader.isFailing = false;

  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: 'Add all' })).toBeEnabled();
});
