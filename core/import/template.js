import { buildCsv } from '../csv/buildCsv.js';
import { ITEM_CSV_HEADERS } from '../csv/itemCsv.js';

const TEMPLATE_FIELDS = [
  'name',
  'quantity',
  'purchaseDate',
  'unitPrice',
  'totalFees',
  'currency',
  'grossWeightGrams',
  'purity',
  'origin',
  'seller',
  'invoiceNumber',
  'storageLocation',
  'notes',
];

/** Builds a CSV file that has only the headers, for a user to fill in. */
export function buildTemplateCsv(language) {
  return buildCsv([TEMPLATE_FIELDS.map((field) => ITEM_CSV_HEADERS[field][language])], language);
}
