import { DAY_MS } from '../../core/dates/calendarDate.js';
import { buildSubscriptionFields, calculatePremiumEndsAt } from '../../core/plan/subscription.js';
import { NOW_MS } from './builders.js';

/** Returns the account fields of a subscriber whose paid period ends `dayCount` days from NOW_MS. */
export function buildSubscriberFields({ dayCount = 365, ...overrides } = {}) {
  const purchase = {
    appStore: 'apple',
    productId: 'premium_yearly',
    state: 'active',
    expiresAt: NOW_MS + dayCount * DAY_MS,
    isAutoRenewing: true,
    ...overrides,
  };
  const premiumEndsAt = calculatePremiumEndsAt(purchase, NOW_MS);
  return buildSubscriptionFields([{ ...purchase, premiumEndsAt }]);
}

/** The `functions` of a scenario in which every billing call succeeds. */
export const BILLING_FUNCTIONS = {
  getBillingStatus: { result: { planFields: {}, configuredAppStores: ['apple', 'google'] } },
  startTrial: { result: { planFields: { trialEndsAt: NOW_MS + 7 * DAY_MS } } },
  verifyPurchase: { result: { state: 'active', planFields: buildSubscriberFields() } },
};
