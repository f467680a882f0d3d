import { importSPKI, jwtVerify } from 'jose';
import { createGoogleVerifier } from '../../../functions/billing/googleVerifier.js';
import { BROKEN_RESPONSES, generatePemKeyPair, setUpStoreServers } from './storeServers.js';

const PURCHASE_TOKEN = 'opaque.AO-J1Oz_token';
const PURCHASE = { productId: 'premium_yearly', purchaseToken: PURCHASE_TOKEN };
const PURCHASES_PATH = '/androidpublisher/v3/applications/app.zecchino/purchases';
const EXPIRY_TIME = '2028-01-08T08:41:00.123Z';
const ACCESS_TOKEN_RESPONSE = { body: { access_token: 'access-token-1' } };
const UNAVAILABLE_ERROR = { code: 'serviceUnavailable' };

const { privateKey, publicKey } = generatePemKeyPair('rsa', { modulusLength: 2048 });
const startServer = setUpStoreServers();

function buildResponse({ state = 'ACTIVE', lineItem, ...fields } = {}) {
  const autoRenewingPlan = { autoRenewEnabled: true };
  return {
    body: {
      subscriptionState: `SUBSCRIPTION_STATE_${state}`,
      acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
      externalAccountIdentifiers: { obfuscatedExternalAccountId: 'account-token-1' },
      lineItems: [
        { productId: 'premium_yearly', expiryTime: EXPIRY_TIME, autoRenewingPlan, ...lineItem },
      ],
      ...fields,
    },
  };
}

async function startVerifier(response, { tokenResponse = ACCESS_TOKEN_RESPONSE, timeoutMs } = {}) {
  const tokenServer = await startServer(() => tokenResponse);
  const apiServer = await startServer(() => response);
  const verifier = createGoogleVerifier({
    apiUrl: apiServer.url,
    tokenUrl: tokenServer.url,
    packageName: 'app.zecchino',
    clientEmail: 'billing@example.com',
    privateKey,
    timeoutMs,
  });
  return { verifier, tokenServer, requests: apiServer.requests };
}

async function fetchSubscription(response, options) {
  const { verifier } = await startVerifier(response, options);
  return verifier.fetchSubscription(PURCHASE_TOKEN);
}

test('requests an access token with an assertion signed by the service account', async () => {
  const { verifier, tokenServer } = await startVerifier(buildResponse());

  await verifier.fetchSubscription(PURCHASE_TOKEN);

  const assertion = new URLSearchParams(tokenServer.requests[0].body).get('assertion');
  const { payload } = await jwtVerify(assertion, await importSPKI(publicKey, 'RS256'));
  expect(payload).toMatchObject({
    iss: 'billing@example.com',
    aud: tokenServer.url,
    scope: 'https://www.googleapis.com/auth/androidpublisher',
  });
});

test('requests the subscription with the access token', async () => {
  const { verifier, requests } = await startVerifier(buildResponse());

  await verifier.fetchSubscription(PURCHASE_TOKEN);

  expect(requests[0]).toMatchObject({
    method: 'GET',
    path: `${PURCHASES_PATH}/subscriptionsv2/tokens/${PURCHASE_TOKEN}`,
    headers: { authorization: 'Bearer access-token-1' },
  });
});

test('parses a new subscription', async () => {
  expect(await fetchSubscription(buildResponse())).toEqual({
    ...PURCHASE,
    state: 'active',
    expiresAt: Date.parse(EXPIRY_TIME),
    isAutoRenewing: true,
    accountToken: 'account-token-1',
    replacedPurchaseToken: null,
    needsAcknowledgement: true,
  });
});

test.each([
  [
    'a cancellation',
    { state: 'CANCELED', lineItem: { autoRenewingPlan: {} } },
    { state: 'active', isAutoRenewing: false },
  ],
  [
    'a pending payment',
    { state: 'PENDING', lineItem: { expiryTime: undefined } },
    { state: 'pending', expiresAt: null, needsAcknowledgement: false },
  ],
  ['an abandoned payment', { state: 'PENDING_PURCHASE_CANCELED' }, { expiresAt: null }],
  ['a grace period', { state: 'IN_GRACE_PERIOD' }, { state: 'gracePeriod' }],
  ['an account hold', { state: 'ON_HOLD' }, { state: 'onHold' }],
  ['a pause', { state: 'PAUSED' }, { state: 'paused' }],
  ['an expiry', { state: 'EXPIRED' }, { state: 'expired' }],
  ['a linked purchase', { linkedPurchaseToken: 'old' }, { replacedPurchaseToken: 'old' }],
  [
    'an acknowledged purchase',
    { acknowledgementState: 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED' },
    { needsAcknowledgement: false },
  ],
  [
    'a resubscription in the Play Store',
    {
      externalAccountIdentifiers: undefined,
      outOfAppPurchaseContext: {
        expiredExternalAccountIdentifiers: { obfuscatedExternalAccountId: 'account-token-2' },
      },
    },
    { accountToken: 'account-token-2' },
  ],
])('parses %s', async (_, responseFields, expectedFields) => {
  expect(await fetchSubscription(buildResponse(responseFields))).toMatchObject(expectedFields);
});

test.each([
  ['an invalid token', { status: 400 }],
  ['a token that expired long ago', { status: 410 }],
  ['another product', buildResponse({ lineItem: { productId: 'stickers' } })],
  ['no line items', buildResponse({ lineItems: [] })],
])('resolves to null for %s', async (_, response) => {
  expect(await fetchSubscription(response)).toBeNull();
});

test.each(['..', 'a/b', 'a:revoke', 'a?b'])('sends no request for the token %s', async (token) => {
  const { verifier, requests } = await startVerifier(buildResponse());

  await verifier.fetchSubscription(token);

  expect(requests).toEqual([]);
});

test.each([
  ...BROKEN_RESPONSES,
  ['an unknown state', buildResponse({ state: 'UNSPECIFIED' })],
  ['a missing expiry time', buildResponse({ lineItem: { expiryTime: undefined } })],
])('rejects with serviceUnavailable after %s', async (_, response) => {
  await expect(fetchSubscription(response)).rejects.toMatchObject(UNAVAILABLE_ERROR);
});

test('rejects with serviceUnavailable after timeoutMs', async () => {
  await expect(fetchSubscription(null, { timeoutMs: 50 })).rejects.toMatchObject(UNAVAILABLE_ERROR);
});

test('a rejected service account is not reported as an invalid purchase', async () => {
  const subscription = fetchSubscription(buildResponse(), { tokenResponse: { status: 400 } });

  await expect(subscription).rejects.toMatchObject(UNAVAILABLE_ERROR);
});

test('an error message omits the response body', async () => {
  const error = await fetchSubscription({ body: PURCHASE_TOKEN }).catch((reason) => reason);

  expect(error.message).toBe('Google Play subscription request failed with SyntaxError');
});

test('acknowledges a purchase', async () => {
  const { verifier, requests } = await startVerifier({ status: 204 });

  await verifier.acknowledgePurchase(PURCHASE);

  expect(requests[0]).toMatchObject({
    method: 'POST',
    path: `${PURCHASES_PATH}/subscriptions/premium_yearly/tokens/${PURCHASE_TOKEN}:acknowledge`,
  });
});

test('rejects when the acknowledgement fails', async () => {
  const { verifier } = await startVerifier({ status: 503 });

  await expect(verifier.acknowledgePurchase(PURCHASE)).rejects.toMatchObject(UNAVAILABLE_ERROR);
});

test.each([
  [{ subscriptionNotification: { purchaseToken: PURCHASE_TOKEN } }, PURCHASE_TOKEN],
  [{ voidedPurchaseNotification: { purchaseToken: PURCHASE_TOKEN } }, PURCHASE_TOKEN],
  [{ testNotification: { version: '1.0' } }, undefined],
])('reads the purchase token from the notification %j', async (notification, expectedToken) => {
  const { verifier } = await startVerifier(null);
  const data = Buffer.from(JSON.stringify(notification)).toString('base64');

  expect(verifier.parseNotification({ message: { data } })).toBe(expectedToken);
});
