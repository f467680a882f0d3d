/** The subscriptions on sale. Both app stores use these product ids. */
export const BILLING_PERIODS_BY_PRODUCT_ID = {
  premium_yearly: 'yearly',
  premium_monthly: 'monthly',
};

export const PRODUCT_IDS = Object.keys(BILLING_PERIODS_BY_PRODUCT_ID);

export const MANAGEMENT_URLS_BY_APP_STORE = {
  apple: 'https://apps.apple.com/account/subscriptions',
  google: 'https://play.google.com/store/account/subscriptions',
};

const MONTH_COUNTS = { yearly: 12, monthly: 1 };

/**
 * Adds `billingPeriod`, `pricePerMonth` and `savingPct` to the app store's `products`, in the order
 * of PRODUCT_IDS. `savingPct` compares with the monthly product and rounds down.
 */
export function buildOffers(products) {
  const offers = PRODUCT_IDS.flatMap((productId) =>
    products.filter((product) => product.productId === productId),
  ).map((product) => {
    const billingPeriod = BILLING_PERIODS_BY_PRODUCT_ID[product.productId];
    return {
      ...product,
      billingPeriod,
      pricePerMonth: product.price / MONTH_COUNTS[billingPeriod],
    };
  });
  const monthlyPrice = offers.find((offer) => offer.billingPeriod === 'monthly')?.price;
  return offers.map((offer) => ({
    ...offer,
    savingPct: monthlyPrice ? calculateSavingPct(offer.pricePerMonth, monthlyPrice) : 0,
  }));
}

function calculateSavingPct(price, referencePrice) {
  const savingBasisPoints = Math.round((1 - price / referencePrice) * 10_000);
  return Math.max(0, Math.floor(savingBasisPoints / 100));
}
