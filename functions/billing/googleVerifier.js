import { SignJWT, importPKCS8 } from 'jose';
import { PRODUCT_IDS } from '../../core/plan/products.js';
import {
  callService,
  createServiceError,
  fetchJson,
  requireSuccess,
  sendRequest,
} from '../http/httpClient.js';

const DEFAULT_TIMEOUT_MS = 8000;
const OAUTH_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const PURCHASE_TOKEN_PATTERN = /^\w[\w.-]*$/;
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];

const STATES_BY_SUBSCRIPTION_STATE = {
  SUBSCRIPTION_STATE_PENDING: 'pending',
  SUBSCRIPTION_STATE_ACTIVE: 'active',
  // Auto-renewal is off, and the paid period has not ended.
  SUBSCRIPTION_STATE_CANCELED: 'active',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'gracePeriod',
  SUBSCRIPTION_STATE_ON_HOLD: 'onHold',
  SUBSCRIPTION_STATE_PAUSED: 'paused',
  SUBSCRIPTION_STATE_EXPIRED: 'expired',
  SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED: 'expired',
};

/** A client of the Google Play Developer API, authenticated as a service account. */
export function createGoogleVerifier(options) {
  const { apiUrl, tokenUrl, packageName, clientEmail, privateKey } = options;
  const { timeoutMs = DEFAULT_TIMEOUT_MS } = options;

  async function fetchAccessToken() {
    const assertion = await new SignJWT({ scope: OAUTH_SCOPE })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(clientEmail)
      .setAudience(tokenUrl)
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(await importPKCS8(privateKey, 'RS256'));
    const response = await fetchJson(tokenUrl, {
      method: 'POST',
      body: new URLSearchParams({
        grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
        assertion,
      }),
      timeoutMs,
    });
    return response.access_token;
  }

  async function requestPurchases(path, requestOptions) {
    const accessToken = await callService('access token request', fetchAccessToken);
    return sendRequest(
      `${apiUrl}/androidpublisher/v3/applications/${packageName}/purchases/${path}`,
      {
        ...requestOptions,
        headers: { authorization: `Bearer ${accessToken}`, 'content-type': 'application/json' },
        timeoutMs,
      },
    );
  }

  async function fetchSubscription(purchaseToken) {
    if (!PURCHASE_TOKEN_PATTERN.test(purchaseToken)) {
      return null;
    }
    const response = await requestPurchases(`subscriptionsv2/tokens/${purchaseToken}`);
    if (UNKNOWN_TOKEN_STATUSES.includes(response.status)) {
      return null;
    }
    requireSuccess(response);
    return parseSubscription(await response.json(), purchaseToken);
  }

  async function acknowledgePurchase({ productId, purchaseToken }) {
    const path = `subscriptions/${productId}/tokens/${purchaseToken}:acknowledge`;
    requireSuccess(await requestPurchases(path, { method: 'POST', body: '{}' }));
  }

  return {
    fetchSubscription: (purchaseToken) =>
      callService('Google Play subscription request', () => fetchSubscription(purchaseToken)),
    acknowledgePurchase: (subscription) =>
      callService('Google Play acknowledgement', () => acknowledgePurchase(subscription)),
    parseNotification,
  };
}

function parseSubscription(body, purchaseToken) {
  const lineItem = body.lineItems.find(({ productId }) => PRODUCT_IDS.includes(productId));
  if (!lineItem) {
    return null;
  }
  const state = STATES_BY_SUBSCRIPTION_STATE[body.subscriptionState];
  const wasNeverPaid = body.subscriptionState.startsWith('SUBSCRIPTION_STATE_PENDING');
  const expiresAt = wasNeverPaid ? null : Date.parse(lineItem.expiryTime) || null;
  const isPaid = state === 'active' || state === 'gracePeriod';
  if (!state || (isPaid && expiresAt === null)) {
    throw createServiceError('the response has an unknown subscriptionState or no expiryTime');
  }
  // A resubscription made in the Play Store has only the expired subscription's identifiers.
  const { expiredExternalAccountIdentifiers, expiredPurchaseToken } =
    body.outOfAppPurchaseContext ?? {};
  const accountIdentifiers = body.externalAccountIdentifiers ?? expiredExternalAccountIdentifiers;
  return {
    purchaseToken,
    productId: lineItem.productId,
    state,
    expiresAt,
    isAutoRenewing: lineItem.autoRenewingPlan?.autoRenewEnabled === true,
    accountToken: accountIdentifiers?.obfuscatedExternalAccountId ?? null,
    replacedPurchaseToken: body.linkedPurchaseToken ?? expiredPurchaseToken ?? null,
    needsAcknowledgement: isPaid && body.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING',
  };
}

/** Returns the purchase token in a pushed real-time developer notification, if it has one. */
function parseNotification({ message }) {
  const notification = JSON.parse(Buffer.from(message.data, 'base64'));
  const event = notification.subscriptionNotification ?? notification.voidedPurchaseNotification;
  return event?.purchaseToken;
}
