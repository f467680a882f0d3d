import { act, screen, waitFor } from '@testing-library/react-native';
import { fillField, pressButton } from '../support/interactions.js';
import { launchApp } from '../support/launchApp.js';
import { createPriceJobDriver } from '../support/priceJob.js';
import { setUpTestServer } from '../support/serverHooks.js';

const server = setUpTestServer();
const { getMessages, readRecords, runTicks } = createPriceJobDriver(server);

test('an alert for gold above €110/g sends one push at €111/g and becomes fired', async () => {
  const user = await server.seedUser({ plan: 'premium' });
  await runTicks(100);
  const { pushNotifications } = await launchApp(server, { user, route: { name: 'Alerts' } });
  await pressButton('New price alert');
  await fillField('Target price', '110');
  await pressButton('Save alert');
  await screen.findByText('10% to go');
  await waitFor(async () => expect(await readRecords(user, 'devices')).toHaveLength(1));

  await act(() => runTicks(111));

  expect(await screen.findByRole('button', { name: 'Re-arm' })).toBeOnTheScreen();
  expect(getMessages()).toMatchObject([
    {
      title: 'Gold above €110.00/g',
      body: 'The price reached €111.00/g.',
      pushTokens: [pushNotifications.pushToken],
    },
  ]);
  expect(await readRecords(user, 'priceAlerts')).toMatchObject([{ state: 'fired' }]);
});
