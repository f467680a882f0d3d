import { getAccountPath, getRecordPath } from '../../../core/account/documentPaths.js';
import { DAY_MS } from '../../../core/dates/calendarDate.js';
import { createFakePurchaseToken } from '../../../dev/billing/fakePurchaseToken.js';
import { releasePurchases } from '../../../functions/billing/releasePurchases.js';
import { NOW_MS, TODAY } from '../../support/builders.js';
import { setUpTestServer } from '../../support/serverHooks.js';
import { createBillingUser, createSubscriber } from './billingUser.js';

const server = setUpTestServer();

const UNTAGGED_TOKEN = createFakePurchaseToken({
  productId: 'premium_yearly',
  purchasedAt: NOW_MS,
});
const OWNERSHIP_ERROR = { code: 'purchaseOwnedByAnotherAccount' };

beforeEach(() => {
  server.context.clock.now = () => NOW_MS;
});

async function markAccountDeleted({ userId }) {
  await server.context.firestore
    .doc(getAccountPath(userId))
    .update({ deletionRequestedAt: NOW_MS });
}

describe('startTrial', () => {
  test('starts a trial of seven days', async () => {
    const user = await createBillingUser(server);

    await user.callFunction('startTrial');

    expect((await user.readAccount()).trialEndsAt).toBe(NOW_MS + 7 * DAY_MS);
  });

  test.each(['trial', 'expired'])('rejects a second trial on the %s account', async (plan) => {
    const user = await createBillingUser(server, { plan });

    await expect(user.callFunction('startTrial')).rejects.toMatchObject({
      code: 'trialAlreadyUsed',
    });
  });

  test("does not consume a subscriber's trial", async () => {
    const user = await createBillingUser(server, { plan: 'premium' });

    await user.callFunction('startTrial');

    expect((await user.readAccount()).trialEndsAt).toBeNull();
  });
});

describe('verifyPurchase', () => {
  test("takes the plan from the app store and ignores the client's dates", async () => {
    const { callFunction, purchaseToken, readStatus } = await createBillingUser(server);
    const expiresAt = NOW_MS + 999 * DAY_MS;

    await callFunction('verifyPurchase', { appStore: 'apple', purchaseToken, expiresAt });

    expect(await readStatus()).toMatchObject({ plan: 'premium', dateMs: NOW_MS + 30 * DAY_MS });
  });

  test('stores a purchase once when it is verified twice', async () => {
    const user = await createSubscriber(server);

    await user.verifyPurchase();

    expect(await server.readCollection('purchases')).toHaveLength(1);
  });

  test('rejects a token that the app store does not know', async () => {
    const user = await createBillingUser(server);

    await expect(user.verifyPurchase('unknown')).rejects.toMatchObject({ code: 'purchaseInvalid' });
  });

  test.each([
    ['an unknown appStore', { appStore: 'constructor', purchaseToken: '1' }],
    ['a purchaseToken that is not text', { appStore: 'apple', purchaseToken: 1 }],
    ['an oversized purchaseToken', { appStore: 'apple', purchaseToken: '1'.repeat(2001) }],
  ])('rejects %s', async (_, data) => {
    const user = await createBillingUser(server);

    const response = user.callFunction('verifyPurchase', data);

    await expect(response).rejects.toMatchObject({ code: 'invalidArgument' });
  });

  test('rejects a purchase of an app store that is not configured', async () => {
    const user = await createBillingUser(server);
    server.context.purchaseVerifiers.google = null;

    await expect(user.verifyPurchase()).rejects.toMatchObject({ code: 'serviceUnavailable' });
  });

  test('rejects the 101st verification of a day', async () => {
    const user = await createBillingUser(server);
    const quotaPath = getRecordPath(user.userId, 'quotas', 'purchaseVerification');
    await server.context.firestore.doc(quotaPath).set({ date: TODAY, useCount: 100 });

    await expect(user.verifyPurchase()).rejects.toMatchObject({ code: 'quotaExceeded' });
  });

  test('a pending payment grants nothing', async () => {
    const user = await createBillingUser(server);
    user.changeSubscription({ state: 'pending', expiresAt: null });

    await user.verifyPurchase();

    expect((await user.readStatus()).phase).toBe('free');
  });
});

describe('ownership', () => {
  test("rejects another account's purchase", async () => {
    const owner = await createSubscriber(server);
    const otherUser = await createBillingUser(server);

    await expect(otherUser.verifyPurchase(owner.purchaseToken)).rejects.toMatchObject(
      OWNERSHIP_ERROR,
    );
    expect((await otherUser.readStatus()).plan).toBe('free');
  });

  test('a purchase goes to the account that paid, whichever account submits it', async () => {
    const payer = await createBillingUser(server);
    const otherUser = await createBillingUser(server);

    await expect(otherUser.verifyPurchase(payer.purchaseToken)).rejects.toMatchObject(
      OWNERSHIP_ERROR,
    );
    expect((await payer.readStatus()).plan).toBe('premium');
  });

  test('of two accounts that claim an untagged purchase at once, one gets it', async () => {
    const users = [await createBillingUser(server), await createBillingUser(server)];

    await Promise.allSettled(users.map((user) => user.verifyPurchase(UNTAGGED_TOKEN)));

    const statuses = await Promise.all(users.map((user) => user.readStatus()));
    expect(statuses.map(({ plan }) => plan).sort()).toEqual(['free', 'premium']);
  });

  test('a subscription bought again for another account leaves the first account', async () => {
    const firstOwner = await createSubscriber(server);
    const secondOwner = await createBillingUser(server);
    firstOwner.changeSubscription({ accountToken: secondOwner.accountToken });

    await secondOwner.verifyPurchase(firstOwner.purchaseToken);

    expect((await firstOwner.readStatus()).plan).toBe('free');
    expect((await secondOwner.readStatus()).plan).toBe('premium');
  });

  test('a replacement purchase takes the place and the owner of the one it replaces', async () => {
    const owner = await createSubscriber(server);
    const otherUser = await createBillingUser(server);
    server.context.purchaseVerifiers.google.changeSubscription(UNTAGGED_TOKEN, {
      replacedPurchaseToken: owner.purchaseToken,
    });

    await expect(otherUser.verifyPurchase(UNTAGGED_TOKEN)).rejects.toMatchObject(OWNERSHIP_ERROR);
    expect(await server.readCollection('purchases')).toMatchObject([
      { userId: owner.userId, purchaseToken: UNTAGGED_TOKEN },
    ]);
  });

  test("a new account can restore a deleted account's purchase", async () => {
    const deletedUser = await createSubscriber(server);
    const newUser = await createBillingUser(server);
    await markAccountDeleted(deletedUser);

    await newUser.verifyPurchase(deletedUser.purchaseToken);

    expect((await newUser.readStatus()).plan).toBe('premium');
  });

  test("releasePurchases deletes only that user's purchases", async () => {
    const deletedUser = await createSubscriber(server);
    const otherUser = await createSubscriber(server);

    await releasePurchases(server.context, deletedUser.userId);

    expect(await server.readCollection('purchases')).toMatchObject([{ userId: otherUser.userId }]);
  });
});

describe('getBillingStatus', () => {
  test('returns a cancellation that was just made in the app store', async () => {
    const user = await createSubscriber(server);
    user.changeSubscription({ isAutoRenewing: false });

    const { planFields } = await user.callFunction('getBillingStatus');

    expect(planFields).toMatchObject({
      isAutoRenewing: false,
      premiumEndsAt: NOW_MS + 30 * DAY_MS,
    });
  });

  test('returns the last known plan when the app store is unreachable', async () => {
    const user = await createBillingUser(server);
    const { planFields: expectedFields } = await user.verifyPurchase();
    server.context.purchaseVerifiers.google.isReachable = false;

    const { planFields } = await user.callFunction('getBillingStatus');

    expect(planFields).toEqual(expectedFields);
  });

  test('lists only the configured app stores', async () => {
    const user = await createBillingUser(server);
    server.context.purchaseVerifiers.apple = null;

    const { configuredAppStores } = await user.callFunction('getBillingStatus');

    expect(configuredAppStores).toEqual(['google']);
  });
});
