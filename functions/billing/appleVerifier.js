import { SignJWT, decodeJwt, importPKCS8 } from 'jose';
import { PRODUCT_IDS } from '../../core/plan/products.js';
import {
  callService,
  createServiceError,
  requireSuccess,
  sendRequest,
} from '../http/httpClient.js';

const DEFAULT_TIMEOUT_MS = 8000;
const STATES_BY_STATUS = { 1: 'active', 2: 'expired', 3: 'onHold', 4: 'gracePeriod', 5: 'revoked' };
const TRANSACTION_ID_PATTERN = /^\d{1,20}$/;
const UNKNOWN_TRANSACTION_STATUSES = [400, 404];

/**
 * A client of the App Store Server API. Its purchase token is the `originalTransactionId`.
 * Signed payloads are only decoded: a response comes from Apple over TLS, and a notification
 * supplies nothing but the id to query.
 */
export function createAppleVerifier(options) {
  const { productionUrl, sandboxUrl, bundleId, issuerId, keyId, privateKey } = options;
  const { timeoutMs = DEFAULT_TIMEOUT_MS } = options;

  async function requestStatuses(baseUrl, transactionId) {
    const bearerToken = await new SignJWT({ bid: bundleId })
      .setProtectedHeader({ alg: 'ES256', kid: keyId, typ: 'JWT' })
      .setIssuer(issuerId)
      .setAudience('appstoreconnect-v1')
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(await importPKCS8(privateKey, 'ES256'));
    return sendRequest(`${baseUrl}/inApps/v1/subscriptions/${transactionId}`, {
      headers: { authorization: `Bearer ${bearerToken}` },
      timeoutMs,
    });
  }

  // App Review and TestFlight buy in the sandbox. Production returns 401 until the first release.
  async function requestStatusesInAnyEnvironment(transactionId) {
    const productionResponse = await requestStatuses(productionUrl, transactionId);
    if (![401, 404].includes(productionResponse.status)) {
      return productionResponse;
    }
    const sandboxResponse = await requestStatuses(sandboxUrl, transactionId);
    return sandboxResponse.status === 404 ? productionResponse : sandboxResponse;
  }

  async function fetchSubscription(transactionId) {
    if (!TRANSACTION_ID_PATTERN.test(transactionId)) {
      return null;
    }
    const response = await requestStatusesInAnyEnvironment(transactionId);
    if (UNKNOWN_TRANSACTION_STATUSES.includes(response.status)) {
      return null;
    }
    requireSuccess(response);
    const { data: subscriptionGroups } = await response.json();
    const statusItem = subscriptionGroups
      .flatMap((group) => group.lastTransactions)
      .find((item) => item.originalTransactionId === transactionId);
    return statusItem ? parseStatusItem(statusItem, bundleId) : null;
  }

  return {
    fetchSubscription: (purchaseToken) =>
      callService('App Store subscription request', () => fetchSubscription(purchaseToken)),
    parseNotification,
  };
}

function parseStatusItem(statusItem, bundleId) {
  const transaction = decodeJwt(statusItem.signedTransactionInfo);
  const renewal = decodeJwt(statusItem.signedRenewalInfo);
  if (transaction.bundleId !== bundleId || !PRODUCT_IDS.includes(transaction.productId)) {
    return null;
  }
  const state = transaction.revocationDate ? 'revoked' : STATES_BY_STATUS[statusItem.status];
  const expiresAt =
    state === 'gracePeriod'
      ? renewal.gracePeriodExpiresDate
      : (transaction.revocationDate ?? transaction.expiresDate);
  if (!state || !Number.isFinite(expiresAt)) {
    throw createServiceError('the response has an unknown status or no expiry date');
  }
  return {
    purchaseToken: statusItem.originalTransactionId,
    productId: transaction.productId,
    state,
    expiresAt,
    isAutoRenewing: renewal.autoRenewStatus === 1,
    accountToken: transaction.appAccountToken?.toLowerCase() ?? null,
    replacedPurchaseToken: null,
    needsAcknowledgement: false,
  };
}

/** Returns the purchase token in an App Store Server Notification (version 2), if it has one. */
function parseNotification({ signedPayload }) {
  const signedTransaction = decodeJwt(signedPayload).data?.signedTransactionInfo;
  return signedTransaction && decodeJwt(signedTransaction).originalTransactionId;
}
