// A cell is trimmed text, a number, or `{ value, unit }` for a number whose format shows a unit.
import { normalizeText } from '../../text/normalizeText.js';

const BLANK_CELLS = new Set([
  undefined,
  '',
  '-',
  '--',
  '–',
  '—',
  '/',
  '- €',
  '€ -',
  'n/a',
  'N/A',
  'n.d.',
  'N.D.',
  'n/d',
  'N/D',
]);
const IRREGULAR_TEXT_PATTERN = /[^ -~]| {2}/;
// No valid name, number or date is this long, and the limit bounds each pattern's backtracking.
const MAX_MATCHED_LENGTH = 500;

export function isBlankCell(cell) {
  return BLANK_CELLS.has(cell);
}

export function isBlankRow(cells) {
  return cells.every(isBlankCell);
}

export function listFilledCells(cells) {
  return cells.filter((cell) => !isBlankCell(cell));
}

export function getCellText(cell = '') {
  return typeof cell === 'object' ? `${cell.value} ${cell.unit}` : String(cell);
}

/** Returns the cell's text in lower case with plain letters, digits and spaces: "½" gives "1/2". */
export function normalizeCell(cell) {
  const text = getCellText(cell).slice(0, MAX_MATCHED_LENGTH);
  if (!IRREGULAR_TEXT_PATTERN.test(text)) {
    return text.toLowerCase();
  }
  return normalizeText(text.replace(/[¼-¾⅐-⅞]/g, ' $& ').normalize('NFKC'))
    .replace(/\u2044/g, '/')
    .replace(/’/g, "'")
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns the first key of `patternsByKey` whose pattern matches the cell, or null. */
export function findMatchingKey(patternsByKey, cell) {
  const text = normalizeCell(cell);
  for (const key in patternsByKey) {
    if (patternsByKey[key].test(text)) {
      return key;
    }
  }
  return null;
}
