import { getUtcMidnightMs } from '../dates/calendarDate.js';

export const HIDDEN_AMOUNT = '••••••';

const HIDDEN_QUANTITY = '••';
const NO_BREAK_SPACE = '\u00a0';
const MINUS_SIGN = '\u2212';
const CURRENCY_SYMBOLS = { EUR: '€', USD: '$', ITL: 'L.' };

const LANGUAGE_CONVENTIONS = {
  en: { locale: 'en-GB', decimalSeparator: '.', isSymbolFirst: true },
  it: { locale: 'it-IT', decimalSeparator: ',', isSymbolFirst: false },
};

const DATE_STYLES = {
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  long: { day: 'numeric', month: 'long', year: 'numeric' },
  dayMonth: { day: 'numeric', month: 'short' },
  dayLongMonth: { day: 'numeric', month: 'long' },
  monthYear: { month: 'long', year: 'numeric' },
  shortMonthYear: { month: 'short', year: 'numeric' },
  time: { hour: '2-digit', minute: '2-digit' },
  weekdayTime: { weekday: 'short', hour: '2-digit', minute: '2-digit' },
  dateTime: { day: 'numeric', month: 'short', hour: '2-digit', minute: '2-digit' },
};

// Constructing an Intl formatter takes far longer than using one.
const intlFormatCache = new Map();

function getIntlFormat(cacheKey, createFormat) {
  if (!intlFormatCache.has(cacheKey)) {
    intlFormatCache.set(cacheKey, createFormat());
  }
  return intlFormatCache.get(cacheKey);
}

/**
 * Returns the number and date formatters of `language`. `formatMoney` and `formatPricePerGram` take
 * EUR values and convert them to `currency` at `eurUsd`. Signs and symbols are attached here,
 * because Hermes on iOS supports neither `signDisplay` nor `formatToParts`.
 */
export function createFormatters({ language, currency = 'EUR', eurUsd, areAmountsHidden = false }) {
  const { locale, decimalSeparator, isSymbolFirst } = LANGUAGE_CONVENTIONS[language];
  const displayCurrency = eurUsd ? currency : 'EUR';
  const displayUnitsPerEur = displayCurrency === 'USD' ? eurUsd : 1;

  function formatNumber(value, maximumFractionDigits = 0, minimumFractionDigits = 0) {
    const options = { maximumFractionDigits, minimumFractionDigits, useGrouping: true };
    const cacheKey = `${locale} ${minimumFractionDigits} ${maximumFractionDigits}`;
    return getIntlFormat(cacheKey, () => new Intl.NumberFormat(locale, options)).format(value);
  }

  /** Formats a market price. Unlike a user's amounts, it is never hidden. */
  function formatPrice(value, valueCurrency, { fractionDigits = 2, isSigned = false } = {}) {
    const digitCount = valueCurrency === 'ITL' ? 0 : fractionDigits;
    const digits = formatNumber(Math.abs(value), digitCount, digitCount);
    const symbol = CURRENCY_SYMBOLS[valueCurrency];
    const sign = getSign(value, digitCount, isSigned);
    if (valueCurrency === 'ITL') {
      return `${sign}${symbol}${NO_BREAK_SPACE}${digits}`;
    }
    return isSymbolFirst
      ? `${sign}${symbol}${digits}`
      : `${sign}${digits}${NO_BREAK_SPACE}${symbol}`;
  }

  /** Formats a user's amount in the currency in which it was entered. */
  function formatAmount(value, valueCurrency, options) {
    return areAmountsHidden ? HIDDEN_AMOUNT : formatPrice(value, valueCurrency, options);
  }

  function formatPercent(percent, { fractionDigits = 1, isSigned = false } = {}) {
    const digits = formatNumber(Math.abs(percent), fractionDigits, isSigned ? fractionDigits : 0);
    return `${getSign(percent, fractionDigits, isSigned)}${digits}%`;
  }

  function formatMoney(eurCents, options) {
    return formatAmount((eurCents / 100) * displayUnitsPerEur, displayCurrency, options);
  }

  /** Formats `gainCents`, `gainPct` or both, with their signs: "+€210.04 · +42.0%". */
  function formatGain({ gainCents = null, gainPct = null }, { fractionDigits } = {}) {
    const parts = [
      gainCents !== null && formatMoney(gainCents, { isSigned: true, fractionDigits }),
      gainPct !== null && formatPercent(gainPct, { isSigned: true }),
    ];
    return parts.filter(Boolean).join(' · ');
  }

  function formatGrams(grams, fractionDigits = 2) {
    return `${formatNumber(grams, fractionDigits)}${NO_BREAK_SPACE}g`;
  }

  function formatFileSize(sizeBytes) {
    return sizeBytes < 1_000_000
      ? `${formatNumber(Math.ceil(sizeBytes / 1000))}${NO_BREAK_SPACE}KB`
      : `${formatNumber(sizeBytes / 1_000_000, 1)}${NO_BREAK_SPACE}MB`;
  }

  /** Formats an instant in `timeZone`, by default the device's. */
  function formatInstant(timeMs, style = 'dateTime', timeZone = undefined) {
    const options = timeZone ? { ...DATE_STYLES[style], timeZone } : DATE_STYLES[style];
    const cacheKey = `${locale} ${style} ${timeZone}`;
    return getIntlFormat(cacheKey, () => new Intl.DateTimeFormat(locale, options)).format(timeMs);
  }

  return {
    language,
    decimalSeparator,
    displayCurrency,
    displayUnitsPerEur,
    formatNumber,
    formatPrice,
    formatAmount,
    formatMoney,
    formatPercent,
    formatGain,
    formatFileSize,
    formatInstant,
    formatDate: (date, style = 'medium') => formatInstant(getUtcMidnightMs(date), style, 'UTC'),
    formatGrams,
    // A total weight or a quantity reveals the value, so both are hidden along with the amounts.
    formatHeldGrams: (grams, fractionDigits) =>
      areAmountsHidden ? HIDDEN_AMOUNT : formatGrams(grams, fractionDigits),
    formatQuantity: (quantity) => (areAmountsHidden ? HIDDEN_QUANTITY : formatNumber(quantity)),
    formatPricePerGram: (eurPerGram, options) =>
      `${formatPrice(eurPerGram * displayUnitsPerEur, displayCurrency, options)}/g`,
  };
}

function getSign(value, fractionDigits, isSigned) {
  const roundsToZero = Math.abs(value) < 0.5 / 10 ** fractionDigits;
  if (roundsToZero) {
    return '';
  }
  if (value < 0) {
    return MINUS_SIGN;
  }
  return isSigned ? '+' : '';
}
