import { screen } from '@testing-library/react-native';
import { setUpPin, submitSignUp } from '../support/accountSteps.js';
import { launchApp } from '../support/launchApp.js';
import { setUpTestServer } from '../support/serverHooks.js';

const server = setUpTestServer();

test('a new account opens an empty Dashboard with three add actions and a value of 0', async () => {
  await server.seedPrices();
  await launchApp(server);

  await submitSignUp({ email: `${crypto.randomUUID()}@example.com`, password: 'correct-horse' });
  await setUpPin();

  expect(await screen.findByText('What is your gold worth?')).toBeOnTheScreen();
  expect(screen.getByText('€0.00')).toBeOnTheScreen();
  expect(
    screen.getAllByRole('button', { name: /Add item|Scan invoice|Import spreadsheet/ }),
  ).toHaveLength(3);
});
