import { AppError } from '../../errors/appError.js';
import { isBlankCell, isBlankRow } from '../cells/cell.js';
import { findCurrency, parseCurrencyCell } from '../cells/currency.js';
import { mentionsGold, mentionsOtherMetal } from '../cells/keywords.js';
import { findWeightUnit } from '../cells/weight.js';
import { forEachInChunks } from '../forEachInChunks.js';
import { findNamedPresets } from '../types/findNamedPresets.js';
import { parseItemName } from '../types/parseItemName.js';
import { COLUMN_FIELDS, PRICE_FIELDS } from './columnFields.js';
import { findHeaderRow, isUnitsRow, listHeaders } from './headerRow.js';
import { findHeaderRule, hasDates } from './headerRules.js';
import { inferFormats } from './inferFormats.js';
import { inferPriceColumn } from './inferPriceColumn.js';
import { inferWeightColumn } from './inferWeightColumn.js';

const SAMPLE_COUNT = 30;
const FEES_INCLUDED_PATTERN =
  /\b(incl|compres|con (spese|commissioni|spedizione)|with (fees|shipping))/i;
const TITLE_CURRENCY_PATTERN =
  /\b(?:prezzi|importi|valori|cifre|prices|amounts|values) (?:[a-z]+ ){0,2}in ([a-z€$£]+)/i;

/** Returns the first sheet with data and the best header, unless it is named after another metal. */
export function suggestSheet(sheets) {
  const scores = sheets.map(({ name, rows }) => {
    const { rowIndex = -1, score = 0 } = findHeaderRow(rows) ?? {};
    if (rows.slice(rowIndex + 1).every(isBlankRow)) {
      return -1;
    }
    return mentionsOtherMetal(name) && !mentionsGold(name) ? 0 : score;
  });
  return sheets[scores.indexOf(Math.max(...scores))];
}

/**
 * Suggests how to read `sheet`. Resolves to `{ headerRowIndex, columns, defaults }`:
 *
 *   headerRowIndex   -1 if the sheet has no header
 *   columns          `[{ index, header, samples, field, currency, weightUnit }]`, with the formats
 *                    of inferFormats; `field` is a key of COLUMN_FIELDS, or null to ignore the column
 *   defaults         `{ currency, origin, purchaseDate }` for the rows that state none
 */
export async function suggestMapping(sheet, { locale, onProgress }) {
  const headerRowIndex = findHeaderRow(sheet.rows)?.rowIndex ?? -1;
  const dataRows = sheet.rows.slice(headerRowIndex + 1);
  if (dataRows.every(isBlankRow)) {
    throw new AppError('spreadsheetHeaderOnly', 'the sheet has no row below its header');
  }
  const headers = headerRowIndex < 0 ? [] : listHeaders(sheet.rows, headerRowIndex);
  const columns = await listColumns(headers, dataRows, onProgress);
  const fields =
    headerRowIndex < 0 ? suggestFieldsFromCells(columns) : suggestFieldsFromHeaders(columns);
  const titleCurrency = findTitleCurrency(sheet.rows.slice(0, Math.max(0, headerRowIndex)));
  const mappedColumns = columns.map((column, position) => ({
    ...column,
    field: fields[position],
    currency: findHeaderCurrency(column.header) ?? titleCurrency,
    weightUnit: findWeightUnit(column.header) ?? 'g',
  }));
  const sampleRows = dataRows.slice(0, SAMPLE_COUNT);
  const mapping = {
    headerRowIndex,
    columns: mappedColumns.map((column) =>
      COLUMN_FIELDS[column.field]?.isWeight
        ? inferWeightColumn(column, mappedColumns, sampleRows)
        : column,
    ),
    defaults: { currency: 'EUR', origin: 'purchase', purchaseDate: null },
  };
  return inferPriceColumn(sheet, await inferFormats(sheet, mapping, { locale, onProgress }));
}

/** Returns the columns that have a header or a cell, each with its first cells as `samples`. */
async function listColumns(headers, dataRows, onProgress) {
  const columns = headers.map((header, index) => ({ index, header, samples: [] }));
  function collectSamples(cells, rowIndex) {
    if (rowIndex === 0 && isUnitsRow(cells)) {
      return;
    }
    for (let index = 0; index < cells.length; index += 1) {
      columns[index] ??= { index, header: '', samples: [] };
      if (columns[index].samples.length < SAMPLE_COUNT && !isBlankCell(cells[index])) {
        columns[index].samples.push(cells[index]);
      }
    }
  }
  await forEachInChunks(dataRows, collectSamples, onProgress && (() => onProgress(0)));
  return columns.filter(({ header, samples }) => header !== '' || samples.length > 0);
}

function findColumnRules(columns) {
  const rules = columns.map(({ header, samples }) => findHeaderRule(header, samples));
  const hasPrice = rules.some(
    (rule) => PRICE_FIELDS.includes(rule?.field) && !rule.mayBeMarketValue,
  );
  return rules.map((rule) => (hasPrice && rule?.mayBeMarketValue ? null : rule));
}

function suggestFieldsFromHeaders(columns) {
  const rules = findColumnRules(columns);
  const fields = columns.map(() => null);
  for (const isWeak of [false, true]) {
    rules.forEach((rule, position) => {
      if (rule?.field && Boolean(rule.isWeak) === isWeak) {
        const firstColumn = columns[fields.indexOf(rule.field)];
        if (
          !firstColumn ||
          (!isWeak && canShareField(rule.field, firstColumn, columns[position]))
        ) {
          fields[position] = rule.field;
        }
      }
    });
  }
  const totalHeader = columns[fields.indexOf('totalPrice')]?.header ?? '';
  const areFeesInTotal = FEES_INCLUDED_PATTERN.test(totalHeader) && !fields.includes('unitPrice');
  return fields.map((field) => (field === 'totalFees' && areFeesInTotal ? null : field));
}

/** In Italian, "cad." and "l'uno" mean "each", not Canadian dollars and lire. */
function findHeaderCurrency(header) {
  const isEnglish = /\b(price|cost|total|paid|amount|fees?)\b/i.test(header);
  return findCurrency(isEnglish ? header : header.replace(/\bcad\b|\bl['’]/gi, ''));
}

/** Reads a note above the table, such as "Importi in lire". */
function findTitleCurrency(titleRows) {
  const match = TITLE_CURRENCY_PATTERN.exec(titleRows.flat().join(' '));
  return match && parseCurrencyCell(match[1]);
}

function canShareField(field, firstColumn, column) {
  if (field === 'unitPrice' || field === 'totalPrice') {
    const currencies = [firstColumn, column].map(({ header }) => findHeaderCurrency(header));
    return !currencies.includes(null) && currencies[0] !== currencies[1];
  }
  return Boolean(COLUMN_FIELDS[field].combine);
}

/** Without headers only names and dates are recognizable. The user maps the numbers. */
function suggestFieldsFromCells(columns) {
  const namesPreset = (cell) => findNamedPresets(parseItemName(cell)).presets.length > 0;
  const nameColumn = columns.find(({ samples }) => samples.some(namesPreset));
  const dateColumn = columns.find(({ samples }) =>
    hasDates(samples.filter((cell) => Number.isNaN(Number(cell)))),
  );
  return columns.map((column) => {
    if (column === nameColumn) return 'name';
    return column === dateColumn ? 'purchaseDate' : null;
  });
}
