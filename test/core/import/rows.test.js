import fc from 'fast-check';
import Papa from 'papaparse';
import { buildItemCsv } from '../../../core/csv/itemCsv.js';
import { findDuplicateRowNumbers } from '../../../core/import/index.js';
import { buildTemplateCsv } from '../../../core/import/template.js';
import { ITEM_FIELD_DEFAULTS, pickFields } from '../../../core/items/item.js';
import { validateItem } from '../../../core/items/validateItem.js';
import { DEFAULT_SETTINGS } from '../../../core/settings/settings.js';
import { TODAY, buildItem } from '../../support/builders.js';
import { previewLines } from '../../support/spreadsheets.js';

const HEADER = 'Moneta;Quantità;Data;Prezzo';
const ROW = 'Sterlina;2;14/03/2024;500';
const DAILY_ROWS = [{ date: '2024-02-29', values: { eurUsd: 1.25 } }];

describe('prices', () => {
  test('several fee columns are added to the cost', async () => {
    const { items } = await previewLines([`${HEADER};Spedizione;Commissioni`, `${ROW};9,90;5`]);

    expect(items[0].costCents).toBe(101_490);
  });

  test('a total that includes the fees does not count them twice', async () => {
    const { items } = await previewLines([`${HEADER};Spese;Totale`, `${ROW};10;1010`]);

    expect(items[0].costCents).toBe(101_000);
  });

  test('a total is preferred to a unit price rounded from it', async () => {
    const { items } = await previewLines([`${HEADER};Totale`, 'Sterlina;3;14/03/2024;333,33;1000']);

    expect(items[0].costCents).toBe(100_000);
  });

  test('a dollar price converts at the rate of its date', async () => {
    const { items } = await previewLines([`${HEADER} (USD)`, 'Sterlina;2;02/03/2024;500'], {
      dailyRows: DAILY_ROWS,
    });

    expect(items).toMatchObject([{ currency: 'USD', unitPrice: 500, costCents: 80_000 }]);
  });

  test('"cad." in an Italian header is not a currency', async () => {
    expect((await previewLines([`${HEADER} cad.`, ROW])).items).toMatchObject([
      { currency: 'EUR' },
    ]);
  });

  test('an exchange rate in euros per dollar is inverted', async () => {
    const { items } = await previewLines([`${HEADER};Cambio`, 'Sterlina;2;02/03/2024;$500;0,8'], {
      dailyRows: DAILY_ROWS,
    });

    expect(items[0].currencyUnitsPerEur).toBe(1.25);
  });

  test('each row uses whichever of a lira and a euro column it fills', async () => {
    const { items } = await previewLines([
      'Moneta;Data;Prezzo in lire;Prezzo in euro',
      'Sterlina;14/03/1996;150.000;',
      'Sterlina;14/03/2024;;500',
    ]);

    expect(items.map(({ costCents }) => costCents)).toEqual([7747, 50_000]);
  });

  test('"cad." after a unit price is not a currency', async () => {
    expect((await previewLines([HEADER, `${ROW} cad.`])).items).toMatchObject([{ unitPrice: 500 }]);
  });

  test('"gratis" in a fee column is no fee', async () => {
    const { items } = await previewLines([`${HEADER};Spedizione`, `${ROW};gratis`]);

    expect(items).toMatchObject([{ totalFees: 0 }]);
  });

  test('"?" for the price of an inheritance is an unknown cost', async () => {
    const { items } = await previewLines([`${HEADER};Origine`, 'Sterlina;1;14/03/2024;?;eredità']);

    expect(items).toMatchObject([{ unitPrice: null }]);
  });

  test('"regalo" in place of a price is a gift with no known cost', async () => {
    const { items } = await previewLines([HEADER, 'Sterlina;1;14/03/2024;regalo della nonna']);

    expect(items).toMatchObject([{ origin: 'gift', unitPrice: null }]);
  });
});

test.each([
  ['totalMismatch', `${HEADER};Totale`, `${ROW};500`],
  ['unsupportedCurrency', HEADER, 'Sterlina;2;14/03/2024;£ 400'],
  ['unsupportedCurrency', `${HEADER} CHF`, ROW],
  ['unsupportedCurrency', `${HEADER};Valuta`, `${ROW};BTC`],
  ['currencyConflict', `${HEADER};Valuta`, `${ROW} €;USD`],
  ['exchangeRateRequired', `${HEADER};Valuta`, `${ROW};USD`],
  ['liraAfterWithdrawal', `${HEADER};Valuta`, `${ROW};lire`],
  ['otherMetal', `${HEADER};Metallo`, `${ROW};Pt`],
  ['soldRow', `${HEADER};Data vendita`, `${ROW};20/05/2025`],
  ['soldRow', `${HEADER};Operazione`, `${ROW};Vendita`],
  ['soldRow', `${HEADER};Stato`, `${ROW};venduta`],
  ['soldRow', `${HEADER};Note`, `${ROW};venduta il 20/05/2025`],
  ['soldRow', HEADER, 'Sterlina (VENDUTA);2;14/03/2024;500'],
  ['required', 'Moneta;Data;Totale', 'Coppia di sterline;14/03/2024;1000'],
  ['futureDate', HEADER, 'Sterlina;2;14/03/2034;500'],
  ['required', HEADER, 'Sterlina;;14/03/2024;500'],
  ['required', HEADER, 'Sterlina;2;14/03/2024;'],
  ['notPositive', HEADER, 'Sterlina;-2;14/03/2024;500'],
  ['notAnInteger', HEADER, 'Sterlina;1,5;14/03/2024;500'],
  ['priceTooLow', 'Type,Date,Price,Fees', 'Krugerrand,2024-03-14,1.900,9.50'],
  ['extraCells', 'Type,Quantity,Date,Price', 'Sovereign,2,2024-03-14,1,610.50'],
])('reports only %s for "%s" with "%s"', async (code, header, row) => {
  expect((await previewLines([header, row])).problems).toMatchObject([{ rowNumber: 2, code }]);
});

test.each([
  ['total', 'Totale sterline;2;;1.000'],
  ['total', ';;TOT.;1.000'],
  ['total', ';2;;1.000'],
  ['title', 'Marenghi;;;'],
  ['title', 'Aggiornato a gennaio;;;'],
  ['empty', ';;;0,00 €'],
  ['header', HEADER],
])('lists a row as a skipped %s: %s', async (reason, row) => {
  expect((await previewLines([HEADER, ROW, row])).skippedRows).toMatchObject([
    { rowNumber: 3, reason },
  ]);
});

test('a note that says who sold the coin does not mark it as sold', async () => {
  const { rows } = await previewLines([`${HEADER};Note`, `${ROW};venduta da Banco Rossi`]);

  expect(rows[0].status).toBe('valid');
});

test('a row of very long cells is invalid', async () => {
  const cells = Array(4).fill(`a${' '.repeat(30_000)}b.`);

  const { rows } = await previewLines([HEADER, cells.join(';')]);

  expect(rows[0].status).toBe('invalid');
});

test('a coin with no other cell is invalid, not a title', async () => {
  const { rows } = await previewLines([HEADER, ROW, 'Krugerrand;;;']);

  expect(rows[1].status).toBe('invalid');
});

test('rows under a silver title are invalid until a gold title', async () => {
  const { problems } = await previewLines([
    HEADER,
    'ARGENTO',
    'Maple Leaf;25;14/03/2024;28',
    'ORO',
    ROW,
  ]);

  expect(problems).toMatchObject([{ rowNumber: 3, code: 'otherMetalSection' }]);
});

test('rows of a second table with other columns are invalid', async () => {
  const { problems } = await previewLines([
    HEADER,
    ROW,
    'Moneta;Prezzo;Data;Quantità',
    'Marengo;400;14/03/2024;2',
  ]);

  expect(problems).toMatchObject([{ rowNumber: 4, code: 'otherTable' }]);
});

test('only the rows that match an existing item are likely duplicates', async () => {
  const { rows } = await previewLines([
    HEADER,
    ROW,
    'Marengo;1;14/03/2024;400',
    'Marengo;1;14/03/2024;400',
  ]);

  expect([...(await findDuplicateRowNumbers(rows, [buildItem({ quantity: 2 })]))]).toEqual([2]);
});

test('every row of arbitrary cells is listed, and a valid one passes the item validator', () => {
  const createCell = (validCell) =>
    fc.oneof(
      { arbitrary: fc.constant(validCell), weight: 3 },
      fc.string(),
      fc.constantFrom('0', '1/0', '1e999', 'constructor'),
    );
  const cells = fc.tuple(
    ...['Sterlina', '2', '14/03/2024', '500', '7,98', '917'].map(createCell),
    fc.constant('nota'),
  );
  return fc.assert(
    fc.asyncProperty(fc.array(cells, { minLength: 1 }), async (table) => {
      const { rows, items } = await previewLines([
        `${HEADER};Peso;Purezza;Note`,
        Papa.unparse(table, { delimiter: ';' }),
      ]);

      expect(rows.map(({ rowNumber }) => rowNumber)).toEqual(table.map((_, index) => index + 2));
      expect(items.flatMap((item) => Object.keys(validateItem(item, { today: TODAY })))).toEqual(
        [],
      );
    }),
  );
});

describe.each(['en', 'it'])("the app's own files in %s", (language) => {
  const exportItems = (items) => [
    buildItemCsv(items, { language, eurPerGram: 100, settings: DEFAULT_SETTINGS }),
  ];
  const otherLocale = { locale: language === 'en' ? 'it-IT' : 'en-US' };

  test.each([
    [
      'formula-like text',
      { name: '=Totale "argento"', seller: '@banco', invoiceNumber: '007', notes: '-a;b\nc' },
    ],
    ['an ambiguous name', { typeId: 'lire_100', name: '100 lire' }],
    [
      'dollars and fees',
      { currency: 'USD', currencyUnitsPerEur: 1.085, unitPrice: 512.125, totalFees: 9.9 },
    ],
    ['an inheritance', { origin: 'inheritance', unitPrice: null }],
    [
      'a custom type',
      {
        typeId: 'custom',
        name: 'Sterlina',
        grossWeightGrams: 12.125,
        purity: 0.75,
        fineGoldGrams: 9.09375,
      },
    ],
  ])('an exported item with %s imports back unchanged', async (_, overrides) => {
    const item = buildItem(overrides);

    const { items } = await previewLines(exportItems([item]), otherLocale);

    expect(items).toMatchObject([pickFields(item, ITEM_FIELD_DEFAULTS)]);
  });

  test('an export imports only the pieces still held', async () => {
    const soldItems = [
      buildItem({ quantity: 5, quantityRemaining: 3 }),
      buildItem({ quantityRemaining: 0 }),
    ];

    const { rows } = await previewLines(exportItems(soldItems), otherLocale);

    expect(rows).toMatchObject([
      { status: 'valid', fields: { quantity: 3 } },
      { reason: 'soldOut' },
    ]);
  });

  test('every column of a filled template is mapped', async () => {
    const cells = [
      'Medaglia',
      1,
      '14/03/2024',
      500,
      9,
      'EUR',
      10,
      750,
      'regalo',
      'Rossi',
      12,
      'Casa',
      'Nota',
    ];

    const { mapping } = await previewLines([
      buildTemplateCsv(language),
      cells.join(language === 'en' ? ',' : ';'),
    ]);

    expect(mapping.columns.filter(({ field }) => field)).toHaveLength(cells.length);
  });
});
