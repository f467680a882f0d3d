import { act, screen } from '@testing-library/react-native';
import { BILLING_FUNCTIONS } from '../support/billingBuilders.js';
import { buildItem } from '../support/builders.js';
import { pressButton, pressByRole } from '../support/interactions.js';
import { getCurrentRoute, renderApp } from '../support/renderApp.js';
import { setSwitch } from '../support/setSwitch.js';
import { readWidgetDisplay } from '../support/widget.js';

const SCENARIO = { route: { name: 'WidgetSettings' }, plan: 'premium', items: [buildItem()] };

function findPreview(name) {
  return screen.findByRole('img', { name });
}

async function tapWidget(services) {
  await act(async () => services.links.receiveUrl(readWidgetDisplay(services).url));
}

test('previews the published value in both sizes', async () => {
  await renderApp(SCENARIO);

  expect(await findPreview(/^Small widget: Market value €732\. Gain \+42\.0%/)).toBeVisible();
  expect(await findPreview(/^Medium widget: Market value €732.*\$3,888 per ounce/)).toBeVisible();
});

test('shows placeholders, not 0, while the portfolio loads', async () => {
  await renderApp({ ...SCENARIO, isSyncPending: true });

  expect(await screen.findAllByRole('progressbar', { name: 'Loading' })).toHaveLength(2);
});

test('choosing Sale shows the sale value', async () => {
  await renderApp(SCENARIO);

  await pressByRole('radio', 'Sale');

  expect(await findPreview(/^Small widget: Sale value €710/)).toBeVisible();
});

test('Hide amounts leaves only the gold price', async () => {
  await renderApp(SCENARIO);

  await setSwitch('Hide amounts', true);

  expect(await findPreview(/^Small widget: Amounts hidden\. Gold €100\.00/)).toBeVisible();
});

test('Hide amounts cannot be turned off while the whole app hides amounts', async () => {
  await renderApp({ ...SCENARIO, preferences: { areAmountsHidden: true } });

  expect(screen.getByRole('switch', { name: 'Hide amounts', checked: true })).toHaveProp(
    'disabled',
    true,
  );
});

test('after unlocking the widget, Back leaves its screen', async () => {
  await renderApp({ ...SCENARIO, plan: 'free', functions: BILLING_FUNCTIONS });
  await pressButton('Unlock');
  await pressButton('Start 7-day free trial');

  await pressButton('Back');

  expect(getCurrentRoute().name).toBe('Main');
});

test.each([
  ['ios', /Tap Edit, then Add Widget/],
  ['android', /Tap Widgets and find Zecchino/],
])('gives the steps for %s', async (widgetOsName, expectedStep) => {
  await renderApp({ ...SCENARIO, widgetOsName });

  expect(screen.getByText(expectedStep)).toBeVisible();
});

test('Add to Home screen asks the Android launcher to pin the widget', async () => {
  const { widgetModule } = await renderApp({ ...SCENARIO, widgetOsName: 'android' });

  await pressButton('Add to Home screen');

  expect(widgetModule.pinRequestCount).toBe(1);
});

test('a rejected pin request points to the steps', async () => {
  const { widgetModule } = await renderApp({ ...SCENARIO, widgetOsName: 'android' });
  widgetModule.requestPin = async () => false;

  await pressButton('Add to Home screen');

  expect(await screen.findByText(/didn’t accept the widget/)).toBeOnTheScreen();
});

test('a launcher that cannot pin widgets gets no button', async () => {
  await renderApp({ ...SCENARIO, widgetOsName: 'android', canPinWidget: false });

  expect(screen.queryByRole('button', { name: 'Add to Home screen' })).toBeNull();
});

test('Retry publishes the value after a failed write', async () => {
  const { widgetModule } = await renderApp({ ...SCENARIO, isWidgetStorageFailing: true });
  widgetModule.isStorageFailing = false;

  await pressButton('Retry');

  expect(await findPreview(/^Small widget: Market value €732/)).toBeVisible();
});

test('a tap on a value opens the Dashboard', async () => {
  const services = await renderApp(SCENARIO);

  await tapWidget(services);

  expect(await screen.findByRole('tab', { name: 'Dashboard' })).toBeSelected();
});

test('a tap on an empty widget opens Add item', async () => {
  const services = await renderApp({ ...SCENARIO, items: [] });

  await tapWidget(services);

  expect(getCurrentRoute().name).toBe('ItemEditor');
});

test('a tap on a locked widget opens the Paywall', async () => {
  const services = await renderApp({ plan: 'free' });

  await tapWidget(services);

  expect(getCurrentRoute()).toMatchObject({ name: 'Paywall', params: { feature: 'widget' } });
});
