import { FORMULA_PATTERN } from '../../csv/buildCsv.js';
import { parseMeasurementInput } from '../../text/decimal.js';
import { getCellText } from '../cells/cell.js';
import { parseAmountCell, parseCurrencyCell } from '../cells/currency.js';
import { detectDateOrder, parseDateCell } from '../cells/date.js';
import {
  mentionsGold,
  mentionsOtherMetal,
  mentionsSale,
  parseOriginCell,
  parseSoldCell,
} from '../cells/keywords.js';
import { detectDecimalSeparator, parseQuantityCell } from '../cells/number.js';
import { parsePurityCell } from '../cells/purity.js';
import {
  GRAMS_PER_UNIT,
  detectWeightSeparator,
  findWeightUnit,
  parseWeightCell,
} from '../cells/weight.js';

/** The values of each format option of a column. */
export const FORMAT_VALUES = {
  decimalSeparator: [',', '.'],
  dateOrder: ['dayFirst', 'monthFirst'],
  weightUnit: Object.keys(GRAMS_PER_UNIT),
};

export const PRICE_FIELDS = ['unitPrice', 'totalPrice'];

// Without its period, "cad" is the Canadian dollar.
const EACH_PATTERN = / (cad\.|cadaun[oa]|l['’]un[oa]|each)$/i;

/** Removes the apostrophe that an export puts before formula-like text. */
function parseTextCell(cell) {
  const text = getCellText(cell).normalize('NFC');
  return text.startsWith("'") && FORMULA_PATTERN.test(text.slice(1)) ? text.slice(1) : text;
}

function parsePriceCell(cell, { field, decimalSeparator, currency: headerCurrency }) {
  const canSayEach = field === 'unitPrice' && typeof cell === 'string';
  const amountCell = canSayEach ? cell.replace(EACH_PATTERN, '') : cell;
  const amount = parseAmountCell(amountCell, decimalSeparator);
  return amount && { value: amount.value, currency: amount.currency, headerCurrency };
}

const TEXT = { parse: parseTextCell };
const JOINED_TEXT = { ...TEXT, combine: (left, right) => `${left} · ${right}` };
const NUMBER = {
  errorCode: 'notANumber',
  formatName: 'decimalSeparator',
  detectFormat: detectDecimalSeparator,
};
const WEIGHT = {
  ...NUMBER,
  parse: parseWeightCell,
  detectFormat: detectWeightSeparator,
  isWeight: true,
};
// A sheet may have a price column per currency, with one of them filled in each row.
const PRICE = {
  ...NUMBER,
  parse: parsePriceCell,
  combine: (left, right) => (left.value ? left : right),
};

/**
 * What a column can hold, in the order in which the mapping step lists it.
 *
 *   parse(cell, column)   returns the value, or null for a cell that gets `errorCode`
 *   formatName            the column option that `detectFormat(cell)` finds evidence for
 *   combine(left, right)  merges two values; only a field that has it can have several columns
 */
export const COLUMN_FIELDS = {
  name: JOINED_TEXT,
  type: JOINED_TEXT,
  quantity: {
    ...NUMBER,
    parse: (cell, column) => parseQuantityCell(cell, column.decimalSeparator),
  },
  purchaseDate: {
    parse: (cell, column) => parseDateCell(cell, column.dateOrder),
    errorCode: 'invalidDate',
    formatName: 'dateOrder',
    detectFormat: detectDateOrder,
  },
  unitPrice: PRICE,
  totalPrice: PRICE,
  totalFees: { ...PRICE, combine: (left, right) => ({ ...left, value: left.value + right.value }) },
  currency: { parse: parseCurrencyCell, errorCode: 'unsupportedCurrency' },
  currencyUnitsPerEur: {
    parse: (cell) => parseMeasurementInput(getCellText(cell.value ?? cell)) || null,
    errorCode: 'notANumber',
  },
  grossWeightGrams: WEIGHT,
  totalGrossWeightGrams: WEIGHT,
  fineGoldGrams: WEIGHT,
  totalFineGoldGrams: WEIGHT,
  weightUnit: { parse: findWeightUnit, errorCode: 'invalid' },
  purity: { parse: parsePurityCell, errorCode: 'invalidPurity' },
  metal: {
    parse: (cell) => (mentionsGold(cell) && !mentionsOtherMetal(cell) ? getCellText(cell) : null),
    errorCode: 'otherMetal',
  },
  origin: {
    parse: (cell) => (mentionsSale(cell) ? 'sale' : parseOriginCell(cell)),
    errorCode: 'unknownOrigin',
  },
  seller: TEXT,
  invoiceNumber: TEXT,
  storageLocation: TEXT,
  notes: JOINED_TEXT,
  isSold: { parse: parseSoldCell, combine: (left, right) => left || right },
  typeId: TEXT,
};
