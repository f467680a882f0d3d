// Each validator returns an error code, or undefined when the value is valid.
import { isCalendarDate } from '../dates/calendarDate.js';
import {
  FIXED_UNITS_PER_EUR,
  TRANSACTION_CURRENCIES,
  isCurrencyValidOnDate,
} from '../money/currencies.js';

// firestore.rules enforces the same limits.
const MAX_QUANTITY = 1_000_000;
export const MAX_AMOUNT = 100_000_000_000;
export const MAX_WEIGHT_GRAMS = 100_000;
export const MAX_TEXT_LENGTH = 200;
export const MAX_NOTES_LENGTH = 2000;
export const EARLIEST_DATE = '1900-01-01';
const MIN_USD_PER_EUR = 0.1;
const MAX_USD_PER_EUR = 10;
const ID_PATTERN = /^[A-Za-z0-9][\w-]{0,127}$/;

function isMissing(value) {
  return value === null || value === undefined || value === '';
}

export function isRecordId(value) {
  return typeof value === 'string' && ID_PATTERN.test(value);
}

export function validateOptionalId(value) {
  return value === null || value === undefined || isRecordId(value) ? undefined : 'invalid';
}

export function validateNonNegativeNumber(value, maximum) {
  if (isMissing(value)) return 'required';
  if (!Number.isFinite(value)) return 'notANumber';
  if (value < 0) return 'negative';
  if (value > maximum) return 'tooLarge';
  return undefined;
}

export function validatePositiveNumber(value, maximum) {
  if (Number.isFinite(value) && value <= 0) return 'notPositive';
  return validateNonNegativeNumber(value, maximum);
}

export function validateQuantity(value) {
  const errorCode = validatePositiveNumber(value, MAX_QUANTITY);
  if (errorCode) return errorCode;
  return Number.isInteger(value) ? undefined : 'notAnInteger';
}

export function validateDate(value, today) {
  if (isMissing(value)) return 'required';
  if (!isCalendarDate(value)) return 'invalidDate';
  if (value < EARLIEST_DATE) return 'dateTooEarly';
  if (value > today) return 'futureDate';
  return undefined;
}

export function validateOptionalText(value, maximumLength = MAX_TEXT_LENGTH) {
  if (isMissing(value)) return undefined;
  if (typeof value !== 'string') return 'invalid';
  return value.length > maximumLength ? 'tooLong' : undefined;
}

export function validateRequiredText(value) {
  return isMissing(value) ? 'required' : validateOptionalText(value);
}

export function validateCurrency(currency, date) {
  if (!TRANSACTION_CURRENCIES.includes(currency)) return 'unsupportedCurrency';
  if (isCalendarDate(date) && !isCurrencyValidOnDate(currency, date)) return 'liraAfterWithdrawal';
  return undefined;
}

export function validateExchangeRate(currencyUnitsPerEur, currency) {
  if (currency !== 'USD') {
    return currencyUnitsPerEur === FIXED_UNITS_PER_EUR[currency] ? undefined : 'invalid';
  }
  if (isMissing(currencyUnitsPerEur)) return 'exchangeRateRequired';
  const isPlausible =
    Number.isFinite(currencyUnitsPerEur) &&
    currencyUnitsPerEur >= MIN_USD_PER_EUR &&
    currencyUnitsPerEur <= MAX_USD_PER_EUR;
  return isPlausible ? undefined : 'exchangeRateOutOfRange';
}

/** Keeps the entries of `codesByField` that have an error code. */
export function collectErrors(codesByField) {
  const errors = {};
  for (const field in codesByField) {
    if (codesByField[field]) {
      errors[field] = codesByField[field];
    }
  }
  return errors;
}

export function hasErrors(errors) {
  return Object.keys(errors).length > 0;
}
