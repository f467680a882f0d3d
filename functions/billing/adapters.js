import { error as logError } from 'firebase-functions/logger';
import { createAppleVerifier } from './appleVerifier.js';
import { createGoogleVerifier } from './googleVerifier.js';

function createIfConfigured(createVerifier, options) {
  return Object.values(options).every(Boolean) ? createVerifier(options) : null;
}

/**
 * `purchaseVerifiers` has a verifier per app store, or null where a setting is missing:
 *
 *   fetchSubscription(purchaseToken)    resolves to a subscription, or null for an unknown token
 *   acknowledgePurchase(subscription)   called if `subscription.needsAcknowledgement`
 *   parseNotification(body)             returns the purchase token that a notification names
 */
export function createBillingAdapters(settings) {
  return {
    storeNotificationSecret: settings.STORE_NOTIFICATION_SECRET,
    reportBillingError: (error) => logError(error),
    purchaseVerifiers: {
      apple: createIfConfigured(createAppleVerifier, {
        productionUrl: 'https://api.storekit.apple.com',
        sandboxUrl: 'https://api.storekit-sandbox.apple.com',
        bundleId: settings.APP_ID,
        issuerId: settings.APP_STORE_ISSUER_ID,
        keyId: settings.APP_STORE_KEY_ID,
        privateKey: settings.APP_STORE_PRIVATE_KEY,
      }),
      google: createIfConfigured(createGoogleVerifier, {
        apiUrl: 'https://androidpublisher.googleapis.com',
        tokenUrl: 'https://oauth2.googleapis.com/token',
        packageName: settings.APP_ID,
        clientEmail: settings.GOOGLE_PLAY_CLIENT_EMAIL,
        privateKey: settings.GOOGLE_PLAY_PRIVATE_KEY,
      }),
    },
  };
}
