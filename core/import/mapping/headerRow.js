import { getCellText, isBlankCell, listFilledCells, normalizeCell } from '../cells/cell.js';
import { parseCurrencyCell } from '../cells/currency.js';
import { mentionsSale, parseOriginCell } from '../cells/keywords.js';
import { PRICE_FIELDS } from './columnFields.js';
import { findHeaderRule, hasDates } from './headerRules.js';

export const HEADER_SEARCH_ROW_COUNT = 50;

const MIN_HEADER_SCORE = 2;
const ESSENTIAL_FIELDS = [['name', 'type'], ['purchaseDate'], PRICE_FIELDS];
const MAX_HEADER_LENGTH = 80;
const UNIT_PATTERN =
  /^(g|gr|grammi|grams|kg|ozt?|once|pz|pcs|n|nr|kt?|%|‰|[gdmay]+(\/[gdmay]+){2})\.?$/;

/**
 * Rates a row as a header by how many fields it names. All rows that name the essential fields
 * score the same, so the first table of a sheet wins. A row of data scores 0.
 */
export function scoreHeaderRow(cells) {
  const filledCells = listFilledCells(cells);
  const headers = filledCells.filter(
    (cell) => typeof cell === 'string' && cell.length <= MAX_HEADER_LENGTH && !/^\W*\d/.test(cell),
  );
  const hasDateHeader = headers.some((header) => /^dat[ae]\b/i.test(header));
  if (headers.length <= filledCells.length / 2 || (hasDates(filledCells) && !hasDateHeader)) {
    return 0;
  }
  const fields = new Set(headers.map((header) => findHeaderRule(header)?.field).filter(Boolean));
  const isComplete = ESSENTIAL_FIELDS.every((options) =>
    options.some((field) => fields.has(field)),
  );
  return isComplete ? Infinity : fields.size;
}

/** Returns `{ rowIndex, score }` of the first row with the best score, or null. */
export function findHeaderRow(rows) {
  const scores = rows.slice(0, HEADER_SEARCH_ROW_COUNT).map(scoreHeaderRow);
  const score = Math.max(0, ...scores);
  return score >= MIN_HEADER_SCORE ? { rowIndex: scores.indexOf(score), score } : null;
}

/** A row below the header such as ";pz;g;€". */
export function isUnitsRow(cells) {
  const units = listFilledCells(cells).map((cell) => normalizeCell(cell).replace(/[()[\]]/g, ''));
  return (
    units.length > 0 && units.every((unit) => UNIT_PATTERN.test(unit) || parseCurrencyCell(unit))
  );
}

/** Returns each column's header, with its unit from the row below and a "Sale" group from above. */
export function listHeaders(rows, headerRowIndex) {
  const nextCells = rows[headerRowIndex + 1] ?? [];
  const units = isUnitsRow(nextCells) ? nextCells : [];
  const previousCells = rows[headerRowIndex - 1] ?? [];
  const hasPurchaseGroup = previousCells.some(
    (cell) => parseOriginCell(cell) && !mentionsSale(cell),
  );
  let group = '';
  return rows[headerRowIndex].map((header, index) => {
    if (hasPurchaseGroup && !isBlankCell(previousCells[index])) {
      group = mentionsSale(previousCells[index]) ? previousCells[index] : '';
    }
    return listFilledCells([header, group, units[index]])
      .map((cell) => getCellText(cell))
      .join(' ');
  });
}
