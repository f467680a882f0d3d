import { GRAMS_PER_TROY_OUNCE } from '../../units/weight.js';
import { findMatchingKey, normalizeCell } from './cell.js';
import { detectDecimalSeparator, parseNumberCell } from './number.js';

export const GRAMS_PER_UNIT = { g: 1, oz: GRAMS_PER_TROY_OUNCE, kg: 1000 };

const UNIT_PATTERNS = {
  kg: /(^|[^a-z])(kg|(kilo|chilo)(gramm[oi]|grams?|s)?|chili)\b/,
  oz: /(^|[^a-z])(t?ozt?|oncia|once|ounces?)\b/,
  g: /(^|[^a-z])(gr?|gramm[oi]|gram(me)?s?)\b/,
};
const FRACTION_PATTERN = /^(?:(\d+) )?(\d+) ?\/ ?(\d+) *(\D*)$/;

/** Returns the key of GRAMS_PER_UNIT that `text` mentions, or null. */
export function findWeightUnit(text) {
  return findMatchingKey(UNIT_PATTERNS, text);
}

function parseFraction(cell) {
  const match = FRACTION_PATTERN.exec(normalizeCell(cell));
  return match && { value: Number(match[1] ?? 0) + match[2] / match[3], unit: match[4] };
}

/** Parses "7,98", "1/10" or "1 oz" to grams, or returns null. The cell's own unit comes first. */
export function parseWeightCell(cell, { decimalSeparator, weightUnit }) {
  const { value, unit } = parseFraction(cell) ?? parseNumberCell(cell, decimalSeparator);
  const grams = value * GRAMS_PER_UNIT[unit ? findWeightUnit(unit) : weightUnit];
  return Number.isFinite(grams) ? grams : null;
}

/** Weights commonly have three decimals ("7.988"), so only a round one ("1.000") is ambiguous. */
export function detectWeightSeparator(cell) {
  const separator = detectDecimalSeparator(cell);
  const decimalMatch = separator === 'ambiguous' && /\d([.,])(?!\d00)/.exec(cell);
  return decimalMatch ? decimalMatch[1] : separator;
}
