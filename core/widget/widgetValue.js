// The value that the app publishes to shared storage. docs/widget.md describes each field.
import { createFormatters } from '../format/formatters.js';
import { getPlan } from '../plan/plan.js';
import { getPlanEndsAt } from '../plan/planStatus.js';
import { hasKnownCost } from '../valuation/itemValue.js';
import { calculatePortfolioValue } from '../valuation/portfolioValue.js';

export const WIDGET_SCHEMA_VERSION = 1;

/** Reduces the active `items` to the four totals from which any price gives the value and gain. */
export function summarizeHoldings(items, settings) {
  // None of these totals depends on the price.
  const options = { eurPerGram: 0, settings };
  const known = calculatePortfolioValue(items.filter(hasKnownCost), options);
  const unknown = calculatePortfolioValue(
    items.filter((item) => !hasKnownCost(item)),
    options,
  );
  return {
    fineGoldGrams: known.fineGoldGrams + unknown.fineGoldGrams,
    spreadAdjustedGrams: known.spreadAdjustedGrams + unknown.spreadAdjustedGrams,
    knownCostAdjustedGrams: known.spreadAdjustedGrams,
    costCents: known.costCents,
  };
}

/**
 * Returns the time at which the widget locks, or null for a subscription that could still renew at
 * `lastSyncedAt`: a device that has not synced since cannot know its new end date.
 */
export function getWidgetPlanEnd(account, lastSyncedAt) {
  const canRenew = account.isAutoRenewing || account.subscription?.state === 'gracePeriod';
  if (canRenew && getPlan(account, lastSyncedAt) === 'premium') {
    return null;
  }
  return getPlanEndsAt(account);
}

export function hasPlanEnded(planEndsAt, nowMs) {
  return planEndsAt !== null && planEndsAt <= nowMs;
}

/** Describes the app's number format as data, because native code cannot call its formatters. */
function buildNumberFormat(language, currency) {
  const { decimalSeparator, formatPrice } = createFormatters({ language });
  const buildTemplate = (templateCurrency) =>
    formatPrice(0, templateCurrency, { fractionDigits: 0 }).replace('0', '%s');
  return {
    decimalSeparator,
    groupSeparator: decimalSeparator === ',' ? '.' : ',',
    amountTemplate: buildTemplate(currency),
    usdTemplate: buildTemplate('USD'),
  };
}

/**
 * `state` is 'value', 'hidden', 'empty', 'locked' or 'signedOut'. Only 'value' keeps `holdings`.
 * The last two also drop `priceUrl`, so the widget makes no request.
 */
export function buildWidgetValue({
  state,
  holdings,
  valueKind,
  currency,
  language,
  price,
  priceUrl,
  planEndsAt,
  labels,
}) {
  const isEnabled = state !== 'locked' && state !== 'signedOut';
  return {
    schemaVersion: WIDGET_SCHEMA_VERSION,
    state,
    holdings: state === 'value' ? holdings : null,
    valueKind,
    currency,
    price: isEnabled ? price : null,
    priceUrl: isEnabled ? priceUrl : null,
    planEndsAt: isEnabled ? planEndsAt : null,
    numberFormat: buildNumberFormat(language, currency),
    labels,
  };
}
