import { FIXED_UNITS_PER_EUR, TRANSACTION_CURRENCIES } from '../../money/currencies.js';

// A sheet's unit price is rounded to the cent, and its total often to the whole unit.
const UNIT_PRICE_TOLERANCE = 0.01;
const TOTAL_TOLERANCE = 0.5;
const MIN_PLAUSIBLE_EUR_PER_GRAM = 0.5;

/**
 * Returns `{ fields, problem }` with the price, fees, currency and exchange rate of a row.
 * The amounts in `values` are `{ value, currency, headerCurrency }`.
 */
export function resolvePrice(
  values,
  { quantity, origin, purchaseDate },
  { defaults, findUsdRate },
) {
  const getCurrency = (amount) => amount?.currency ?? values.currency ?? amount?.headerCurrency;
  const price = values.unitPrice ?? values.totalPrice;
  const currency = getCurrency(price) ?? getCurrency(values.totalPrice) ?? defaults.currency;
  if (!TRANSACTION_CURRENCIES.includes(currency)) {
    return {
      fields: {},
      problem: { field: 'unitPrice', code: 'unsupportedCurrency', text: currency },
    };
  }
  const totalFees = values.totalFees?.value ?? 0;
  const feesCurrency = totalFees ? getCurrency(values.totalFees) : null;
  if ((values.currency ?? currency) !== currency || (feesCurrency ?? currency) !== currency) {
    return { fields: {}, problem: { field: 'unitPrice', code: 'currencyConflict' } };
  }

  const isTotalComparable = (getCurrency(values.totalPrice) ?? currency) === currency;
  const { unitPrice, isConsistent } = reconcilePrices({
    unitPrice: values.unitPrice?.value ?? null,
    totalPrice: (isTotalComparable ? values.totalPrice?.value : null) ?? null,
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
    problem: isConsistent ? null : { field: 'unitPrice', code: 'totalMismatch' },
  };
}

/** Catches a price such as "1.900" for a Krugerrand, whose thousands were read as decimals. */
export function findMisreadPrice(values, { unitPrice, currencyUnitsPerEur, fineGoldGrams }) {
  const isSuspect = !values.typeId && (values.unitPrice ?? values.totalPrice)?.mayBeThousands;
  return isSuspect && unitPrice / currencyUnitsPerEur / fineGoldGrams < MIN_PLAUSIBLE_EUR_PER_GRAM
    ? { field: 'unitPrice', code: 'priceTooLow' }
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
