import Papa from 'papaparse';
import { formatDecimalInput } from '../text/decimal.js';

const BYTE_ORDER_MARK = '\ufeff';
const MAX_FRACTION_DIGITS = 10;

// Excel reads a CSV file with the separators of its own locale.
const SEPARATORS_BY_LANGUAGE = {
  en: { delimiter: ',', decimalSeparator: '.' },
  it: { delimiter: ';', decimalSeparator: ',' },
};

/** Matches text that a spreadsheet would evaluate. A plain negative number is left as a number. */
export const FORMULA_PATTERN = /^(?!-\d+([.,]\d+)?$)[=+\-@\t\r]/;

/** Builds CSV text from rows of strings, numbers and nulls. Formula-like text gets a leading "'". */
export function buildCsv(rows, language) {
  const { delimiter, decimalSeparator } = SEPARATORS_BY_LANGUAGE[language];
  const formatCell = (cell) =>
    typeof cell === 'number'
      ? formatDecimalInput(cell, decimalSeparator, MAX_FRACTION_DIGITS)
      : cell;
  const textRows = rows.map((row) => row.map(formatCell));
  return BYTE_ORDER_MARK + Papa.unparse(textRows, { delimiter, escapeFormulae: FORMULA_PATTERN });
}
