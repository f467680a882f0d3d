import fc from 'fast-check';
import { findTotalMismatch } from '../../../core/import/invoice/invoiceTotal.js';
import { buildInvoiceRows } from '../../../core/import/invoice/invoiceRows.js';
import { sumRows } from '../../../core/import/rows/itemRow.js';
import { buildInvoice, buildInvoiceLine } from '../../fakes/sampleInvoice.js';
import { TODAY } from '../../support/builders.js';

const buildRows = (invoice) => buildInvoiceRows(invoice, { today: TODAY, dailyRows: [] });

test("each line gets its type and the invoice's seller, number and date", () => {
  const details = {
    seller: 'Banco Esempio S.r.l.',
    invoiceNumber: '214/2026',
    purchaseDate: '2026-09-14',
  };

  expect(buildRows(buildInvoice())).toMatchObject([
    { status: 'valid', fields: { typeId: 'sovereign', quantity: 2, unitPrice: 812.5, ...details } },
    { status: 'valid', fields: { typeId: 'bar_10g', quantity: 1, unitPrice: 1125, ...details } },
  ]);
});

test('the costs of the lines add up to their amounts and the fees, to the cent', () => {
  const lineArbitrary = fc.record({
    quantity: fc.integer({ min: 1, max: 99 }),
    cents: fc.integer({ min: 1e6, max: 1e8 }),
  });
  fc.assert(
    fc.property(
      fc.array(lineArbitrary, { minLength: 1 }),
      fc.nat(100_000),
      (amounts, feesCents) => {
        const lines = amounts.map(({ quantity, cents }) =>
          buildInvoiceLine({ quantity, unitPrice: null, totalPrice: cents / 100 }),
        );

        const { costCents } = sumRows(buildRows(buildInvoice({ lines, fees: feesCents / 100 })));

        expect(costCents).toBe(amounts.reduce((sum, { cents }) => sum + cents, feesCents));
      },
    ),
  );
});

test.each([
  ['otherMetal', { lines: [buildInvoiceLine({ isGold: false })] }],
  ['totalMismatch', { lines: [buildInvoiceLine({ quantity: 3 })] }],
  ['unsupportedCurrency', { currency: 'CHF' }],
  ['required', { date: null }],
])('a line is invalid with %s', (code, overrides) => {
  expect(buildRows(buildInvoice(overrides))[0].problems).toMatchObject([{ code }]);
});

test('lines that add up to the total are not a mismatch', () => {
  expect(findTotalMismatch(buildRows(buildInvoice()), buildInvoice())).toBeNull();
});

test('lines that differ from the total by a cent are a mismatch', () => {
  const invoice = buildInvoice({ total: 2765.01 });

  expect(findTotalMismatch(buildRows(invoice), invoice)).toMatchObject({
    linesTotal: 2765,
    invoiceTotal: 2765.01,
  });
});
