// An item row is `{ rowNumber, status, fields, problems, costCents }`. `status` is 'valid' or
// 'invalid'. `costCents` is the row's cost in EUR with its fees, or null if that is unknown.
import { roundToCents } from '../../money/cents.js';
import { calculateUnitCostEur, hasKnownCost } from '../../valuation/itemValue.js';
import { forEachInChunks } from '../forEachInChunks.js';

export function createItemRow(rowNumber, { fields, problems }) {
  const isValid = problems.length === 0;
  const costCents =
    isValid && hasKnownCost(fields)
      ? roundToCents(calculateUnitCostEur(fields) * fields.quantity)
      : null;
  return { rowNumber, status: isValid ? 'valid' : 'invalid', fields, problems, costCents };
}

/** Replaces each row that has an entry in `fieldsByRowNumber`, which holds validated item fields. */
export function applyRowEdits(rows, fieldsByRowNumber) {
  return rows.map((row) => {
    const fields = fieldsByRowNumber[row.rowNumber];
    return fields ? createItemRow(row.rowNumber, { fields, problems: [] }) : row;
  });
}

/** Returns the totals of valid rows, for the user to compare with the source. */
export function sumRows(rows) {
  const totals = { pieceCount: 0, fineGoldGrams: 0, costCents: 0 };
  for (const { fields, costCents } of rows) {
    totals.pieceCount += fields.quantity;
    totals.fineGoldGrams += fields.fineGoldGrams * fields.quantity;
    totals.costCents += costCents ?? 0;
  }
  return totals;
}

function getPurchaseKey(fields, quantity) {
  const fineMilligrams = Math.round(fields.fineGoldGrams * 1000);
  return `${fields.purchaseDate} ${quantity} ${fineMilligrams} ${roundToCents(calculateUnitCostEur(fields))}`;
}

/** Resolves to the numbers of the rows with the date, quantity, weight and cost of one of `items`. */
export async function findDuplicateRowNumbers(rows, items, onProgress) {
  const itemKeys = new Set();
  const rowNumbers = new Set();
  function addItemKeys(item) {
    itemKeys.add(getPurchaseKey(item, item.quantity));
    itemKeys.add(getPurchaseKey(item, item.quantityRemaining));
  }
  function checkRow({ rowNumber, status, fields }) {
    if (status === 'valid' && itemKeys.has(getPurchaseKey(fields, fields.quantity))) {
      rowNumbers.add(rowNumber);
    }
  }
  await forEachInChunks(items, addItemKeys, onProgress);
  await forEachInChunks(rows, checkRow, onProgress);
  return rowNumbers;
}
