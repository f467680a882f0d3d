import { AppError } from '../../errors/appError.js';
import { requireFileSizeWithin } from '../../units/fileSize.js';
import { isBlankRow } from '../cells/cell.js';
import { MAX_FILE_SIZE_BYTES } from './fileLimits.js';
import { readCsvSheet } from './readCsvSheet.js';
import { isWorkbook, readWorkbookSheets } from './readWorkbookSheets.js';

/**
 * Returns the non-empty sheets of a CSV file or a workbook as `[{ name, delimiter, rows }]`.
 * `rows[index]` holds the cells (see cells/cell.js) of row number `index + 1`.
 */
export function readSheets(bytes) {
  requireFileSizeWithin(bytes.length, MAX_FILE_SIZE_BYTES);
  const sheets = readAllSheets(bytes).filter(({ rows }) => !rows.every(isBlankRow));
  if (sheets.length === 0) {
    throw new AppError('spreadsheetEmpty', 'the file has no cells');
  }
  return sheets;
}

function readAllSheets(bytes) {
  if (bytes.length === 0) {
    return [];
  }
  return isWorkbook(bytes) ? readWorkbookSheets(bytes) : [readCsvSheet(bytes)];
}
