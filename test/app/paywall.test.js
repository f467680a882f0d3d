import { act, screen } from '@testing-library/react-native';
import { BILLING_FUNCTIONS, buildSubscriberFields } from '../support/billingBuilders.js';
import { pressButton, pressByRole } from '../support/interactions.js';
import { getCurrentRoute, renderApp } from '../support/renderApp.js';

const DESTINATION = { name: 'AlertEditor', params: { metal: 'silver' } };
const LOCKED_FEATURE_PARAMS = { feature: 'priceAlerts', destination: DESTINATION };
const SUBSCRIBE_LABEL = 'Subscribe for €29.99 a year';
const START_TRIAL_LABEL = 'Start 7-day free trial';

function renderPaywall({ params = LOCKED_FEATURE_PARAMS, functions, ...scenario } = {}) {
  return renderApp({
    route: { name: 'Paywall', params },
    functions: { ...BILLING_FUNCTIONS, ...functions },
    ...scenario,
  });
}

test('the headline fits the locked feature', async () => {
  await renderPaywall({ params: { feature: 'widget' } });

  expect(screen.getByRole('heading', { name: 'Your gold on your home screen' })).toBeOnTheScreen();
});

test.each(['Terms', 'Privacy'])('the %s link opens that screen', async (name) => {
  await renderPaywall();

  await pressButton(name);

  expect(getCurrentRoute().name).toBe(name);
});

describe('trial', () => {
  test('the timeline has the dates of the reminder and the end', async () => {
    await renderPaywall();

    expect(screen.getByText('13 January')).toBeOnTheScreen();
    expect(screen.getByText('15 January')).toBeOnTheScreen();
  });

  test('starting the trial opens the destination', async () => {
    await renderPaywall();

    await pressButton(START_TRIAL_LABEL);

    expect(getCurrentRoute()).toMatchObject(DESTINATION);
  });

  test('starting the trial goes back when there is no destination', async () => {
    await renderPaywall({ params: {} });

    await pressButton(START_TRIAL_LABEL);

    expect(getCurrentRoute().name).toBe('Main');
  });

  test('starting the trial asks for the permission that its reminder needs', async () => {
    const { pushNotifications } = await renderPaywall({ params: {} });

    await pressButton(START_TRIAL_LABEL);

    expect(pushNotifications.permission).toBe('granted');
  });

  test('starting the trial offline shows the cause', async () => {
    await renderPaywall({ isOnline: false });

    await pressButton(START_TRIAL_LABEL);

    expect(screen.getByText(/Couldn’t reach Zecchino/)).toBeOnTheScreen();
  });

  test('the trial is offered while the app store is unreachable', async () => {
    await renderPaywall({ appStore: { isReachable: false } });

    expect(screen.getByRole('button', { name: START_TRIAL_LABEL })).toBeEnabled();
  });

  test('a running trial shows its remaining days', async () => {
    await renderPaywall({ plan: 'trial', params: {} });

    expect(screen.getByText('5 days left in your trial')).toBeOnTheScreen();
  });

  test('a used trial is not offered again', async () => {
    await renderPaywall({ plan: 'expired' });

    expect(screen.queryByRole('button', { name: /free/ })).toBeNull();
  });
});

describe('purchase', () => {
  test('the renewal terms follow the selected plan', async () => {
    await renderPaywall({ appStore: { name: 'google' } });
    await pressButton('See plans and prices');

    await pressByRole('radio', /Monthly/);

    expect(screen.getByText(/€3.99 a month until you cancel in Google Play/)).toBeOnTheScreen();
  });

  test('buys the selected plan', async () => {
    const { backend } = await renderPaywall({ plan: 'expired' });
    await pressByRole('radio', /Monthly/);

    await pressButton('Subscribe for €3.99 a month');

    const { data } = backend.calls.find(({ name }) => name === 'verifyPurchase');
    expect(data.purchaseToken).toContain('premium_monthly');
  });

  test('a purchase is confirmed with its renewal date', async () => {
    await renderPaywall({ plan: 'expired' });

    await pressButton(SUBSCRIBE_LABEL);

    expect(screen.getByText('Renews on 8 January 2028')).toBeOnTheScreen();
  });

  test('continuing after a purchase opens the destination', async () => {
    await renderPaywall({ plan: 'expired' });
    await pressButton(SUBSCRIBE_LABEL);

    await pressButton('Continue');

    expect(getCurrentRoute()).toMatchObject(DESTINATION);
  });

  test.each([
    ['pending', /waiting for approval/],
    ['cancelled', /You have not been charged/],
    ['purchaseFailed', /didn’t go through/],
    ['purchasesNotAllowed', /can’t make purchases/],
  ])('explains the sheet result %s', async (sheetResult, expectedText) => {
    await renderPaywall({ plan: 'expired', appStore: { sheetResult } });

    await pressButton(SUBSCRIBE_LABEL);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('a pending purchase unlocks Premium when it is approved', async () => {
    const { appStore } = await renderPaywall({
      plan: 'expired',
      appStore: { sheetResult: 'pending' },
    });
    await pressButton(SUBSCRIBE_LABEL);

    await act(appStore.approvePendingPurchase);

    expect(await screen.findByText('Welcome to Premium')).toBeOnTheScreen();
  });

  test('an unconfirmed purchase can be checked again', async () => {
    const functions = { verifyPurchase: { errorCode: 'serviceUnavailable' } };
    const { backend } = await renderPaywall({ plan: 'expired', functions });
    await pressButton(SUBSCRIBE_LABEL);
    backend.functions.verifyPurchase = BILLING_FUNCTIONS.verifyPurchase;

    await pressButton('Check again');

    expect(screen.getByText('Welcome to Premium')).toBeOnTheScreen();
  });

  test('a failed second check does not ask for another payment', async () => {
    const functions = { verifyPurchase: { errorCode: 'serviceUnavailable' } };
    await renderPaywall({ plan: 'expired', functions });
    await pressButton(SUBSCRIBE_LABEL);

    await pressButton('Check again');

    expect(screen.queryByRole('button', { name: SUBSCRIBE_LABEL })).toBeNull();
  });

  test('Done closes the Paywall while a purchase is pending', async () => {
    await renderPaywall({ plan: 'expired', appStore: { sheetResult: 'pending' } });
    await pressButton(SUBSCRIBE_LABEL);

    await pressButton('Done');

    expect(getCurrentRoute().name).toBe('Main');
  });

  test('an unreachable app store is named in place of the prices', async () => {
    await renderPaywall({ plan: 'expired', appStore: { isReachable: false } });

    expect(screen.getByText('Couldn’t reach the App Store')).toBeOnTheScreen();
  });

  test('Retry loads the prices once the app store is reachable', async () => {
    const { appStore } = await renderPaywall({ plan: 'expired', appStore: { isReachable: false } });
    appStore.isReachable = true;

    await pressButton('Retry');

    expect(screen.getByRole('button', { name: SUBSCRIBE_LABEL })).toBeEnabled();
  });

  test('a subscription on hold is managed instead of sold again', async () => {
    await renderPaywall({ account: buildSubscriberFields({ state: 'onHold', dayCount: -1 }) });

    expect(screen.getByRole('button', { name: 'Manage in the App Store' })).toBeEnabled();
    expect(screen.queryByRole('button', { name: /Subscribe/ })).toBeNull();
  });

  test('Restore says when there is nothing to restore', async () => {
    await renderPaywall();

    await pressButton('Restore purchase');

    expect(screen.getByText(/Nothing to restore/)).toBeOnTheScreen();
  });
});
