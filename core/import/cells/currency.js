import { normalizeCell } from './cell.js';
import { parseNumberCell } from './number.js';

// Unsupported currencies are listed so that their amounts are rejected and never read as euros.
const NAMES_BY_CURRENCY = {
  EUR: ['€', 'euro', 'euros'],
  USD: [
    '$',
    'us$',
    '$us',
    'dollar',
    'dollars',
    'dollaro',
    'dollari',
    'us dollar',
    'us dollars',
    'dollaro usa',
    'dollari usa',
  ],
  ITL: ['₤', 'l', 'lit', 'lira', 'lire', 'lira italiana', 'lire italiane', 'italian lira'],
  GBP: ['£'],
  CHF: ['fr', 'sfr', 'franchi'],
  CAD: ['c$', 'ca$'],
  AUD: ['a$', 'au$'],
  JPY: ['¥', 'yen'],
  INR: ['₹'],
};
const OTHER_CURRENCIES = [
  'AED',
  'BRL',
  'CNY',
  'CZK',
  'DKK',
  'HKD',
  'HUF',
  'MXN',
  'NOK',
  'NZD',
  'PLN',
  'RON',
  'RUB',
  'SEK',
  'SGD',
  'TRY',
  'ZAR',
];

const CURRENCIES_BY_NAME = new Map(
  [...Object.keys(NAMES_BY_CURRENCY), ...OTHER_CURRENCIES].flatMap((currency) =>
    [currency.toLowerCase(), ...(NAMES_BY_CURRENCY[currency] ?? [])].map((name) => [
      name,
      currency,
    ]),
  ),
);

/** Returns the ISO code of a cell that holds only a currency's code, symbol or name, or null. */
export function parseCurrencyCell(cell) {
  return CURRENCIES_BY_NAME.get(normalizeCell(cell).replace(/\.$/, '')) ?? null;
}

/** Returns the ISO code of the first currency that `text` mentions: "Prezzo (€)" gives 'EUR'. */
export function findCurrency(text) {
  const words = normalizeCell(text).match(/\b[a-z]{1,2}\$|[a-z]+|[€$£₤¥₹]/g) ?? [];
  return words.map((word) => CURRENCIES_BY_NAME.get(word)).find(Boolean) ?? null;
}

/** Returns `{ value, currency }`, where `currency` is null if the cell states none, or null. */
export function parseAmountCell(cell, decimalSeparator) {
  const { value, unit } = parseNumberCell(cell, decimalSeparator);
  const currency = CURRENCIES_BY_NAME.get(unit) ?? null;
  return Number.isFinite(value) && (unit === '' || currency) ? { value, currency } : null;
}
