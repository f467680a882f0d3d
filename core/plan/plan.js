export const FREE_ITEM_LIMIT = 20;

/** Every feature that needs a trial or a subscription. The app and the server both read this. */
export const PREMIUM_FEATURES = [
  'unlimitedItems',
  'priceAlerts',
  'widget',
  'invoiceScan',
  'spreadsheetImport',
  'pdfExport',
  'taxSummary',
];

/** Derives 'premium', 'trial' or 'free' from the account's dates, so a plan expires offline too. */
export function getPlan({ trialEndsAt, premiumEndsAt }, nowMs) {
  if (premiumEndsAt > nowMs) {
    return 'premium';
  }
  return trialEndsAt > nowMs ? 'trial' : 'free';
}

export function hasEntitlement(plan, feature) {
  if (!PREMIUM_FEATURES.includes(feature)) {
    throw new Error(`feature must be one of ${PREMIUM_FEATURES.join(', ')}; received ${feature}`);
  }
  return plan !== 'free';
}

export function canAddItems({ plan, activeItemCount, addedItemCount = 1 }) {
  return (
    hasEntitlement(plan, 'unlimitedItems') || activeItemCount + addedItemCount <= FREE_ITEM_LIMIT
  );
}
