import {
  FIXED_UNITS_PER_EUR,
  TRANSACTION_CURRENCIES,
  isCurrencyValidOnDate,
} from '../../money/currencies.js';
import { calculateGoldValueRatio } from '../goldValueRatio.js';

// In euros or pounds, such an amount would be hundreds of times the gold's value.
const MIN_GOLD_VALUE_RATIO_IN_LIRE = 0.3;

/** Returns the currency that the amount's cell, its row or its header states, in that order. */
export function findStatedCurrency(amount, values) {
  return amount?.currency ?? values.currency ?? amount?.headerCurrency;
}

/** Returns `{ currency, errorCode }`. With 'mayBeLire', `currency` is for the user to confirm. */
export function resolveCurrency(values, fields, defaults) {
  const { unitPrice, totalPrice, totalFees } = values;
  const statedCurrency =
    findStatedCurrency(unitPrice ?? totalPrice, values) ?? findStatedCurrency(totalPrice, values);
  const currency = statedCurrency ?? getDefaultCurrency(defaults, fields.purchaseDate);
  const otherCurrencies = [
    values.currency,
    totalFees?.value && findStatedCurrency(totalFees, values),
  ];
  if (otherCurrencies.some((other) => other && other !== currency)) {
    return { currency, errorCode: 'currencyConflict' };
  }
  // Italians type the lira sign as "£".
  if (currency === 'GBP' && hasLiraMagnitude(values, fields)) {
    return { currency: 'ITL', errorCode: null };
  }
  if (!statedCurrency && currency !== 'ITL' && hasLiraMagnitude(values, fields)) {
    return { currency: 'ITL', errorCode: 'mayBeLire' };
  }
  return {
    currency,
    errorCode: TRANSACTION_CURRENCIES.includes(currency) ? null : 'unsupportedCurrency',
  };
}

/** A sheet kept across the changeover has lire before it and euros after. */
function getDefaultCurrency({ currency }, purchaseDate) {
  return !purchaseDate || isCurrencyValidOnDate(currency, purchaseDate) ? currency : 'EUR';
}

function hasLiraMagnitude({ unitPrice, totalPrice }, { quantity, fineGoldGrams, purchaseDate }) {
  const amountEur = (unitPrice?.value ?? totalPrice?.value / quantity) / FIXED_UNITS_PER_EUR.ITL;
  return (
    isCurrencyValidOnDate('ITL', purchaseDate) &&
    calculateGoldValueRatio(amountEur, fineGoldGrams, purchaseDate) >= MIN_GOLD_VALUE_RATIO_IN_LIRE
  );
}
