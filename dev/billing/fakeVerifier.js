import { DAY_MS } from '../../core/dates/calendarDate.js';
import { AppError } from '../../core/errors/appError.js';
import { parseFakePurchaseToken } from './fakePurchaseToken.js';

const PERIOD_MS_BY_PRODUCT_ID = { premium_monthly: 30 * DAY_MS, premium_yearly: 365 * DAY_MS };

/** Verifies the tokens of the fake app store. A subscription renews until a test changes it. */
export function createFakeVerifier(clock) {
  const changesByToken = new Map();

  const verifier = {
    isReachable: true,

    changeSubscription(purchaseToken, changes) {
      changesByToken.set(purchaseToken, { ...changesByToken.get(purchaseToken), ...changes });
    },

    async fetchSubscription(purchaseToken) {
      if (!verifier.isReachable) {
        throw new AppError('serviceUnavailable', 'the fake verifier is unreachable');
      }
      const purchase = parseFakePurchaseToken(purchaseToken);
      const periodMs = PERIOD_MS_BY_PRODUCT_ID[purchase?.productId];
      if (!periodMs) {
        return null;
      }
      const { productId, accountToken, purchasedAt } = purchase;
      const renewalCount = Math.max(0, Math.floor((clock.now() - purchasedAt) / periodMs));
      return {
        purchaseToken,
        productId,
        state: 'active',
        expiresAt: purchasedAt + (renewalCount + 1) * periodMs,
        isAutoRenewing: true,
        accountToken,
        replacedPurchaseToken: null,
        needsAcknowledgement: false,
        ...changesByToken.get(purchaseToken),
      };
    },

    async acknowledgePurchase({ purchaseToken }) {
      verifier.changeSubscription(purchaseToken, { needsAcknowledgement: false });
    },

    parseNotification: (body) => body.notification.purchaseToken,
  };
  return verifier;
}
