import { act, waitFor } from '@testing-library/react-native';
import { launchApp } from '../support/launchApp.js';
import { createPriceJobDriver } from '../support/priceJob.js';
import { setUpTestServer } from '../support/serverHooks.js';
import { setSwitch } from '../support/setSwitch.js';

const server = setUpTestServer();
const { getMessages, readRecords, runJobAt, runTicks, seedUserWithAlerts } =
  createPriceJobDriver(server);

test('with quiet hours from 22:00 to 07:00, an alert that fires at 23:00 arrives at 07:00', async () => {
  const user = await seedUserWithAlerts();
  await launchApp(server, { user, route: { name: 'Alerts' } });
  await setSwitch('Quiet hours', true);
  await waitFor(async () =>
    expect(await readRecords(user, 'settings')).toMatchObject([
      { quietStart: '22:00', quietEnd: '07:00' },
    ]),
  );

  server.context.clock.setTime(Date.parse('2027-01-07T22:58+01:00'));
  await act(() => runTicks(109, 111));
  await act(() => runJobAt(Date.parse('2027-01-08T06:59+01:00')));
  expect(getMessages()).toEqual([]);

  await act(() => runJobAt(Date.parse('2027-01-08T07:00+01:00')));
  expect(getMessages()).toMatchObject([{ title: 'Gold above €110.00/g' }]);
});
