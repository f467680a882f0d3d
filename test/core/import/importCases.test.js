import { readFileSync } from 'node:fs';
import { createSinglebyteEncoder } from '@exodus/bytes/single-byte.js';
import Papa from 'papaparse';
import { parseDateCell } from '../../../core/import/cells/date.js';
import { previewFile } from '../../support/spreadsheets.js';

const readFixture = (fileName) => readFileSync(`test/fixtures/import/${fileName}`);
const CASES = Object.entries(JSON.parse(readFixture('expected.json')));
const CSV_CASES = CASES.filter(([fileName]) => fileName.endsWith('.csv'));

function expectResult({ items, problems }, expected, mapRowNumber = (rowNumber) => rowNumber) {
  expect(items).toMatchObject(
    expected.items.map((item) => ({
      ...item,
      fineGoldGrams: expect.closeTo(item.fineGoldGrams, 3),
    })),
  );
  expect([...new Set(problems.map(({ rowNumber }) => rowNumber))]).toEqual(
    expected.invalidRowNumbers.map(mapRowNumber),
  );
}

test.each(CASES)('%s gives its expected result', async (fileName, expected) => {
  expectResult(await previewFile(readFixture(fileName), expected), expected);
});

const writeCsv = (rows, options) => Papa.unparse(rows, { delimiter: ';', ...options });
const mapCells = (rows, convert) => rows.map((cells) => cells.map(convert));

function createDateVariant(locale, options) {
  const format = new Intl.DateTimeFormat(locale, { timeZone: 'UTC', ...options });
  return (rows, { index, dateOrder }) =>
    writeCsv(
      mapCells(rows, (cell, cellIndex) => {
        const date = cellIndex === index && parseDateCell(cell, dateOrder);
        return date ? format.format(new Date(date)) : cell;
      }),
    );
}

const VARIANTS = [
  ['commas', (rows) => writeCsv(rows, { delimiter: ',' })],
  ['tabs', (rows) => writeCsv(rows, { delimiter: '\t' })],
  ['quoted cells', (rows) => writeCsv(rows, { quotes: true })],
  ['CR line endings', (rows) => writeCsv(rows, { newline: '\r' })],
  ['LF line endings', (rows) => writeCsv(rows, { newline: '\n' })],
  ['UTF-16', (rows) => Buffer.from(`\ufeff${writeCsv(rows)}`, 'utf16le')],
  [
    'Windows-1252',
    (rows) => createSinglebyteEncoder('windows-1252')(writeCsv(rows).replace(/\u202f/g, '\u00a0')),
  ],
  ['upper case', (rows) => writeCsv(rows).toUpperCase()],
  ['lower case', (rows) => writeCsv(rows).toLowerCase()],
  ['ISO dates', createDateVariant('sv-SE')],
  ['dates with Italian names', createDateVariant('it-IT', { dateStyle: 'full' })],
  ['dates with English names', createDateVariant('en-US', { dateStyle: 'medium' })],
  [
    'a title',
    (rows) => writeCsv([['Monete e lingotti, al 31/12/2026'], ...rows]),
    (number) => number + 1,
  ],
  [
    'empty rows',
    (rows) => writeCsv(rows.flatMap((cells) => [[''], cells])),
    (number) => number * 2,
  ],
];

describe.each(VARIANTS.map(([name, rewrite, mapRowNumber]) => ({ name, rewrite, mapRowNumber })))(
  'with $name',
  ({ rewrite, mapRowNumber }) => {
    test.each(CSV_CASES)('%s gives the same result', async (fileName, expected) => {
      const { sheet, mapping } = await previewFile(readFixture(fileName), expected);
      const dateColumn = mapping.columns.find(({ field }) => field === 'purchaseDate');

      const result = await previewFile(Buffer.from(rewrite(sheet.rows, dateColumn)), expected);

      const items = expected.items.map(({ seller, ...item }) =>
        seller ? { ...item, seller: expect.stringMatching(new RegExp(`^${seller}$`, 'i')) } : item,
      );
      expectResult(result, { ...expected, items }, mapRowNumber);
    });
  },
);
