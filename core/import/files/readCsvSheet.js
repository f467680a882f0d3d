import Papa from 'papaparse';
import { AppError } from '../../errors/appError.js';
import { HEADER_SEARCH_ROW_COUNT, findHeaderRow } from '../mapping/headerRow.js';
import { decodeText } from './decodeText.js';

const DELIMITERS = [';', '\t', ',', '|'];

/** Every cell stays text, because number and date formats are decided per column. */
export function readCsvSheet(bytes) {
  const text = decodeText(bytes)?.replace(/\r\n?/g, '\n');
  if (text === undefined) {
    throw new AppError('spreadsheetUnsupported', 'the file is neither text nor a workbook');
  }
  const { data, errors, meta } = Papa.parse(text, {
    delimiter: findHeaderDelimiter(text),
    newline: '\n',
    transform: (cell) => cell.trim(),
  });
  // An unbalanced quote merges the rows after it into one cell, which would drop them silently.
  const quoteError = errors.find(({ type }) => type === 'Quotes');
  if (quoteError) {
    const rowNumber = quoteError.row + 1;
    throw new AppError('spreadsheetBadQuote', `row ${rowNumber} has an unbalanced quote`, {
      rowNumber,
    });
  }
  return { name: '', delimiter: meta.delimiter, rows: data };
}

/**
 * Returns the delimiter that reveals the most known column names. Decimal commas and title rows
 * mislead Papa's own guess, which applies only to a file without known names.
 */
function findHeaderDelimiter(text) {
  const parseFirstRows = (options) =>
    Papa.parse(text, { ...options, preview: HEADER_SEARCH_ROW_COUNT, fastMode: false });
  const scores = DELIMITERS.map(
    (delimiter) => findHeaderRow(parseFirstRows({ delimiter }).data)?.score ?? 0,
  );
  const bestScore = Math.max(...scores);
  return bestScore > 0
    ? DELIMITERS[scores.indexOf(bestScore)]
    : parseFirstRows({ delimitersToGuess: DELIMITERS, skipEmptyLines: true }).meta.delimiter;
}
