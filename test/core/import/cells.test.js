import fc from 'fast-check';
import { addDays } from '../../../core/dates/calendarDate.js';
import { parseAmountCell } from '../../../core/import/cells/currency.js';
import { parseDateCell } from '../../../core/import/cells/date.js';
import { parsePurityCell } from '../../../core/import/cells/purity.js';
import { parseWeightCell } from '../../../core/import/cells/weight.js';
import { previewLines } from '../../support/spreadsheets.js';

test.each([
  ['1.234,56', ',', 1234.56, null],
  ['€ 1 000,00', ',', 1000, 'EUR'],
  ['€. 450,50', ',', 450.5, 'EUR'],
  ['500,- euro', ',', 500, 'EUR'],
  ['L. 150.000', ',', 150_000, 'ITL'],
  ["CHF 1'250.50", '.', 1250.5, 'CHF'],
  ['US$1,610.50', '.', 1610.5, 'USD'],
  ['1.6105E+03', '.', 1610.5, null],
])('reads the amount %s', (cell, decimalSeparator, value, currency) => {
  expect(parseAmountCell(cell, decimalSeparator)).toEqual({ value, currency });
});

test.each(['450.50', 'circa 400', '400-450', '(400)', '2k', '4 50', '#VALORE!', '5%'])(
  'rejects %s as an amount with a decimal comma',
  (cell) => {
    expect(parseAmountCell(cell, ',')).toBeNull();
  },
);

test.each([
  '1/3/20',
  '01.03.2020',
  '1-mar-20',
  '1° marzo 2020',
  'dom 1 mar 2020',
  'March 1st, 2020',
  '2020/03/01',
  '20200301',
  '01/03/2020 23:30',
  '01/03/2020 0.00.00',
  '2020-03-01T00:00:00+01:00',
  '43891',
  43891,
])('reads %s as 1 March 2020', (cell) => {
  expect(parseDateCell(cell, 'dayFirst')).toBe('2020-03-01');
});

test.each(['31/02/2019', '2019', 2019, 'mar-19', 'marzo 2019', '03/2019', '12/25/2019', 'ieri'])(
  'rejects %s as a day-first date',
  (cell) => {
    expect(parseDateCell(cell, 'dayFirst')).toBeNull();
  },
);

test.each([
  ['18 kt', 0.75],
  ['18', 0.75],
  ['oro 750', 0.75],
  ['900/1000', 0.9],
  ['91,67%', 0.9167],
  ['.9999', 0.9999],
  ['9999', 0.9999],
  ['2', null],
  ['oro giallo', null],
])('reads the purity %s as %s', (cell, expected) => {
  expect(parsePurityCell(cell)).toBe(expected);
});

test.each([
  ['7,98', 7.98],
  ['gr. 12,5', 12.5],
  ['½ oz', 15.55175],
  ['0,25 kg', 250],
  ['2 lb', null],
])('reads the weight %s as %s grams', (cell, expected) => {
  expect(parseWeightCell(cell, { decimalSeparator: ',', weightUnit: 'g' })).toBe(expected);
});

const purchaseArbitrary = fc.record({
  costCents: fc.oneof(
    fc.integer({ min: 1, max: 2_000_000_000 }),
    fc.integer({ min: 1, max: 999 }).map((value) => value * 100_000),
  ),
  purchaseDate: fc
    .integer({ min: 0, max: 20_000 })
    .map((dayCount) => addDays('1970-01-01', dayCount)),
});

describe.each(['it-IT', 'en-GB', 'en-US'])('a sheet written in %s', (locale) => {
  /** The rows are gifts in euros, for which any amount is plausible. */
  function writeLines(purchases, { dateStyle, ...numberOptions }) {
    const numberFormat = new Intl.NumberFormat(locale, { currency: 'EUR', ...numberOptions });
    const dateFormat = new Intl.DateTimeFormat(locale, { dateStyle, timeZone: 'UTC' });
    const writeLine = ({ costCents, purchaseDate }) =>
      `Sovereign;${dateFormat.format(new Date(purchaseDate))};${numberFormat.format(costCents / 100)};EUR;gift`;
    return ['Type;Date;Price;Currency;Origin', ...purchases.map(writeLine)];
  }

  const purchasesArbitrary = fc.array(purchaseArbitrary, { minLength: 1, maxLength: 5 });
  const styleArbitrary = fc.record({
    style: fc.constantFrom('decimal', 'currency'),
    useGrouping: fc.boolean(),
    dateStyle: fc.constantFrom(undefined, 'short', 'medium', 'long', 'full'),
  });

  test('round-trips amounts and dates on a device in that locale', () =>
    fc.assert(
      fc.asyncProperty(purchasesArbitrary, styleArbitrary, async (purchases, style) => {
        const { items } = await previewLines(writeLines(purchases, style), { locale });

        expect(items).toMatchObject(purchases);
      }),
    ));

  test('round-trips in any locale once one row proves the formats', () =>
    fc.assert(
      fc.asyncProperty(
        purchasesArbitrary,
        styleArbitrary,
        fc.constantFrom('it-IT', 'en-US'),
        async (otherPurchases, style, deviceLocale) => {
          const purchases = [...otherPurchases, { costCents: 45_050, purchaseDate: '2020-12-25' }];

          const { items } = await previewLines(writeLines(purchases, style), {
            locale: deviceLocale,
          });

          expect(items).toMatchObject(purchases);
        },
      ),
    ));
});
