import { DAY_MS } from '../../../core/dates/calendarDate.js';
import { PREMIUM_FEATURES } from '../../../core/plan/plan.js';
import { BILLING_FUNCTIONS, buildSubscriberFields } from '../../../test/support/billingBuilders.js';
import { NOW_MS } from '../../../test/support/builders.js';
import { buildSamplePortfolio, generatePortfolio } from '../../../test/support/portfolios.js';

const GRACE_PERIOD_ACCOUNT = buildSubscriberFields({ state: 'gracePeriod', dayCount: 9 });
const ON_HOLD_ACCOUNT = buildSubscriberFields({
  state: 'onHold',
  dayCount: -3,
  appStore: 'google',
});

function buildEntry(name, route, { functions, ...scenario } = {}, interact = undefined) {
  return {
    name,
    scenario: {
      route,
      ...buildSamplePortfolio(),
      functions: { ...BILLING_FUNCTIONS, ...functions },
      ...scenario,
    },
    interact,
  };
}

function buildPaywallEntry(name, { feature = 'taxSummary', ...scenario }, interact) {
  const route = { name: 'Paywall', params: { feature } };
  return buildEntry(`paywall-${name}`, route, scenario, interact);
}

function buildPurchaseEntry(name, scenario) {
  return buildPaywallEntry(name, { plan: 'expired', ...scenario }, ({ pressButton }) =>
    pressButton(/29[.,]99/),
  );
}

function buildSubscriptionEntry(name, scenario, interact) {
  return buildEntry(`subscription-${name}`, { name: 'Subscription' }, scenario, interact);
}

function buildTabEntry(name, tab, scenario) {
  return buildEntry(name, { name: 'Main', params: { tab } }, scenario);
}

const pressRestore = ({ pressButton, t }) => pressButton(t('plan.restore'));

export const SCREENSHOTS = [
  ...PREMIUM_FEATURES.map((feature) => buildPaywallEntry(`feature-${feature}`, { feature })),
  buildPaywallEntry('offers', {}, ({ pressButton, t }) => pressButton(t('paywall.showOffers'))),
  buildPaywallEntry('trial-running', { plan: 'trial', feature: null }),
  buildPaywallEntry('trial-used', { plan: 'expired' }),
  buildPaywallEntry('on-hold', { account: ON_HOLD_ACCOUNT }),
  buildPaywallEntry('loading-account', { isSyncPending: true }),
  buildPaywallEntry('loading-prices', { plan: 'expired', appStore: { isLoading: true } }),
  buildPaywallEntry('store-unreachable', { plan: 'expired', appStore: { isReachable: false } }),
  buildPaywallEntry('nothing-to-restore', { plan: 'expired' }, pressRestore),
  buildPurchaseEntry('pending', { appStore: { sheetResult: 'pending' } }),
  buildPurchaseEntry('cancelled', { appStore: { sheetResult: 'cancelled' } }),
  buildPurchaseEntry('failed', { appStore: { sheetResult: 'purchaseFailed' } }),
  buildPurchaseEntry('unconfirmed', {
    functions: { verifyPurchase: { errorCode: 'serviceUnavailable' } },
  }),
  buildPurchaseEntry('success', {}),

  { ...buildSubscriptionEntry('free'), height: 1100 },
  buildSubscriptionEntry('full', generatePortfolio({ itemCount: 20 }), pressRestore),
  buildSubscriptionEntry('trial', { plan: 'trial' }),
  buildSubscriptionEntry('active', { account: buildSubscriberFields() }),
  buildSubscriptionEntry('cancelled', {
    account: buildSubscriberFields({ isAutoRenewing: false, dayCount: 40 }),
  }),
  buildSubscriptionEntry('grace-period', { account: GRACE_PERIOD_ACCOUNT }),
  buildSubscriptionEntry('on-hold', { account: ON_HOLD_ACCOUNT }),
  buildSubscriptionEntry('paused', {
    account: buildSubscriberFields({ state: 'paused', dayCount: -3, appStore: 'google' }),
  }),
  buildSubscriptionEntry('refunded', { account: buildSubscriberFields({ state: 'revoked' }) }),
  buildSubscriptionEntry('unconfirmed', { account: buildSubscriberFields({ dayCount: -20 }) }),
  buildSubscriptionEntry('expired', { plan: 'expired', ...generatePortfolio({ itemCount: 140 }) }),
  buildSubscriptionEntry('offline', {
    account: buildSubscriberFields({ dayCount: -2 }),
    isOnline: false,
  }),
  buildSubscriptionEntry('loading', { isSyncPending: true }),

  buildTabEntry('notice-reminder', 'dashboard', { account: { trialEndsAt: NOW_MS + 2 * DAY_MS } }),
  buildTabEntry('notice-expiry', 'dashboard', { plan: 'expired' }),
  buildTabEntry('notice-payment', 'dashboard', { account: GRACE_PERIOD_ACCOUNT }),
  buildTabEntry('plan-card', 'settings', { plan: 'trial' }),
];
