import { FIXED_UNITS_PER_EUR } from '../../money/currencies.js';
import { calculateGoldValueRatio } from '../goldValueRatio.js';
import { findStatedCurrency, resolveCurrency } from './resolveCurrency.js';

// A sheet's unit price is rounded to the cent, and its total often to the whole unit.
const UNIT_PRICE_TOLERANCE = 0.01;
const TOTAL_TOLERANCE = 0.5;
// Above what silver costs, and far below any bargain.
const MIN_GOLD_VALUE_RATIO = 0.05;

/**
 * Returns `{ fields, problem }` with the price, fees, currency and exchange rate of a row.
 * The amounts in `values` are `{ value, currency, headerCurrency }`.
 */
export function resolvePrice(values, fields, { defaults, findUsdRate }) {
  const { quantity, origin, purchaseDate } = fields;
  const { currency, errorCode } = resolveCurrency(values, fields, defaults);
  const currencyProblem = errorCode && { field: 'unitPrice', code: errorCode, text: currency };
  if (errorCode === 'unsupportedCurrency' || errorCode === 'currencyConflict') {
    return { fields: {}, problem: currencyProblem };
  }

  const totalFees = values.totalFees?.value ?? 0;
  const { unitPrice, isConsistent } = reconcilePrices({
    unitPrice: values.unitPrice?.value ?? null,
    totalPrice: getComparableTotal(values, currency),
    totalFees,
    quantity,
  });
  return {
    fields: {
      unitPrice: unitPrice === 0 && origin !== 'purchase' ? null : unitPrice,
      totalFees,
      currency,
      currencyUnitsPerEur:
        FIXED_UNITS_PER_EUR[currency] ??
        resolveUsdRate(values, purchaseDate && findUsdRate(purchaseDate)),
    },
    problem: isConsistent ? currencyProblem : { field: 'unitPrice', code: 'totalMismatch' },
  };
}

/**
 * Catches a silver coin with a gold coin's name, and "1.900" read as a decimal. There is no upper
 * bound, because a rare coin can cost any amount. A gift may carry its donor's much older cost.
 */
export function findMisreadPrice(values, fields) {
  const { origin, unitPrice, currencyUnitsPerEur, fineGoldGrams, purchaseDate } = fields;
  const ratio = calculateGoldValueRatio(
    unitPrice / currencyUnitsPerEur,
    fineGoldGrams,
    purchaseDate,
  );
  return !values.typeId && origin === 'purchase' && ratio < MIN_GOLD_VALUE_RATIO
    ? { field: 'unitPrice', code: 'priceTooLow' }
    : null;
}

/** Returns the total price, or null if it is a conversion of the unit price to another currency. */
function getComparableTotal(values, currency) {
  const { unitPrice, totalPrice } = values;
  if (!totalPrice) {
    return null;
  }
  const priceCurrency = findStatedCurrency(unitPrice ?? totalPrice, values) ?? currency;
  return (findStatedCurrency(totalPrice, values) ?? priceCurrency) === priceCurrency
    ? totalPrice.value
    : null;
}

/** A row that has both prices must agree with itself, with or without its fees. */
function reconcilePrices({ unitPrice, totalPrice, totalFees, quantity }) {
  if (totalPrice === null || !(quantity > 0)) {
    return { unitPrice, isConsistent: true };
  }
  const tolerance = Math.max(TOTAL_TOLERANCE, UNIT_PRICE_TOLERANCE * quantity);
  const difference = totalPrice - unitPrice * quantity;
  if (unitPrice !== null && totalFees > 0 && Math.abs(difference - totalFees) <= tolerance) {
    return { unitPrice, isConsistent: true };
  }
  return unitPrice === null || Math.abs(difference) <= tolerance
    ? { unitPrice: totalPrice / quantity, isConsistent: true }
    : { unitPrice, isConsistent: false };
}

/** Sheets quote the rate in either direction. The app's own export is always in USD per EUR. */
function resolveUsdRate({ currencyUnitsPerEur: statedRate, typeId }, historicalRate) {
  if (!statedRate || !historicalRate || typeId) {
    return statedRate ?? historicalRate;
  }
  const isInverted =
    Math.abs(1 / statedRate - historicalRate) < Math.abs(statedRate - historicalRate);
  return isInverted ? 1 / statedRate : statedRate;
}
