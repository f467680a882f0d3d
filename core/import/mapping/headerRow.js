import { getCellText, isBlankCell, listFilledCells, normalizeCell } from '../cells/cell.js';
import { parseCurrencyCell } from '../cells/currency.js';
import { mentionsSale, parseOriginCell } from '../cells/keywords.js';
import { findHeaderRule, hasDates } from './headerRules.js';

export const HEADER_SEARCH_ROW_COUNT = 50;

const MIN_HEADER_FIELD_COUNT = 2;
const MAX_HEADER_LENGTH = 80;
const UNIT_PATTERN =
  /^(g|gr|grammi|grams|kg|ozt?|once|pz|pcs|n|nr|kt?|%|‰|[gdmay]+(\/[gdmay]+){2})\.?$/;

/** Returns how many different fields the cells name. A row with many numbers names none. */
export function countHeaderFields(cells) {
  const headers = listFilledCells(cells).filter(
    (cell) => typeof cell === 'string' && /[a-z€$]/i.test(cell),
  );
  const valueCount = listFilledCells(cells).length - headers.length;
  if (headers.length < MIN_HEADER_FIELD_COUNT || valueCount > headers.length / 2) {
    return 0;
  }
  const fields = headers
    .filter((header) => header.length <= MAX_HEADER_LENGTH)
    .map((header) => findHeaderRule(header)?.field);
  return new Set(fields.filter(Boolean)).size;
}

/** Returns `{ rowIndex, fieldCount }` of the first row that names the most fields, or null. */
export function findHeaderRow(rows) {
  const fieldCounts = rows.slice(0, HEADER_SEARCH_ROW_COUNT).map(countHeaderFields);
  const fieldCount = Math.max(0, ...fieldCounts);
  const rowIndex = fieldCounts.indexOf(fieldCount);
  const isDataRow = fieldCount === MIN_HEADER_FIELD_COUNT && hasDates(rows[rowIndex]);
  return fieldCount >= MIN_HEADER_FIELD_COUNT && !isDataRow ? { rowIndex, fieldCount } : null;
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
