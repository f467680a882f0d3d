/*
 * Prints what the app would import from a spreadsheet with its suggested mapping.
 *
 *   node dev/scripts/previewImport.js FILE [--locale it] [--sheet NAME]
 */
import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { getLocalDate } from '../../core/dates/calendarDate.js';
import { AppError } from '../../core/errors/appError.js';
import { readRows, readSheets, suggestMapping, suggestSheet } from '../../core/import/index.js';

const OPTIONS = { locale: { type: 'string', default: 'it' }, sheet: { type: 'string' } };

async function previewImport(filePath, { locale, sheet: sheetName }) {
  const sheets = readSheets(await readFile(filePath));
  const sheet = sheetName ? sheets.find(({ name }) => name === sheetName) : suggestSheet(sheets);
  if (!sheet) {
    throw new Error(`--sheet must be one of: ${sheets.map(({ name }) => name).join(', ')}`);
  }
  const mapping = await suggestMapping(sheet, { locale });
  if (mapping.columns.every(({ field }) => field === null)) {
    throw new Error('no column has a recognizable header, item name or date');
  }
  const rows = await readRows(sheet, mapping, { today: getLocalDate(Date.now()) });
  printDiagnostics(mapping, rows);
  return {
    items: rows.filter(({ status }) => status === 'valid').map(describeItem),
    invalidRowNumbers: rows
      .filter(({ status }) => status === 'invalid')
      .map((row) => row.rowNumber),
  };
}

function describeItem({ fields, costCents }) {
  const { typeId, quantity, fineGoldGrams, purchaseDate, origin, seller, invoiceNumber } = fields;
  return {
    typeId,
    quantity,
    fineGoldGrams,
    purchaseDate,
    costCents,
    origin,
    seller,
    invoiceNumber,
  };
}

/** Writes the assumed formats and the cause of each row that is not imported to stderr. */
function printDiagnostics({ columns }, rows) {
  for (const { header, ambiguousCell, dateOrder, decimalSeparator } of columns) {
    if (ambiguousCell) {
      const format = dateOrder ?? `decimal separator "${decimalSeparator}"`;
      console.error(`column "${header}": "${ambiguousCell}" is ambiguous; assumed ${format}`);
    }
  }
  for (const { rowNumber, reason, problems = [] } of rows) {
    if (reason) {
      console.error(`row ${rowNumber}: skipped (${reason})`);
    }
    for (const { field, code, text } of problems) {
      console.error(`row ${rowNumber}: ${field}: ${code}${text ? ` ("${text}")` : ''}`);
    }
  }
}

try {
  const { values, positionals } = parseArgs({ options: OPTIONS, allowPositionals: true });
  if (positionals.length !== 1) {
    throw new Error('Usage: node dev/scripts/previewImport.js FILE [--locale it] [--sheet NAME]');
  }
  console.log(JSON.stringify(await previewImport(positionals[0], values), null, 2));
} catch (error) {
  console.error(error instanceof AppError ? `${error.code}: ${error.message}` : error.message);
  process.exitCode = 1;
}
