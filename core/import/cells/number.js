import { parseDecimal } from '../../text/decimal.js';
import { normalizeCell } from './cell.js';

// Groups: prefix, digits, exponent, suffix. A period after a prefix's letter belongs to it: "L. 500".
const NUMBER_PATTERN =
  /^([^\d.,-]*?[a-z€£₤]\.|[^\d.,-]*) *(-?[.,]?\d(?:[\d.,' ]*\d)?)(e[+-]?\d+)?(?:[.,]-+|\.$)? *(\D*)$/;
const GROUPING_SPACE_PATTERN = /[ '](?=\d{3}(?!\d))/g;
const PIECE_UNIT_PATTERN = /^(|x|n[°or]?|pz|pezz[oi]|pcs?|pieces?|monet[ae]|coins?|unita|units?)$/;

/** Splits "€ 1 000,50" into `{ digits: '1000,50', exponent: '', unit: '€' }`, or returns null. */
function splitNumber(cell) {
  const match = NUMBER_PATTERN.exec(normalizeCell(cell));
  return (
    match && {
      digits: match[2].replace(GROUPING_SPACE_PATTERN, ''),
      exponent: match[3] ?? '',
      unit: `${match[1]}${match[4]}`.replace('.', '').trim(),
    }
  );
}

/** Returns `{ value, unit }`. `value` is NaN unless the cell is a number in the given format. */
export function parseNumberCell(cell, decimalSeparator) {
  if (typeof cell === 'number') {
    return { value: cell, unit: '' };
  }
  if (typeof cell === 'object') {
    return { value: cell.value, unit: cell.unit.toLowerCase() };
  }
  const parts = splitNumber(cell);
  if (!parts) {
    return { value: NaN, unit: '' };
  }
  const value = parseDecimal(parts.digits, decimalSeparator);
  return { value: parts.exponent ? Number(value + parts.exponent) : value, unit: parts.unit };
}

/**
 * Returns the decimal separator that the cell proves, 'ambiguous' if the two give different values
 * ("1.234"), or null if the separator makes no difference.
 */
export function detectDecimalSeparator(cell) {
  const hasSeparator = typeof cell === 'string' && (cell.includes(',') || cell.includes('.'));
  const parts = hasSeparator && splitNumber(cell);
  if (!parts || !/[.,]/.test(parts.digits)) {
    return null;
  }
  const separators = ['.', ','].filter(
    (separator) =>
      !Number.isNaN(parseDecimal(parts.digits, separator)) &&
      (!parts.exponent || parts.digits.includes(separator)),
  );
  return separators.length === 2 ? 'ambiguous' : (separators[0] ?? null);
}

/** Parses "3", "3 pz" or "n. 3". Returns null for anything else. */
export function parseQuantityCell(cell, decimalSeparator) {
  const { value, unit } = parseNumberCell(cell, decimalSeparator);
  return Number.isFinite(value) && PIECE_UNIT_PATTERN.test(unit) ? value : null;
}
