import { getAccountPath } from '../../../core/account/documentPaths.js';
import { DAY_MS, HOUR_MS } from '../../../core/dates/calendarDate.js';
import { setUpTestServer } from '../../support/serverHooks.js';
import { createBillingUser, createSubscriber } from './billingUser.js';

const server = setUpTestServer();

const getVerifier = () => server.context.purchaseVerifiers.google;

function runJobAfter(durationMs) {
  server.context.clock.advanceBy(durationMs);
  return server.functions.subscriptionJob.run({});
}

async function postNotification(notification, queryOverrides) {
  const secret = server.context.storeNotificationSecret;
  const query = new URLSearchParams({ appStore: 'google', secret, ...queryOverrides });
  const response = await fetch(`${server.functionsUrl}/api-receiveStoreNotification?${query}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ notification }),
  });
  return response.status;
}

describe('subscriptionJob', () => {
  test('a renewal moves the renewal date by one period', async () => {
    const user = await createSubscriber(server);
    const { dateMs } = await user.readStatus();

    await runJobAfter(30 * DAY_MS);

    expect(await user.readStatus()).toMatchObject({
      phase: 'renewing',
      dateMs: dateMs + 30 * DAY_MS,
    });
  });

  test('a cancellation keeps Premium until the end of the paid period', async () => {
    const user = await createSubscriber(server);
    const { dateMs } = await user.readStatus();
    user.changeSubscription({ isAutoRenewing: false });

    await runJobAfter(DAY_MS);

    expect(await user.readAccount()).toMatchObject({
      isAutoRenewing: false,
      premiumEndsAt: dateMs,
    });
  });

  test('a grace period keeps Premium', async () => {
    const user = await createSubscriber(server);
    const expiresAt = server.context.clock.now() + 46 * DAY_MS;
    user.changeSubscription({ state: 'gracePeriod', expiresAt });

    await runJobAfter(45 * DAY_MS);

    expect(await user.readStatus()).toMatchObject({ plan: 'premium', phase: 'gracePeriod' });
  });

  test.each([
    ['revoked', 'refunded'],
    ['onHold', 'onHold'],
    ['expired', 'premiumEnded'],
  ])('the state %s ends Premium without the leeway', async (state, expectedPhase) => {
    const user = await createSubscriber(server);
    user.changeSubscription({ state });

    await runJobAfter(DAY_MS);

    expect(await user.readStatus()).toMatchObject({ plan: 'free', phase: expectedPhase });
  });

  test('a pending payment that completes grants Premium', async () => {
    const user = await createBillingUser(server);
    user.changeSubscription({ state: 'pending' });
    await user.verifyPurchase();
    user.changeSubscription({ state: 'active' });

    await runJobAfter(HOUR_MS);

    expect((await user.readStatus()).plan).toBe('premium');
  });

  test('Premium continues past the renewal date while the app store is unreachable', async () => {
    const user = await createSubscriber(server);
    getVerifier().isReachable = false;

    await runJobAfter(35 * DAY_MS);

    expect(await user.readStatus()).toMatchObject({ plan: 'premium', phase: 'renewalPending' });
  });

  test('a failed check does not stop the remaining checks', async () => {
    await createSubscriber(server);
    await createSubscriber(server);
    getVerifier().isReachable = false;

    await runJobAfter(DAY_MS);

    expect(server.context.reportedBillingErrors).toHaveLength(2);
  });

  test('a token that the app store no longer knows does not shorten the plan', async () => {
    const user = await createSubscriber(server);
    getVerifier().fetchSubscription = async () => null;

    await runJobAfter(DAY_MS);

    expect((await user.readStatus()).plan).toBe('premium');
  });

  test('stops checking an unknown token once its plan has ended', async () => {
    await createSubscriber(server);
    getVerifier().fetchSubscription = async () => null;

    await runJobAfter(90 * DAY_MS);

    expect(await server.readCollection('purchases')).toMatchObject([{ nextCheckAt: null }]);
  });

  test('an unknown token whose plan has ended does not block a new subscription', async () => {
    const user = await createSubscriber(server);
    getVerifier().fetchSubscription = async () => null;

    await runJobAfter(90 * DAY_MS);

    expect((await user.readStatus()).hasSubscription).toBe(false);
  });

  test('retries a failed acknowledgement after an hour', async () => {
    const user = await createBillingUser(server);
    const verifier = getVerifier();
    const { acknowledgePurchase } = verifier;
    user.changeSubscription({ needsAcknowledgement: true });
    verifier.acknowledgePurchase = () => Promise.reject(new Error('acknowledgement failed'));
    await user.verifyPurchase();
    verifier.acknowledgePurchase = acknowledgePurchase;

    await runJobAfter(HOUR_MS);

    expect((await verifier.fetchSubscription(user.purchaseToken)).needsAcknowledgement).toBe(false);
  });
});

describe('receiveStoreNotification', () => {
  test('a refund ends Premium at once', async () => {
    const { purchaseToken, changeSubscription, readStatus } = await createSubscriber(server);
    changeSubscription({ state: 'revoked' });

    await postNotification({ purchaseToken });

    expect((await readStatus()).phase).toBe('refunded');
  });

  test('grants a purchase that the app never reported', async () => {
    const { purchaseToken, readStatus } = await createBillingUser(server);

    await postNotification({ purchaseToken });

    expect((await readStatus()).plan).toBe('premium');
  });

  test('a slow response does not overwrite a newer one', async () => {
    const { purchaseToken, changeSubscription, readStatus } = await createSubscriber(server);
    const verifier = getVerifier();
    const { fetchSubscription } = verifier;
    verifier.fetchSubscription = async () => {
      verifier.fetchSubscription = fetchSubscription;
      const activeSubscription = await fetchSubscription(purchaseToken);
      server.context.clock.advanceBy(1000);
      changeSubscription({ state: 'revoked' });
      await postNotification({ purchaseToken });
      return activeSubscription;
    };

    await postNotification({ purchaseToken });

    expect((await readStatus()).phase).toBe('refunded');
  });

  test('keeps no purchase of a deleted account', async () => {
    const { userId, purchaseToken } = await createSubscriber(server);
    await server.context.firestore.doc(getAccountPath(userId)).delete();

    await postNotification({ purchaseToken });

    expect(await server.readCollection('purchases')).toHaveLength(0);
  });

  test.each([
    [403, 'a wrong secret', {}, { secret: 'wrong' }],
    [404, 'an unknown app store', {}, { appStore: 'other' }],
    [400, 'a malformed body', null, {}],
    [200, 'a notification without a purchase', {}, {}],
    [200, 'an unknown purchase', { purchaseToken: 'unknown' }, {}],
  ])('responds %i to %s', async (expectedStatus, _, notification, query) => {
    expect(await postNotification(notification, query)).toBe(expectedStatus);
  });

  test('responds 403 when no secret is configured', async () => {
    server.context.storeNotificationSecret = '';

    expect(await postNotification({})).toBe(403);
  });

  test('responds 503 when the app store is unreachable, which requests a retry', async () => {
    getVerifier().isReachable = false;

    expect(await postNotification({ purchaseToken: 'any' })).toBe(503);
  });
});
