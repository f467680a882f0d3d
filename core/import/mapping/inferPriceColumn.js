import { calculateGoldValueRatio } from '../goldValueRatio.js';
import { readRows } from '../rows/readRows.js';
import { assignField } from './editMapping.js';
import { PRICE_FIELDS } from './columnFields.js';
import { findHeaderRule } from './headerRules.js';

const SAMPLE_ROW_COUNT = 80;
// The header's usual meaning gets the wider tolerance, so a collector's premium does not change it.
const USUAL_MEANING_MAX_FACTOR = 2.5;
const OTHER_MEANING_MAX_FACTOR = 1.5;

/**
 * A header such as "Costo" or "Pagato" does not say whether the amount is per piece. The gold value
 * of the rows with several pieces tells. Resolves to `mapping` with that column's field set.
 */
export async function inferPriceColumn(sheet, mapping) {
  const priceColumns = mapping.columns.filter(({ field }) => PRICE_FIELDS.includes(field));
  const [column] = priceColumns;
  if (priceColumns.length !== 1 || !findHeaderRule(column.header, column.samples).isAmbiguous) {
    return mapping;
  }
  const sampleSheet = { ...sheet, rows: sheet.rows.slice(0, SAMPLE_ROW_COUNT) };
  const otherField = PRICE_FIELDS.find((field) => field !== column.field);
  const otherMapping = assignField(mapping, column.index, otherField);
  const usualCount = await countPlausibleRows(sampleSheet, mapping, USUAL_MEANING_MAX_FACTOR);
  const otherCount = await countPlausibleRows(sampleSheet, otherMapping, OTHER_MEANING_MAX_FACTOR);
  return otherCount > usualCount ? otherMapping : mapping;
}

/** Counts the rows of several pieces whose price is within `maxFactor` of their gold value. */
async function countPlausibleRows(sheet, mapping, maxFactor) {
  const rows = await readRows(sheet, mapping, {});
  return rows
    .filter(({ fields }) => fields?.quantity > 1)
    .map(({ fields: { unitPrice, currencyUnitsPerEur, fineGoldGrams, purchaseDate } }) =>
      // Without its rate, a dollar is close enough to a euro.
      calculateGoldValueRatio(unitPrice / (currencyUnitsPerEur ?? 1), fineGoldGrams, purchaseDate),
    )
    .filter((ratio) => ratio <= maxFactor && ratio >= 1 / maxFactor).length;
}
