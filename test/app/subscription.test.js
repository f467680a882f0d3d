import { act, screen } from '@testing-library/react-native';
import { DAY_MS } from '../../core/dates/calendarDate.js';
import { BILLING_FUNCTIONS, buildSubscriberFields } from '../support/billingBuilders.js';
import { NOW_MS, buildItem } from '../support/builders.js';
import { pressButton } from '../support/interactions.js';
import { getCurrentRoute, renderApp } from '../support/renderApp.js';

const buildItems = (itemCount) => Array.from({ length: itemCount }, () => buildItem());

function renderSubscription(scenario) {
  return renderApp({ route: { name: 'Subscription' }, functions: BILLING_FUNCTIONS, ...scenario });
}

describe('Subscription screen', () => {
  test('the plan card in Settings opens it', async () => {
    await renderApp({ route: { name: 'Main', params: { tab: 'settings' } } });

    await pressButton(/Free plan/);

    expect(getCurrentRoute().name).toBe('Subscription');
  });

  test.each([
    ['Less than a day left in your trial', { trialEndsAt: NOW_MS + 1000 }],
    ['Renews on 8 January 2028', buildSubscriberFields()],
    ['Premium was refunded on 8 January 2027', buildSubscriberFields({ state: 'revoked' })],
  ])('shows "%s"', async (expectedText, account) => {
    await renderSubscription({ account });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('Manage opens the app store that bills the subscription', async () => {
    const account = buildSubscriberFields({ appStore: 'google' });
    const { links } = await renderSubscription({ account, appStore: { name: 'apple' } });

    await pressButton(/Manage in Google Play/);

    expect(links.openedUrls).toEqual(['https://play.google.com/store/account/subscriptions']);
  });

  test('shows a cancellation on return from the app store', async () => {
    const { appState, backend } = await renderSubscription({ account: buildSubscriberFields() });
    await act(async () => appState.setStatus('background'));
    const planFields = buildSubscriberFields({ isAutoRenewing: false });
    backend.functions.getBillingStatus = { result: { planFields } };

    await act(async () => appState.setStatus('active'));

    expect(screen.getByText('Ends on 8 January 2028 and will not renew')).toBeOnTheScreen();
  });

  test('Restore activates a purchase made on another device', async () => {
    const { appStore } = await renderSubscription();
    await appStore.savePurchase({ purchaseToken: 'token-1', isFinished: true });

    await pressButton(/Restore purchase/);

    expect(screen.getByText('Premium is active on this account.')).toBeOnTheScreen();
  });

  test.each([
    ['trial', 'TaxSummary'],
    ['free', 'Paywall'],
  ])('on the %s plan, the tax summary row opens %s', async (plan, expectedRouteName) => {
    await renderSubscription({ plan });

    await pressButton(/Tax summary/);

    expect(getCurrentRoute().name).toBe(expectedRouteName);
  });

  test('offline, it says that the last known plan applies', async () => {
    await renderSubscription({ account: buildSubscriberFields(), isOnline: false });

    expect(screen.getByText(/the last known one applies/)).toBeOnTheScreen();
  });
});

describe('free item meter', () => {
  test('counts only active items', async () => {
    await renderSubscription({ items: [...buildItems(6), buildItem({ quantityRemaining: 0 })] });

    expect(screen.getByText('6 of 20 free items')).toBeOnTheScreen();
  });

  test('says what stays possible over the limit', async () => {
    await renderSubscription({ plan: 'expired', items: buildItems(21) });

    expect(screen.getByText(/still view, edit and sell them all/)).toBeOnTheScreen();
  });

  test('opens the Paywall for unlimited items', async () => {
    await renderSubscription();

    await pressButton(/Go unlimited/);

    expect(getCurrentRoute()).toMatchObject({
      name: 'Paywall',
      params: { feature: 'unlimitedItems' },
    });
  });

  test('is absent during the trial', async () => {
    await renderSubscription({ plan: 'trial' });

    expect(screen.queryByText(/free items/)).toBeNull();
  });
});

describe('Dashboard notice', () => {
  const renderDashboard = (scenario) => renderApp({ items: buildItems(1), ...scenario });

  test('is absent with more than two days of trial left', async () => {
    await renderDashboard({ account: { trialEndsAt: NOW_MS + 2 * DAY_MS + 1 } });

    expect(screen.queryByText(/left in your trial/)).toBeNull();
  });

  test('reminds the user two days before the trial ends', async () => {
    await renderDashboard({ account: { trialEndsAt: NOW_MS + 2 * DAY_MS } });

    expect(screen.getByText('2 days left in your trial')).toBeOnTheScreen();
  });

  test('says what stays after expiry', async () => {
    await renderDashboard({ plan: 'expired' });

    expect(screen.getByText(/Every item stays/)).toBeOnTheScreen();
  });

  test('the expiry notice can be dismissed', async () => {
    await renderDashboard({ plan: 'expired' });

    await pressButton('Got it');

    expect(screen.queryByText('Your trial has ended')).toBeNull();
  });

  test("dismissing the trial's notice does not hide a later expiry of Premium", async () => {
    const trialEndsAt = NOW_MS - 90 * DAY_MS;
    const account = { trialEndsAt, ...buildSubscriberFields({ state: 'expired', dayCount: -1 }) };

    await renderDashboard({ account, preferences: { dismissedPlanEndAt: trialEndsAt } });

    expect(screen.getByText('Premium has ended')).toBeOnTheScreen();
  });

  test('warns of a failed payment during the grace period', async () => {
    await renderDashboard({
      account: buildSubscriberFields({ state: 'gracePeriod', dayCount: 9 }),
    });

    expect(screen.getByText(/by 17 January 2027 to keep Premium/)).toBeOnTheScreen();
  });

  test('tells a subscriber who has long been offline that the renewal is unchecked', async () => {
    await renderDashboard({ account: buildSubscriberFields({ dayCount: -20 }), isOnline: false });

    expect(screen.getByText(/haven’t been able to check your renewal/)).toBeOnTheScreen();
  });
});
