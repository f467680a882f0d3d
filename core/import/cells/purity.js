import { convertKaratsToPurity, interpretPurity } from '../../units/purity.js';
import { normalizeCell } from './cell.js';

/** The source of a pattern that matches the name of the karat unit. */
export const KARAT_SOURCE = 'kt?|ct|[ck]arat[is]?|carato';

const PURITY_PATTERN = new RegExp(
  `^(?:oro|gold|au|${KARAT_SOURCE})? *(\\d*[.,]?\\d+(?:e[+-]?\\d+)?) *(${KARAT_SOURCE}|%|‰|/ ?1000|/ ?000|millesimi)?\\.?(?: ?\\(.*\\))?$`,
);
const MIN_PURITY = 0.33;

/**
 * Parses a fraction, karats, a percentage or a fineness: 0,9167, 22K, 91,67%, 916,7 or 9999.
 * Their ranges do not overlap from 8 karats up, so the number alone tells which it is.
 * Returns the purity between 0 and 1, or null.
 */
export function parsePurityCell(cell) {
  const match = PURITY_PATTERN.exec(normalizeCell(cell));
  const purity = match && convertToPurity(Number(match[1].replace(',', '.')), match[2]);
  return purity >= MIN_PURITY && purity <= 1 ? Number(purity.toFixed(10)) : null;
}

function convertToPurity(value, unit) {
  if (unit === '%') return value / 100;
  if (unit) return /^[ck]/.test(unit) ? convertKaratsToPurity(value) : value / 1000;
  return value > 1000 ? value / 10_000 : interpretPurity(value);
}
