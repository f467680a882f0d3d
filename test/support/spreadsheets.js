import { utils, write } from 'xlsx';
import { readRows, readSheets, suggestMapping, suggestSheet } from '../../core/import/index.js';
import { TODAY } from './builders.js';

export function encodeLines(lines) {
  return new Uint8Array(Buffer.from(lines.join('\n')));
}

/** Builds an XLSX file. A cell is a value or an xlsx cell object such as `{ t: 'n', v, z }`. */
export function buildWorkbook(
  rowsBySheetName,
  { merges, date1904 = false, bookType = 'xlsx' } = {},
) {
  const workbook = { ...utils.book_new(), Workbook: { WBProps: { date1904 } } };
  for (const [name, rows] of Object.entries(rowsBySheetName)) {
    utils.book_append_sheet(
      workbook,
      { ...utils.aoa_to_sheet(rows, { dense: true }), '!merges': merges?.map(utils.decode_range) },
      name,
    );
  }
  return new Uint8Array(
    write(workbook, { type: 'array', bookType, bookSST: true, compression: true }),
  );
}

/** Reads a file with its suggested mapping. `items` are the valid rows' fields with their cost. */
export async function previewFile(bytes, { locale = 'it-IT', dailyRows, onProgress } = {}) {
  const sheet = suggestSheet(readSheets(bytes));
  const mapping = await suggestMapping(sheet, { locale, onProgress });
  const rows = await readRows(sheet, mapping, { today: TODAY, dailyRows, onProgress });
  const listRows = (status) => rows.filter((row) => row.status === status);
  return {
    sheet,
    mapping,
    rows,
    items: listRows('valid').map(({ fields, costCents }) => ({ ...fields, costCents })),
    problems: listRows('invalid').flatMap(({ rowNumber, problems }) =>
      problems.map((problem) => ({ rowNumber, ...problem })),
    ),
    skippedRows: listRows('skipped'),
  };
}

export function previewLines(lines, options) {
  return previewFile(encodeLines(lines), options);
}
