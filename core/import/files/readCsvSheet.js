import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import isUtf8 from 'isutf8';
import Papa from 'papaparse';
import { AppError } from '../../errors/appError.js';
import { HEADER_SEARCH_ROW_COUNT, findHeaderRow } from '../mapping/headerRow.js';

const DELIMITERS = [';', '\t', ',', '|'];
const CONTROL_CHARACTER_PATTERN = /[\0-\x08\x0e-\x1f]/;

/** Every cell stays text, because number and date formats are decided per column. */
export function readCsvSheet(bytes) {
  // Excel saves CSV in one of these two encodings, or in UTF-16 with a byte order mark.
  const text = legacyHookDecode(bytes, isUtf8(bytes) ? 'utf-8' : 'windows-1252').replace(
    /\r\n?/g,
    '\n',
  );
  const headerDelimiter = findHeaderDelimiter(text);
  if (!headerDelimiter && CONTROL_CHARACTER_PATTERN.test(text)) {
    throw new AppError('spreadsheetUnsupported', 'the file is neither text nor a workbook');
  }
  const { data, errors, meta } = Papa.parse(text, {
    delimiter: headerDelimiter ?? guessDelimiter(text),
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

function parseFirstRows(text, options) {
  return Papa.parse(text, { ...options, preview: HEADER_SEARCH_ROW_COUNT, fastMode: false });
}

/** Returns the delimiter that reveals the most known column names, or null if none does. */
function findHeaderDelimiter(text) {
  const scores = DELIMITERS.map(
    (delimiter) => findHeaderRow(parseFirstRows(text, { delimiter }).data)?.score ?? 0,
  );
  const bestScore = Math.max(...scores);
  return bestScore > 0 ? DELIMITERS[scores.indexOf(bestScore)] : null;
}

/** Decimal commas and title rows can mislead this guess, so it serves only a file with no header. */
function guessDelimiter(text) {
  return parseFirstRows(text, { delimitersToGuess: DELIMITERS, skipEmptyLines: true }).meta
    .delimiter;
}
