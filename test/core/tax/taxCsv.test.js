import Papa from 'papaparse';
import { buildTaxCsv } from '../../../core/tax/taxCsv.js';
import { calculateDetailedTaxSummary } from '../../../core/tax/taxSummary.js';
import { createI18n } from '../../../src/i18n/createI18n.js';
import { buildItem, buildSale } from '../../support/builders.js';

function buildItalianCsv(itemOverrides) {
  const item = buildItem(itemOverrides);
  const sales = [buildSale({ itemId: item.id, proceeds: 450.5 })];
  const summary = calculateDetailedTaxSummary({ items: [item], sales, year: 2026 });
  return buildTaxCsv(summary, { t: createI18n('it').t, language: 'it' });
}

function readFirstRecord(csv) {
  return Papa.parse(csv, { delimiter: ';', header: true }).data[0];
}

test('starts with the byte order mark and semicolons that Italian Excel expects', () => {
  expect(buildItalianCsv()).toMatch(/^\ufeffOperazione;Data;Oggetto;Quantità;/);
});

test('amounts are numbers with a decimal comma, losses included', () => {
  expect(readFirstRecord(buildItalianCsv())).toMatchObject({
    'Corrispettivo (EUR)': '450,5',
    'Costo (EUR)': '500',
    'Plus/minusvalenza (EUR)': '-49,5',
  });
});

test.each([
  ['=1+1', "'=1+1"],
  ['<b>', '<b>'],
  ['../x', '../x'],
  ['a;"b"', 'a;"b"'],
])('the name %s stays text', (name, expectedCell) => {
  expect(readFirstRecord(buildItalianCsv({ name })).Oggetto).toBe(expectedCell);
});

test('an invoice number cannot be read as a date', () => {
  const record = readFirstRecord(buildItalianCsv({ invoiceNumber: '1/2020' }));

  expect(record['Prova del costo']).toBe('Fattura 1/2020');
});

test('includes the estimate without proof of cost', () => {
  expect(buildItalianCsv()).toContain('Stima senza prova del costo;117,13');
});

test('ends with the assumptions and the disclaimer', () => {
  expect(buildItalianCsv()).toMatch(/LIFO[^]+Non è una consulenza finanziaria o fiscale\.$/);
});
