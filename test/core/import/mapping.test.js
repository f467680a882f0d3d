import { inferFormats, readRows } from '../../../core/import/index.js';
import { assignField, chooseFormat } from '../../../core/import/mapping/editMapping.js';
import { listFormatChoices } from '../../../core/import/mapping/formatChoices.js';
import { TODAY } from '../../support/builders.js';
import { previewLines } from '../../support/spreadsheets.js';

async function suggestFields(lines) {
  const { mapping } = await previewLines(lines);
  return mapping.columns.map(({ field }) => field);
}

test.each([
  ["Prezzo d'acquisto cad. (€)", '400', 'unitPrice'],
  ['unit_price', '400', 'unitPrice'],
  ['Importo pagato', '400', 'totalPrice'],
  ['Costo totale', '400', 'totalPrice'],
  ['Spese di spedizione', '9', 'totalFees'],
  ['N° pezzi', '3', 'quantity'],
  ['N. fattura', '12', 'invoiceNumber'],
  ['Oro fino (g)', '7,32', 'fineGoldGrams'],
  ['Peso totale', '7,98', 'totalGrossWeightGrams'],
  ['Acquistato da', 'Banco Rossi', 'seller'],
  ['Venduto da', 'Banco Rossi', 'seller'],
  ['Quante', '3', 'quantity'],
  ['Valore', '500', 'unitPrice'],
  ['Valore dichiarato', '500', 'unitPrice'],
  ['Taglio', '1/2', 'type'],
  ['Valore facciale', '10 franchi', 'type'],
  ['Prezzo oro', '64', null],
  ['Gold price', '2000', null],
  ['Valore attuale', '800', null],
  ['Prezzo al grammo', '55', null],
  ['Quotazione €/g', '55', null],
  ['Anno di conio', '1974', null],
  ['Provenienza', 'Regno Unito', null],
  ['Stato', 'FDC', null],
])('a column headed %s holding %s is %s', async (header, cell, field) => {
  const fields = await suggestFields([`Moneta;Data;${header}`, `Sterlina;14/03/2024;${cell}`]);

  expect(fields[2]).toBe(field);
});

test('a value column is ignored beside a price column', async () => {
  const fields = await suggestFields([
    'Moneta;Data;Valore unitario;Prezzo pagato',
    'Sterlina;14/03/2024;850;500',
  ]);

  expect(fields.slice(2)).toEqual([null, 'unitPrice']);
});

test('a column of row numbers is not a quantity', async () => {
  const fields = await suggestFields([
    'N.;Moneta;Data',
    '1;Sterlina;14/03/2024',
    '2;Marengo;14/03/2024',
  ]);

  expect(fields[0]).toBeNull();
});

test('a column headed N. with counts is a quantity', async () => {
  const fields = await suggestFields([
    'N.;Moneta;Data',
    '5;Sterlina;14/03/2024',
    '2;Marengo;14/03/2024',
  ]);

  expect(fields[0]).toBe('quantity');
});

test('the purchase date wins over an earlier column of other dates', async () => {
  const fields = await suggestFields([
    'Data consegna;Moneta;Data acquisto',
    '20/03/2024;Sterlina;14/03/2024',
  ]);

  expect(fields).toEqual([null, 'name', 'purchaseDate']);
});

test('without a header, names and dates are found from the cells', async () => {
  const fields = await suggestFields(['14/03/2024;Sterlina;2;400', '15/03/2024;Marengo;1;300']);

  expect(fields).toEqual(['purchaseDate', 'name', null, null]);
});

test('a first row of data is not taken for a header', async () => {
  const { mapping } = await previewLines(['Moneta;Sterlina;14/03/2024;400;Banco Rossi;fattura 12']);

  expect(mapping.headerRowIndex).toBe(-1);
});

test('an ambiguous column takes the number format of the rest of the file', async () => {
  const { items } = await previewLines(
    ['Type;Date;Price;Fees', 'Krugerrand;2024-03-14;2.000;12,50'],
    { locale: 'en-US' },
  );

  expect(items[0].costCents).toBe(201_250);
});

test('Italian headers decide an ambiguous file before the locale does', async () => {
  const { items } = await previewLines(['Moneta;Data;Prezzo', 'Krugerrand;03/04/2024;2.000'], {
    locale: 'en-US',
  });

  expect(items).toMatchObject([{ purchaseDate: '2024-04-03', unitPrice: 2000 }]);
});

test('a weight with three decimals is not read as thousands', async () => {
  const { items } = await previewLines([
    'Nome;Peso;Titolo;Data;Prezzo',
    'Medaglia;7.988;750;14/03/2024;400,50',
  ]);

  expect(items[0].grossWeightGrams).toBe(7.988);
});

test('a weight column without a unit is in ounces when its coins say so', async () => {
  const { items } = await previewLines([
    'Name,Weight,Date,Price',
    'Maple Leaf,0.5,2024-03-14,990',
    'Gold bar,1,2024-03-14,2000',
  ]);

  expect(items.map(({ typeId }) => typeId)).toEqual(['maple_half', 'bar_1oz']);
});

test('a unit column gives each row its own weight unit', async () => {
  const { items } = await previewLines([
    'Nome;Peso;U.M.;Data;Prezzo',
    'Lingotto;1;oz;14/03/2024;2000',
    'Lingotto;1;kg;14/03/2024;64000',
  ]);

  expect(items.map(({ typeId }) => typeId)).toEqual(['bar_1oz', 'bar_1kg']);
});

test('a weight column holds row totals when its coins say so', async () => {
  const { items } = await previewLines([
    'Nome;Pezzi;Grammi;Data;Prezzo',
    'Sterlina;2;15,98;14/03/2024;500',
    'Lingotto;2;20;14/03/2024;700',
  ]);

  expect(items.map(({ typeId }) => typeId)).toEqual(['sovereign', 'bar_10g']);
});

describe('a date column that fits both orders', () => {
  const LINES = ['Type,Date,Price', 'Sovereign,03/04/2024,500'];

  test.each([
    ['it-IT', '2024-04-03'],
    ['en-GB', '2024-04-03'],
    ['en-US', '2024-03-04'],
  ])('follows the locale %s', async (locale, purchaseDate) => {
    expect((await previewLines(LINES, { locale })).items).toMatchObject([{ purchaseDate }]);
  });

  test('is marked as assumed, with both readings', async () => {
    const { mapping } = await previewLines(LINES);

    expect(listFormatChoices(mapping.columns[1])).toMatchObject([
      {
        sample: '03/04/2024',
        isAssumed: true,
        options: [{ reading: '2024-04-03' }, { reading: '2024-03-04' }],
      },
    ]);
  });

  test("keeps the user's choice when another column is remapped", async () => {
    const { sheet, mapping } = await previewLines(LINES);
    const editedMapping = assignField(
      chooseFormat(mapping, 1, 'dateOrder', 'monthFirst'),
      2,
      'totalPrice',
    );

    const rows = await readRows(sheet, await inferFormats(sheet, editedMapping, { locale: 'it' }), {
      today: TODAY,
    });

    expect(rows[0].fields.purchaseDate).toBe('2024-03-04');
  });
});
