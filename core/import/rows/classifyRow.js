import { getCellText, isBlankCell, listFilledCells, normalizeCell } from '../cells/cell.js';
import { scoreHeaderRow, isUnitsRow } from '../mapping/headerRow.js';
import { findNamedPresets } from '../types/findNamedPresets.js';
import { parseItemName } from '../types/parseItemName.js';

const TOTAL_PATTERN =
  /^\W*((sub|grand?)[ -]?)?(tot|total[eis]?|somma|sum|media|average|riepilogo|saldo)\b|\b(total[ei]?|complessivo)\W*$/;
// What a formula shows in a row that has no inputs yet: a zero amount or an error.
const EMPTY_FORMULA_PATTERN = /^(€? ?0([.,]0+)? ?(€|EUR|%|g)?|#[A-Z].*)$/;
const MIN_OTHER_HEADER_SCORE = 3;

/**
 * Returns what a row below the header is: 'item', 'total', 'title', 'empty', 'header' (a repeat of
 * the header, or its units) or 'otherHeader' (the start of a table with other columns).
 */
export function classifyRow(cells, values, { headerCells, isBelowLastItem }) {
  const name = values.name ?? values.type;
  if (values.purchaseDate) {
    return !values.typeId && /^(sub)?total[ei]?\b/i.test(name) ? 'total' : 'item';
  }
  const filledCells = listFilledCells(cells);
  if (filledCells.every((cell) => EMPTY_FORMULA_PATTERN.test(getCellText(cell)))) {
    return 'empty';
  }
  const labels = name ? [name, filledCells[0]] : filledCells;
  if (labels.some((label) => TOTAL_PATTERN.test(normalizeCell(label)))) {
    return 'total';
  }
  if (repeatsHeader(cells, headerCells) || isUnitsRow(cells)) {
    return 'header';
  }
  const hasNumbers = filledCells.some((cell) => /\d/.test(getCellText(cell)));
  if (!hasNumbers && scoreHeaderRow(cells) >= MIN_OTHER_HEADER_SCORE) {
    return 'otherHeader';
  }
  if (filledCells.length === 1 && isTitle(filledCells[0])) {
    return 'title';
  }
  return !name && hasNumbers && isBelowLastItem ? 'total' : 'item';
}

function repeatsHeader(cells, headerCells) {
  return cells.every(
    (cell, index) => isBlankCell(cell) || normalizeCell(cell) === normalizeCell(headerCells[index]),
  );
}

/** Alone in a row, "Sterline" is a title, while "Sterlina" is an item that lacks its details. */
function isTitle(cell) {
  const text = normalizeCell(cell);
  const isAmount = /^[^a-z]*\d[^a-z]*$/.test(text) && !/^(19|20)\d\d$/.test(text);
  const name = parseItemName(text);
  const isBarePlural = name.isPlural && !/\d/.test(text);
  return !isAmount && (isBarePlural || findNamedPresets(name).presets.length === 0);
}
