import { screen } from '@testing-library/react-native';
import { buildAlert } from '../support/alertBuilders.js';
import { buildItem } from '../support/builders.js';
import { fillField, pressButton, pressByRole } from '../support/interactions.js';
import { getCurrentRoute, renderApp } from '../support/renderApp.js';

function renderEditor({ params, ...scenario } = {}) {
  return renderApp({
    route: { name: 'AlertEditor', params },
    plan: 'premium',
    priceAlerts: [buildAlert()],
    functions: { savePriceAlert: {}, deletePriceAlert: {}, registerDevice: {} },
    ...scenario,
  });
}

function listSavedAlerts({ backend }) {
  return backend.calls.filter(({ name }) => name === 'savePriceAlert').map(({ data }) => data);
}

test('shows the live price of the chosen metal', async () => {
  await renderEditor();

  await pressButton('Platinum');

  expect(screen.getByText('€36.01/g')).toBeOnTheScreen();
});

test.each([
  ['+1%', { direction: 'above', threshold: 101 }],
  ['−5%', { direction: 'below', threshold: 95 }],
  ['My break-even · €70.42/g', { direction: 'below', threshold: 70.42 }],
])('the preset %s sets the threshold and the direction', async (label, expectedFields) => {
  const services = await renderEditor({ items: [buildItem()] });

  await pressButton(label);
  await pressButton('Save alert');

  expect(listSavedAlerts(services)).toMatchObject([expectedFields]);
});

test('changing the unit converts the threshold', async () => {
  await renderEditor({ params: { alertId: 'alert-1' } });

  await pressButton('Unit: €/g');
  await pressByRole('radio', /US dollars per troy ounce/);

  expect(screen.getByLabelText('Target price')).toHaveDisplayValue('4276.73');
});

test('reads a decimal comma with three decimals for a gram of silver', async () => {
  const services = await renderEditor({ params: { metal: 'silver' } });

  await fillField('Target price', '1,255');
  await pressButton('Save alert');

  expect(listSavedAlerts(services)).toMatchObject([{ metal: 'silver', threshold: 1.255 }]);
});

test('says so when the price is already past the threshold', async () => {
  await renderEditor();

  await fillField('Target price', '99');

  expect(screen.getByText(/The price is already above this/)).toBeOnTheScreen();
});

test('an invalid threshold shows its error and saves nothing', async () => {
  const services = await renderEditor();

  await fillField('Target price', '1..2');
  await pressButton('Save alert');

  expect(screen.getByRole('alert', { name: 'Enter a number.' })).toBeOnTheScreen();
  expect(listSavedAlerts(services)).toEqual([]);
});

test('a retry after a failed save sends the same alert under the same id', async () => {
  const services = await renderEditor({
    functions: { savePriceAlert: { errorCode: 'networkUnavailable' } },
  });
  await fillField('Target price', '120');
  await pressButton('Save alert');
  await screen.findByText(/Couldn’t reach Zecchino/);

  await pressButton('Save alert');

  const [firstAttempt, secondAttempt] = listSavedAlerts(services);
  expect(secondAttempt).toEqual(firstAttempt);
});

test('saving asks for the notification permission', async () => {
  const { pushNotifications } = await renderEditor({ params: { alertId: 'alert-1' } });

  await pressButton('Save alert');

  expect(pushNotifications.permission).toBe('granted');
});

test('closing with a typed threshold asks first', async () => {
  await renderEditor();
  await fillField('Target price', '120');

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('deleting the alert closes the editor', async () => {
  const { backend } = await renderEditor({ params: { alertId: 'alert-1' } });

  await pressButton('Delete alert');
  await pressButton('Delete');

  expect(backend.calls).toContainEqual({ name: 'deletePriceAlert', data: { alertId: 'alert-1' } });
  expect(getCurrentRoute().name).toBe('Main');
});
