import { readRows } from '../../../core/import/index.js';
import { TODAY } from '../../support/builders.js';
import { previewLines } from '../../support/spreadsheets.js';

const HEADER = 'Moneta;Quantità;Data;Prezzo';

test.each([
  ['a sovereign at its 1970 price', 'Sterlina;1;15/06/1970;4,13'],
  ['a marengo at its 1935 price', 'Marengo;1;15/06/1935;L. 75'],
  ['a bargain', 'Sterlina;1;15/06/2024;100'],
  ['a rare coin', '20 lire 1902;1;15/06/2019;35.000'],
  ['a rare coin bought before the euro', 'Sterlina 1841;1;15/06/1999;3.000'],
])('accepts %s', async (_, row) => {
  expect((await previewLines([HEADER, row])).rows).toMatchObject([{ status: 'valid' }]);
});

test("accepts a gift at its donor's cost", async () => {
  const { items } = await previewLines([`${HEADER};Origine`, 'Sterlina;1;15/06/2024;4,13;regalo']);

  expect(items).toMatchObject([{ costCents: 413 }]);
});

test.each(['Britannia;10;15/01/2021;28', 'Lingotto 1 kg;1;15/01/2021;850'])(
  'rejects a gold name at the price of silver: %s',
  async (row) => {
    expect((await previewLines([HEADER, row])).problems).toMatchObject([{ code: 'priceTooLow' }]);
  },
);

describe('lire', () => {
  const LIRA_ROW = 'Sterlina;1;14/03/1996;150.000';

  test('an amount of their magnitude with no currency needs confirmation', async () => {
    expect((await previewLines([HEADER, LIRA_ROW])).rows).toMatchObject([
      { problems: [{ code: 'mayBeLire' }], fields: { unitPrice: 150_000, currency: 'ITL' } },
    ]);
  });

  test('as the default currency apply only before their withdrawal', async () => {
    const { sheet, mapping } = await previewLines([HEADER, LIRA_ROW, 'Sterlina;1;14/03/2024;500']);
    const defaults = { ...mapping.defaults, currency: 'ITL' };

    const rows = await readRows(sheet, { ...mapping, defaults }, { today: TODAY });

    expect(rows.map(({ costCents }) => costCents)).toEqual([7747, 50_000]);
  });

  test('can be stated in a title', async () => {
    const { items } = await previewLines(['Acquisti (importi in lire)', HEADER, LIRA_ROW]);

    expect(items).toMatchObject([{ currency: 'ITL' }]);
  });

  test('can be written with "£"', async () => {
    const { items } = await previewLines([HEADER, 'Sterlina;1;14/03/1996;£ 150.000']);

    expect(items).toMatchObject([{ currency: 'ITL', costCents: 7747 }]);
  });

  test('are not confused with pounds of the same years', async () => {
    const { problems } = await previewLines([HEADER, 'Lingotto 1 kg;1;14/03/1996;£ 8.200']);

    expect(problems).toMatchObject([{ code: 'unsupportedCurrency' }]);
  });
});

test.each([
  ['Costo', '3.500', 'totalPrice'],
  ['Costo', '350', 'unitPrice'],
  ['Pagato', '3.500', 'totalPrice'],
  ['Pagato', '350', 'unitPrice'],
  ['Prezzo unitario', '3.500', 'unitPrice'],
  ['Totale', '350', 'totalPrice'],
])('"%s" of %s for ten sovereigns in 2020 is %s', async (header, amount, field) => {
  const { mapping } = await previewLines([
    `Moneta;Quantità;Data;${header}`,
    `Sterlina;10;15/01/2020;${amount}`,
  ]);

  expect(mapping.columns[3].field).toBe(field);
});

test('twice the gold value for each of two coins stays a unit price', async () => {
  const { items } = await previewLines([HEADER, 'Sterlina proof;2;15/01/2020;760']);

  expect(items).toMatchObject([{ unitPrice: 760 }]);
});
