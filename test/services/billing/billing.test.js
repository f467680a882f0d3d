import { DAY_MS, MINUTE_MS } from '../../../core/dates/calendarDate.js';
import { getStatus, purchase, restore, startTrial } from '../../../src/services/billing/billing.js';
import { startBillingTasks } from '../../../src/services/billing/billingTasks.js';
import { startDeviceMonitor } from '../../../src/services/device/deviceMonitor.js';
import { selectPlan } from '../../../src/store/planSelectors.js';
import { replicaUpdated } from '../../../src/store/replicaSlice.js';
import { createFakeBasePlatform } from '../../fakes/platform/basePlatform.js';
import { createFakePremiumPlatform } from '../../fakes/platform/premiumPlatform.js';
import { BILLING_FUNCTIONS, buildSubscriberFields } from '../../support/billingBuilders.js';
import { NOW_MS, buildAccount } from '../../support/builders.js';
import { createScenarioServices } from '../../support/scenario.js';

const UNFINISHED_PURCHASE = { purchaseToken: 'token-1', isFinished: false };
const FINISHED_PURCHASE = { purchaseToken: 'token-1', isFinished: true };

beforeEach(() => jest.useFakeTimers({ now: NOW_MS }));
afterEach(() => jest.useRealTimers());

async function createServices({ functions, account, serverOffsetMs = 0, ...scenario } = {}) {
  const platform = { ...createFakeBasePlatform(), clock: { now: () => Date.now() } };
  const services = await createScenarioServices(
    { isSignedIn: false, functions: { ...BILLING_FUNCTIONS, ...functions } },
    { ...platform, ...createFakePremiumPlatform(scenario, platform) },
  );
  const replacements = { account: buildAccount(account), serverOffsetMs };
  services.store.dispatch(replicaUpdated({ replacements }));
  startDeviceMonitor(services);
  jest.spyOn(services.appStore, 'purchase');
  return services;
}

const getCurrentPlan = ({ store }) => selectPlan(store.getState());
const purchaseYearly = (services) => purchase(services, 'premium_yearly');
const flushPromises = () => jest.advanceTimersByTimeAsync(0);

describe('purchase', () => {
  test("tags the purchase with the account's billingAccountToken", async () => {
    const services = await createServices({ account: { billingAccountToken: 'uuid-1' } });

    await purchaseYearly(services);

    expect(services.appStore.purchase).toHaveBeenCalledWith('premium_yearly', 'uuid-1');
  });

  test('finishes the purchase once the server has verified it', async () => {
    const services = await createServices();

    await purchaseYearly(services);

    expect(await services.appStore.listPurchases()).toMatchObject([{ isFinished: true }]);
  });

  test.each(['networkUnavailable', 'serviceUnavailable', 'purchaseInvalid'])(
    'keeps a paid purchase for another attempt after %s',
    async (errorCode) => {
      const services = await createServices({ functions: { verifyPurchase: { errorCode } } });

      await expect(purchaseYearly(services)).rejects.toMatchObject({ code: 'purchaseUnconfirmed' });
      expect(await services.appStore.listPurchases()).toMatchObject([{ isFinished: false }]);
    },
  );

  test.each([
    ['is unreachable', { errorCode: 'networkUnavailable' }],
    ['cannot verify purchases', { result: { planFields: {}, configuredAppStores: ['google'] } }],
    ['knows of a subscription', { result: { planFields: buildSubscriberFields() } }],
  ])('opens no payment sheet when the server %s', async (_, getBillingStatus) => {
    const services = await createServices({ functions: { getBillingStatus } });

    await Promise.allSettled([purchaseYearly(services)]);

    expect(services.appStore.purchase).not.toHaveBeenCalled();
  });

  test('completes an unfinished purchase instead of charging again', async () => {
    const services = await createServices();
    await services.appStore.savePurchase(UNFINISHED_PURCHASE);

    expect(await purchaseYearly(services)).toBe('subscribed');
    expect(services.appStore.purchase).not.toHaveBeenCalled();
  });

  test('opens no second payment sheet while a payment is pending', async () => {
    const verifyPurchase = { result: { state: 'pending', planFields: {} } };
    const services = await createServices({ functions: { verifyPurchase } });
    await services.appStore.savePurchase(UNFINISHED_PURCHASE);

    expect(await purchaseYearly(services)).toBe('pending');
    expect(services.appStore.purchase).not.toHaveBeenCalled();
  });

  test('restores a product that the store account already owns', async () => {
    const services = await createServices({ appStore: { sheetResult: 'alreadyOwned' } });
    await services.appStore.savePurchase(FINISHED_PURCHASE);

    expect(await purchaseYearly(services)).toBe('subscribed');
  });
});

describe('restore', () => {
  test('an expired subscription is nothing to restore', async () => {
    const verifyPurchase = { result: { state: 'expired', planFields: {} } };
    const services = await createServices({ functions: { verifyPurchase } });
    await services.appStore.savePurchase(FINISHED_PURCHASE);

    expect(await restore(services)).toBe('nothingToRestore');
  });

  test("a purchase that the store's server does not know yet is unconfirmed", async () => {
    const verifyPurchase = { errorCode: 'purchaseInvalid' };
    const services = await createServices({ functions: { verifyPurchase } });
    await services.appStore.savePurchase(UNFINISHED_PURCHASE);

    await expect(restore(services)).rejects.toMatchObject({ code: 'purchaseUnconfirmed' });
  });

  test("rejects another account's purchase", async () => {
    const errorCode = 'purchaseOwnedByAnotherAccount';
    const services = await createServices({ functions: { verifyPurchase: { errorCode } } });
    await services.appStore.savePurchase(FINISHED_PURCHASE);

    await expect(restore(services)).rejects.toMatchObject({ code: errorCode });
  });
});

describe('the stored plan', () => {
  test('is unchanged when billing is unreachable', async () => {
    const services = await createServices({ account: buildSubscriberFields() });
    services.network.setOnline(false);

    await expect(getStatus(services)).rejects.toMatchObject({ code: 'networkUnavailable' });
    expect(getCurrentPlan(services)).toBe('premium');
  });

  test('ignores a response that arrives after another user has signed in', async () => {
    const services = await createServices();
    const otherAccount = buildAccount({ id: 'user-2' });

    const response = startTrial(services);
    services.store.dispatch(replicaUpdated({ replacements: { account: otherAccount } }));
    await response;

    expect(getCurrentPlan(services)).toBe('free');
  });
});

describe('startBillingTasks', () => {
  test.each([
    ['online', { isOnline: true, serverOffsetMs: 0 }],
    ['offline', { isOnline: false, serverOffsetMs: 0 }],
    ['with a slow device clock', { isOnline: true, serverOffsetMs: DAY_MS }],
  ])('the trial ends on the millisecond, %s', async (_, { isOnline, serverOffsetMs }) => {
    const remainingMs = 5 * MINUTE_MS + 1234;
    const trialEndsAt = NOW_MS + serverOffsetMs + remainingMs;
    const services = await createServices({ account: { trialEndsAt }, serverOffsetMs });
    services.network.setOnline(isOnline);
    startBillingTasks(services);

    jest.advanceTimersByTime(remainingMs - 1);
    const planBeforeEnd = getCurrentPlan(services);
    jest.advanceTimersByTime(1);

    expect([planBeforeEnd, getCurrentPlan(services)]).toEqual(['trial', 'free']);
  });

  test('completes an unfinished purchase when the connection returns', async () => {
    const services = await createServices();
    await services.appStore.savePurchase(UNFINISHED_PURCHASE);
    services.network.setOnline(false);
    startBillingTasks(services);
    await flushPromises();

    services.network.setOnline(true);
    await flushPromises();

    expect(getCurrentPlan(services)).toBe('premium');
  });

  test('calls no function when every purchase is finished', async () => {
    const services = await createServices();
    await services.appStore.savePurchase(FINISHED_PURCHASE);

    startBillingTasks(services);
    await flushPromises();

    expect(services.backend.calls).toEqual([]);
  });
});
