import { AppError } from '../../core/errors/appError.js';
import { createEmitter } from '../../test/fakes/createEmitter.js';
import { createFakePurchaseToken } from './fakePurchaseToken.js';

const STORAGE_KEY = 'fakeAppStorePurchases';
const PRICES_BY_PRODUCT_ID = { premium_monthly: 3.99, premium_yearly: 29.99 };

/**
 * A counterpart of src/platform/premium/appStore.js that charges nothing. `showSheet(product)`
 * replaces the store's payment sheet, and resolves to 'purchased', 'pending', 'cancelled',
 * 'alreadyOwned' or an error code. Purchases survive a restart.
 */
export function createFakeAppStore({ clock, keyValueStorage, locale }, { name, showSheet }) {
  const emitter = createEmitter();
  let pendingPurchaseToken = null;

  function requireReachable() {
    if (!appStore.isReachable) {
      throw new AppError('storeUnavailable', 'the fake app store is unreachable');
    }
  }

  function buildProduct(productId) {
    const price = PRICES_BY_PRODUCT_ID[productId];
    const options = { style: 'currency', currency: 'EUR' };
    const displayPrice = new Intl.NumberFormat(locale.getLanguageTag(), options).format(price);
    return { productId, price, currencyCode: 'EUR', displayPrice };
  }

  async function readPurchasesByToken() {
    return JSON.parse((await keyValueStorage.getItem(STORAGE_KEY)) ?? '{}');
  }

  async function savePurchase(purchase) {
    const purchases = { ...(await readPurchasesByToken()), [purchase.purchaseToken]: purchase };
    await keyValueStorage.setItem(STORAGE_KEY, JSON.stringify(purchases));
  }

  const appStore = {
    name,

    async getProducts(productIds) {
      requireReachable();
      return productIds.map(buildProduct);
    },

    async purchase(productId, accountToken) {
      requireReachable();
      const status = await showSheet(buildProduct(productId));
      const purchasedAt = clock.now();
      const purchaseToken = createFakePurchaseToken({ productId, accountToken, purchasedAt });
      switch (status) {
        case 'purchased':
          await savePurchase({ purchaseToken, isFinished: false });
          return { status, purchaseToken };
        case 'pending':
          pendingPurchaseToken = purchaseToken;
          return { status };
        case 'cancelled':
        case 'alreadyOwned':
          return { status };
        default:
          throw new AppError(status, `the fake payment sheet failed with ${status}`);
      }
    },

    listPurchases: async () => Object.values(await readPurchasesByToken()),
    syncPurchases: async () => requireReachable(),
    finishPurchase: (purchaseToken) => savePurchase({ purchaseToken, isFinished: true }),
    observePurchases: emitter.subscribe,

    // Controls for tests.
    isReachable: true,
    savePurchase,
    async approvePendingPurchase() {
      await savePurchase({ purchaseToken: pendingPurchaseToken, isFinished: false });
      emitter.emit();
    },
  };
  return appStore;
}
