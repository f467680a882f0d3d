import { UnsecuredJWT, importSPKI, jwtVerify } from 'jose';
import { createAppleVerifier } from '../../../functions/billing/appleVerifier.js';
import { BROKEN_RESPONSES, generatePemKeyPair, setUpStoreServers } from './storeServers.js';

const TRANSACTION_ID = '2000000123456789';
const ACCOUNT_TOKEN = '7c1f3f0e-5f0b-4a57-9d55-0b5d1b0f6a11';
const EXPIRES_AT = Date.parse('2027-02-08T08:41:00Z');
const NOT_FOUND = { status: 404, body: { errorCode: 4040010 } };
const UNAVAILABLE_ERROR = { code: 'serviceUnavailable' };

const { privateKey, publicKey } = generatePemKeyPair('ec', { namedCurve: 'P-256' });
const startServer = setUpStoreServers();
const encodePayload = (payload) => new UnsecuredJWT(payload).encode();

function buildResponse({ status = 1, transaction, renewal, transactionId = TRANSACTION_ID } = {}) {
  const statusItem = {
    status,
    originalTransactionId: transactionId,
    signedTransactionInfo: encodePayload({
      bundleId: 'app.zecchino',
      productId: 'premium_monthly',
      expiresDate: EXPIRES_AT,
      appAccountToken: ACCOUNT_TOKEN,
      ...transaction,
    }),
    signedRenewalInfo: encodePayload({ autoRenewStatus: 1, ...renewal }),
  };
  return { body: { data: [{ subscriptionGroupIdentifier: '1', lastTransactions: [statusItem] }] } };
}

async function startVerifier(productionResponse, { sandboxResponse = NOT_FOUND, timeoutMs } = {}) {
  const production = await startServer(() => productionResponse);
  const sandbox = await startServer(() => sandboxResponse);
  const verifier = createAppleVerifier({
    productionUrl: production.url,
    sandboxUrl: sandbox.url,
    bundleId: 'app.zecchino',
    issuerId: 'issuer-1',
    keyId: 'key-1',
    privateKey,
    timeoutMs,
  });
  return { verifier, requests: production.requests };
}

async function fetchSubscription(productionResponse, options) {
  const { verifier } = await startVerifier(productionResponse, options);
  return verifier.fetchSubscription(TRANSACTION_ID);
}

test('requests the subscription statuses of the transaction id', async () => {
  const { verifier, requests } = await startVerifier(buildResponse());

  await verifier.fetchSubscription(TRANSACTION_ID);

  expect(requests).toMatchObject([
    { method: 'GET', path: `/inApps/v1/subscriptions/${TRANSACTION_ID}` },
  ]);
});

test('signs the bearer token with the App Store Connect key', async () => {
  const { verifier, requests } = await startVerifier(buildResponse());

  await verifier.fetchSubscription(TRANSACTION_ID);

  const bearerToken = requests[0].headers.authorization.replace('Bearer ', '');
  expect(await jwtVerify(bearerToken, await importSPKI(publicKey, 'ES256'))).toMatchObject({
    protectedHeader: { alg: 'ES256', kid: 'key-1', typ: 'JWT' },
    payload: { iss: 'issuer-1', aud: 'appstoreconnect-v1', bid: 'app.zecchino' },
  });
});

test('parses an active subscription', async () => {
  expect(await fetchSubscription(buildResponse())).toEqual({
    purchaseToken: TRANSACTION_ID,
    productId: 'premium_monthly',
    state: 'active',
    expiresAt: EXPIRES_AT,
    isAutoRenewing: true,
    accountToken: ACCOUNT_TOKEN,
    replacedPurchaseToken: null,
    needsAcknowledgement: false,
  });
});

test.each([
  ['a cancellation', { renewal: { autoRenewStatus: 0 } }, { isAutoRenewing: false }],
  ['an expiry', { status: 2 }, { state: 'expired' }],
  ['a billing retry', { status: 3 }, { state: 'onHold' }],
  [
    'a grace period',
    { status: 4, renewal: { gracePeriodExpiresDate: EXPIRES_AT + 5 } },
    { state: 'gracePeriod', expiresAt: EXPIRES_AT + 5 },
  ],
  [
    'a refund',
    { status: 5, transaction: { revocationDate: EXPIRES_AT - 5 } },
    { state: 'revoked', expiresAt: EXPIRES_AT - 5 },
  ],
  ['an offer code', { transaction: { appAccountToken: undefined } }, { accountToken: null }],
])('parses %s', async (_, responseFields, expectedFields) => {
  expect(await fetchSubscription(buildResponse(responseFields))).toMatchObject(expectedFields);
});

test.each([
  ['does not know the transaction', NOT_FOUND],
  ['rejects an unreleased app', { status: 401 }],
])('queries the sandbox when production %s', async (_, response) => {
  const subscription = await fetchSubscription(response, { sandboxResponse: buildResponse() });

  expect(subscription.state).toBe('active');
});

test.each([
  ['an unknown transaction', NOT_FOUND],
  ['another app', buildResponse({ transaction: { bundleId: 'com.example.other' } })],
  ['another product', buildResponse({ transaction: { productId: 'stickers' } })],
  ['another transaction', buildResponse({ transactionId: '7' })],
  ['a customer without subscriptions', { body: { data: [] } }],
])('resolves to null for %s', async (_, response) => {
  expect(await fetchSubscription(response)).toBeNull();
});

test('sends no request for a token that is not a transaction id', async () => {
  const { verifier, requests } = await startVerifier(buildResponse());

  await verifier.fetchSubscription('../history/1');

  expect(requests).toEqual([]);
});

test.each([
  ...BROKEN_RESPONSES,
  ['a rejected key', { status: 401 }],
  ['an unknown status', buildResponse({ status: 9 })],
  ['a missing expiry date', buildResponse({ transaction: { expiresDate: undefined } })],
])('rejects with serviceUnavailable after %s', async (_, response) => {
  await expect(fetchSubscription(response)).rejects.toMatchObject(UNAVAILABLE_ERROR);
});

test('rejects with serviceUnavailable after timeoutMs', async () => {
  await expect(fetchSubscription(null, { timeoutMs: 20 })).rejects.toMatchObject(UNAVAILABLE_ERROR);
});

test('reads the purchase token from a notification', async () => {
  const { verifier } = await startVerifier(NOT_FOUND);
  const signedTransactionInfo = encodePayload({ originalTransactionId: TRANSACTION_ID });
  const signedPayload = encodePayload({
    notificationType: 'REFUND',
    data: { signedTransactionInfo },
  });

  expect(verifier.parseNotification({ signedPayload })).toBe(TRANSACTION_ID);
});

test('a test notification has no purchase token', async () => {
  const { verifier } = await startVerifier(NOT_FOUND);
  const signedPayload = encodePayload({ notificationType: 'TEST', data: {} });

  expect(verifier.parseNotification({ signedPayload })).toBeUndefined();
});
