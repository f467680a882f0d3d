import fc from 'fast-check';
import { DAY_MS, HOUR_MS } from '../../../core/dates/calendarDate.js';
import { PREMIUM_FEATURES, canAddItems, getPlan, hasEntitlement } from '../../../core/plan/plan.js';
import { getPlanEndsAt, getPlanStatus } from '../../../core/plan/planStatus.js';
import { buildOffers } from '../../../core/plan/products.js';
import {
  RENEWAL_LEEWAY_MS,
  buildSubscriptionFields,
  calculateNextCheckAt,
  calculatePremiumEndsAt,
} from '../../../core/plan/subscription.js';
import { buildSubscriberFields } from '../../support/billingBuilders.js';
import { NOW_MS, buildAccount } from '../../support/builders.js';

const timeArbitrary = fc.integer({ min: NOW_MS - 400 * DAY_MS, max: NOW_MS + 400 * DAY_MS });

describe('getPlan', () => {
  test('the trial ends at the millisecond of trialEndsAt', () => {
    const account = buildAccount({ trialEndsAt: NOW_MS });

    expect([getPlan(account, NOW_MS - 1), getPlan(account, NOW_MS)]).toEqual(['trial', 'free']);
  });

  test('an account is free exactly from getPlanEndsAt', () => {
    const dateArbitrary = fc.option(timeArbitrary);
    const accountArbitrary = fc.record({
      trialEndsAt: dateArbitrary,
      premiumEndsAt: dateArbitrary,
    });

    fc.assert(
      fc.property(accountArbitrary, timeArbitrary, (account, nowMs) => {
        expect(getPlan(account, nowMs) === 'free').toBe(nowMs >= getPlanEndsAt(account));
      }),
    );
  });
});

describe('entitlements', () => {
  test.each([
    ['free', []],
    ['trial', PREMIUM_FEATURES],
    ['premium', PREMIUM_FEATURES],
  ])('lists the features of the %s plan', (plan, expectedFeatures) => {
    const features = PREMIUM_FEATURES.filter((feature) => hasEntitlement(plan, feature));

    expect(features).toEqual(expectedFeatures);
  });

  test('rejects an unknown feature', () => {
    expect(() => hasEntitlement('premium', 'widgets')).toThrow('received widgets');
  });

  test.each([
    [{ plan: 'free', activeItemCount: 19 }, true],
    [{ plan: 'free', activeItemCount: 20 }, false],
    [{ plan: 'free', activeItemCount: 18, addedItemCount: 3 }, false],
    [{ plan: 'trial', activeItemCount: 20 }, true],
  ])('canAddItems(%j) is %s', (parameters, expected) => {
    expect(canAddItems(parameters)).toBe(expected);
  });
});

describe('getPlanStatus', () => {
  test.each([
    ['free', {}],
    ['trial', { trialEndsAt: NOW_MS + 1 }],
    ['trialEnded', { trialEndsAt: NOW_MS }],
    ['renewing', buildSubscriberFields()],
    ['renewalPending', buildSubscriberFields({ dayCount: -13 })],
    ['renewalUnconfirmed', buildSubscriberFields({ dayCount: -14 })],
    ['cancelled', buildSubscriberFields({ isAutoRenewing: false })],
    ['premiumEnded', buildSubscriberFields({ isAutoRenewing: false, dayCount: 0 })],
    ['gracePeriod', buildSubscriberFields({ state: 'gracePeriod', dayCount: 3 })],
    ['onHold', buildSubscriberFields({ state: 'onHold', dayCount: -1 })],
    ['paused', buildSubscriberFields({ state: 'paused', dayCount: -1 })],
    ['refunded', buildSubscriberFields({ state: 'revoked' })],
  ])('derives the phase %s', (expectedPhase, fields) => {
    expect(getPlanStatus(buildAccount(fields), NOW_MS).phase).toBe(expectedPhase);
  });

  test.each([
    [7 * DAY_MS + 5000, 7],
    [2 * DAY_MS + 1, 3],
    [2 * DAY_MS, 2],
    [1, 1],
  ])('counts %i ms of trial as %i days', (remainingMs, expectedDayCount) => {
    const account = buildAccount({ trialEndsAt: NOW_MS + remainingMs });

    expect(getPlanStatus(account, NOW_MS).dayCount).toBe(expectedDayCount);
  });

  test.each([30, -2, -20])('a renewal date %i days from now excludes the leeway', (dayCount) => {
    const account = buildAccount(buildSubscriberFields({ dayCount }));

    expect(getPlanStatus(account, NOW_MS).dateMs).toBe(NOW_MS + dayCount * DAY_MS);
  });
});

describe('subscriptions', () => {
  test.each([
    [{ state: 'active', isAutoRenewing: true }, RENEWAL_LEEWAY_MS],
    [{ state: 'active', isAutoRenewing: false }, 0],
    [{ state: 'gracePeriod', isAutoRenewing: true }, 0],
  ])('%j grants Premium for %i ms after expiresAt', (fields, expectedLeewayMs) => {
    const expiresAt = NOW_MS + DAY_MS;

    const premiumEndsAt = calculatePremiumEndsAt({ ...fields, expiresAt }, NOW_MS);

    expect(premiumEndsAt).toBe(expiresAt + expectedLeewayMs);
  });

  test('an unpaid state grants no Premium, whatever its dates', () => {
    const subscriptionArbitrary = fc.record({
      state: fc.constantFrom('pending', 'onHold', 'paused', 'expired', 'revoked'),
      expiresAt: fc.option(timeArbitrary),
      isAutoRenewing: fc.boolean(),
    });

    fc.assert(
      fc.property(subscriptionArbitrary, (subscription) => {
        const premiumEndsAt = calculatePremiumEndsAt(subscription, NOW_MS);
        expect(getPlan({ premiumEndsAt }, NOW_MS)).toBe('free');
      }),
    );
  });

  test('the purchase that ends last sets the plan', () => {
    const purchases = [{ premiumEndsAt: 5 }, { premiumEndsAt: null }, { premiumEndsAt: 9 }];

    expect(buildSubscriptionFields(purchases).premiumEndsAt).toBe(9);
  });

  test.each([
    ['daily', { state: 'active', expiresAt: NOW_MS + 9 * DAY_MS }, NOW_MS + DAY_MS],
    ['at its renewal', { state: 'active', expiresAt: NOW_MS + HOUR_MS }, NOW_MS + HOUR_MS],
    ['hourly while pending', { state: 'pending', expiresAt: null }, NOW_MS + HOUR_MS],
    ['no more once expired', { state: 'expired', expiresAt: NOW_MS }, null],
  ])('a subscription is checked %s', (_, subscription, expectedCheckAt) => {
    expect(calculateNextCheckAt(subscription, NOW_MS)).toBe(expectedCheckAt);
  });
});

describe('buildOffers', () => {
  test.each([
    [3.99, 29.99, 37],
    [5, 48, 20],
    [2, 30, 0],
  ])('against %f a month, %f a year saves %i percent', (monthlyPrice, yearlyPrice, expectedPct) => {
    const [yearlyOffer] = buildOffers([
      { productId: 'premium_monthly', price: monthlyPrice },
      { productId: 'premium_yearly', price: yearlyPrice },
    ]);

    expect(yearlyOffer).toMatchObject({ billingPeriod: 'yearly', savingPct: expectedPct });
  });

  test('claims no saving when the monthly product is not on sale', () => {
    expect(buildOffers([{ productId: 'premium_yearly', price: 30 }])[0].savingPct).toBe(0);
  });
});
