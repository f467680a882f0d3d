import { validatePriceAlert } from '../alerts/priceAlert.js';
import { hasErrors, isRecordId, validateNonNegativeNumber } from '../items/fieldValidators.js';
import { validateItem } from '../items/validateItem.js';
import { validateSale } from '../items/validateSale.js';
import { TYPE_GROUPS } from '../itemTypes/itemTypes.js';
import { DISPLAY_CURRENCIES } from '../money/currencies.js';
import { MAX_SPREAD_PCT } from '../settings/settings.js';
import { calculateQuantityRemaining } from '../sync/restoreMutation.js';

const TIME_OF_DAY_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

export function isObject(value) {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Returns whether `records` is an array of objects with distinct, well-formed ids. */
export function isRecordList(records) {
  return (
    Array.isArray(records) &&
    records.every((record) => isObject(record) && isRecordId(record.id)) &&
    new Set(records.map((record) => record.id)).size === records.length
  );
}

/** `item` is a backup's item with its `sales`. */
export function isValidBackupItem(item, today) {
  // Edits on two devices can leave a sale dated before its purchase, which must still restore.
  const saleLimits = { quantityRemaining: item.quantity };
  const areSalesValid = item.sales.every(
    (sale) => sale.itemId === item.id && !hasErrors(validateSale(sale, saleLimits, { today })),
  );
  return (
    areSalesValid &&
    Number.isFinite(item.createdAt) &&
    !hasErrors(validateItem(item, { today })) &&
    calculateQuantityRemaining(item) >= 0
  );
}

export function areValidBackupAlerts(priceAlerts) {
  return (
    isRecordList(priceAlerts) && priceAlerts.every((alert) => !hasErrors(validatePriceAlert(alert)))
  );
}

/** firestore.rules applies the same conditions to a client's write. */
export function areValidBackupSettings(settings) {
  const quietTimes = [settings.quietStart, settings.quietEnd];
  return (
    [settings.defaultBuySpreadPct, settings.defaultSellSpreadPct].every(isSpread) &&
    [settings.buySpreadPctByGroup, settings.sellSpreadPctByGroup].every(isSpreadMap) &&
    DISPLAY_CURRENCIES.includes(settings.currency) &&
    (quietTimes.every((time) => time === null) || quietTimes.every(isTimeOfDay)) &&
    typeof settings.profitNoticeEnabled === 'boolean'
  );
}

function isSpread(value) {
  return !validateNonNegativeNumber(value, MAX_SPREAD_PCT);
}

function isSpreadMap(spreads) {
  return (
    isObject(spreads) &&
    Object.entries(spreads).every(
      ([group, value]) => TYPE_GROUPS.includes(group) && isSpread(value),
    )
  );
}

function isTimeOfDay(value) {
  return typeof value === 'string' && TIME_OF_DAY_PATTERN.test(value);
}
