// A fake token holds its own purchase, because the app and each emulated function share no memory.

export const FAKE_TOKEN_PREFIX = 'zecchino-fake-purchase';

export function createFakePurchaseToken({ productId, accountToken, purchasedAt }) {
  return [FAKE_TOKEN_PREFIX, productId, accountToken, purchasedAt].join('.');
}

/** Returns the parameters of createFakePurchaseToken, or null for any other text. */
export function parseFakePurchaseToken(purchaseToken) {
  const [prefix, productId, accountToken, purchasedAt] = purchaseToken.split('.');
  return prefix === FAKE_TOKEN_PREFIX
    ? { productId, accountToken: accountToken || null, purchasedAt: Number(purchasedAt) }
    : null;
}
