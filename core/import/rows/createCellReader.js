import { getCellText, isBlankCell } from '../cells/cell.js';
import { parseOriginCell, statesNoAmount } from '../cells/keywords.js';
import { findWeightUnit } from '../cells/weight.js';
import { COLUMN_FIELDS, PRICE_FIELDS } from '../mapping/columnFields.js';
import { memoize } from '../memoize.js';

const AMOUNT_FIELDS = [...PRICE_FIELDS, 'totalFees'];

/**
 * Returns `readCells(cells)`, which gives `{ values, problems }`: the parsed value of each mapped
 * field that the row fills, and a problem for each cell that does not parse.
 */
export function createCellReader(columns) {
  const readers = columns
    .filter(({ field }) => field)
    .map((column) => {
      const { parse, ...definition } = COLUMN_FIELDS[column.field];
      const parseCell = memoize((cell) => parse(cell, column));
      return { ...definition, index: column.index, field: column.field, parseCell };
    });
  const unitIndex = columns.find(({ field }) => field === 'weightUnit')?.index;

  return function readCells(cells) {
    const values = {};
    const problems = [];
    for (const { index, field, parseCell, combine, errorCode, isWeight } of readers) {
      const cell = cells[index];
      if (isBlankCell(cell)) {
        continue;
      }
      const value = parseCell(isWeight ? attachUnit(cell, cells[unitIndex]) : cell);
      if (value !== null) {
        values[field] = combine && field in values ? combine(values[field], value) : value;
      } else if (isOriginInPriceColumn(field, cell)) {
        values.origin ??= parseOriginCell(cell);
      } else if (!(AMOUNT_FIELDS.includes(field) && statesNoAmount(cell))) {
        problems.push({ field, code: errorCode, text: getCellText(cell) });
      }
    }
    return { values, problems };
  };
}

function attachUnit(weightCell, unitCell) {
  const unit = !isBlankCell(unitCell) && !findWeightUnit(weightCell) && findWeightUnit(unitCell);
  if (!unit) {
    return weightCell;
  }
  return typeof weightCell === 'number' ? { value: weightCell, unit } : `${weightCell} ${unit}`;
}

/** Users write "regalo" or "eredità" where the price would be. */
function isOriginInPriceColumn(field, cell) {
  return (
    PRICE_FIELDS.includes(field) &&
    !/\d/.test(getCellText(cell)) &&
    ['gift', 'inheritance'].includes(parseOriginCell(cell))
  );
}
