import { Platform } from 'react-native';
import { AppError } from '../../../core/errors/appError.js';
import { StoreBilling } from '../../../modules/store-billing/index.js';

const PURCHASE_ERROR_CODES = {
  ERR_STORE_UNAVAILABLE: 'storeUnavailable',
  ERR_PURCHASES_NOT_ALLOWED: 'purchasesNotAllowed',
};

function rethrowAsUnavailable(error) {
  throw new AppError('storeUnavailable', error.message);
}

function rethrowAsPurchaseError(error) {
  throw new AppError(PURCHASE_ERROR_CODES[error.code] ?? 'purchaseFailed', error.message);
}

/** The device's app store (see modules/store-billing/index.js). It rejects with an AppError. */
export const appStore = {
  name: Platform.select({ ios: 'apple', android: 'google' }),
  getProducts: (productIds) => StoreBilling.getProducts(productIds).catch(rethrowAsUnavailable),
  purchase: (productId, accountToken) =>
    StoreBilling.purchase(productId, accountToken).catch(rethrowAsPurchaseError),
  listPurchases: () => StoreBilling.listPurchases().catch(rethrowAsUnavailable),
  syncPurchases: () => StoreBilling.syncPurchases().catch(rethrowAsUnavailable),
  finishPurchase: (purchaseToken) =>
    StoreBilling.finishPurchase(purchaseToken).catch(rethrowAsUnavailable),
  observePurchases(listener) {
    const subscription = StoreBilling.addListener('onPurchasesChanged', listener);
    return () => subscription.remove();
  },
};
