import { execFileSync } from 'node:child_process';
import fc from 'fast-check';
import { calculateTaxSummary } from '../../../core/index.js';
import { calculateDetailedTaxSummary, listTaxYears } from '../../../core/tax/taxSummary.js';
import { buildItem, buildSale } from '../../support/builders.js';

/** Summarizes 2026 for five sovereigns bought at €500 and the given sales of them. */
function summarizeSales(saleOverrides, itemOverrides = {}) {
  const item = buildItem({ quantity: 5, ...itemOverrides });
  const sales = saleOverrides.map((overrides) => buildSale({ itemId: item.id, ...overrides }));
  return calculateDetailedTaxSummary({ items: [item], sales, year: 2026 });
}

const GAIN_AND_LOSS = [{ quantity: 2, proceeds: 1400 }, { proceeds: 450 }];

test('a loss offsets a gain within the year', () => {
  expect(summarizeSales(GAIN_AND_LOSS)).toMatchObject({
    proceedsCents: 185_000,
    costBasisCents: 150_000,
    gainCents: 35_000,
    taxCents: 9100,
  });
});

test('purchase fees are shared between the pieces', () => {
  expect(summarizeSales(GAIN_AND_LOSS, { totalFees: 25 }).taxCents).toBe(8710);
});

test('the tax on a net loss is zero', () => {
  expect(summarizeSales([{ proceeds: 450 }])).toMatchObject({ gainCents: -5000, taxCents: 0 });
});

test('a loss does not offset the gain of another year', () => {
  const summary = summarizeSales([{ proceeds: 600 }, { proceeds: 400, date: '2025-12-31' }]);

  expect(summary.taxCents).toBe(2600);
});

test.each(['Pacific/Kiritimati', 'Europe/Rome', 'Pacific/Pago_Pago'])(
  'a sale dated 1 January belongs to that year in %s',
  (timeZone) => {
    const input = {
      items: [buildItem({ id: 'coin' })],
      sales: [buildSale({ itemId: 'coin', date: '2026-01-01', proceeds: 600 })],
      year: 2026,
    };
    const script = `
      import { calculateTaxSummary } from './core/index.js';
      console.log(JSON.stringify(calculateTaxSummary(${JSON.stringify(input)})));`;

    const output = execFileSync(process.execPath, ['--input-type=module', '--eval', script], {
      env: { TZ: timeZone },
    });

    expect(JSON.parse(output).taxCents).toBe(2600);
  },
);

test('a deleted sale is ignored', () => {
  expect(summarizeSales([{ deletedAt: 1 }]).proceedsCents).toBe(0);
});

test('purchases include fees and pieces that were sold since', () => {
  const item = { purchaseDate: '2026-02-01', totalFees: 25, quantityRemaining: 4 };

  expect(summarizeSales([{}], item).purchasesCents).toBe(252_500);
});

test.each([{ origin: 'inheritance' }, { origin: 'gift' }, { deletedAt: 1 }])(
  'an item with %j is not a purchase',
  (overrides) => {
    expect(summarizeSales([], { purchaseDate: '2026-02-01', ...overrides }).purchasesCents).toBe(0);
  },
);

test('each amount converts at the rate stored with it', () => {
  const sale = { proceeds: 1000, currency: 'USD', currencyUnitsPerEur: 1.25 };
  const item = { unitPrice: 193_627, currency: 'ITL', currencyUnitsPerEur: 1936.27 };

  expect(summarizeSales([sale], item)).toMatchObject({
    proceedsCents: 80_000,
    costBasisCents: 10_000,
  });
});

test('an inherited item without a value has no cost', () => {
  const summary = summarizeSales([{ proceeds: 700 }], { origin: 'inheritance', unitPrice: null });

  expect(summary.gainCents).toBe(70_000);
});

test('without proof of cost the second estimate taxes the whole proceeds', () => {
  expect(summarizeSales([{ proceeds: 700 }])).toMatchObject({
    taxCents: 5200,
    taxWithoutProofCents: 18_200,
    saleCountWithoutProof: 1,
  });
});

test.each([{ invoiceNumber: '214/2020' }, { documentId: 'invoice-1' }])(
  '%j is proof of cost',
  (proof) => {
    expect(summarizeSales([{ proceeds: 700 }], proof)).toMatchObject({
      taxWithoutProofCents: 5200,
      saleCountWithoutProof: 0,
    });
  },
);

test('returns exactly the five totals for records without their optional fields', () => {
  const summary = calculateTaxSummary({
    items: [{ id: 'coin', quantity: 2, unitPrice: 500, purchaseDate: '2026-01-05' }],
    sales: [{ itemId: 'coin', quantity: 1, proceeds: 1500, date: '2026-06-01' }],
    year: 2026,
  });

  expect(summary).toStrictEqual({
    purchasesCents: 100_000,
    proceedsCents: 150_000,
    costBasisCents: 50_000,
    gainCents: 100_000,
    taxCents: 26_000,
  });
});

test('an item without a purchaseDate has a cost but is no purchase of the year', () => {
  const summary = summarizeSales([{ proceeds: 1500 }], { purchaseDate: undefined });

  expect(summary).toMatchObject({ purchasesCents: 0, taxCents: 26_000 });
});

test('lists the sales in date order', () => {
  const { saleRows } = summarizeSales([{ date: '2026-11-02' }, { date: '2026-02-11' }]);

  expect(saleRows.map((row) => row.date)).toEqual(['2026-02-11', '2026-11-02']);
});

test("the sales' gains add up to the year's gain in whole cents", () => {
  const amount = fc.integer({ min: 1, max: 10_000_000 }).map((thousandths) => thousandths / 1000);
  const sales = fc.array(fc.record({ proceeds: amount }), { maxLength: 5 });
  const item = fc.record({ unitPrice: amount, totalFees: amount });

  fc.assert(
    fc.property(sales, item, (saleOverrides, itemOverrides) => {
      const { saleRows, gainCents } = summarizeSales(saleOverrides, itemOverrides);

      expect(saleRows.reduce((sum, row) => sum + row.gainCents, 0)).toBe(Math.round(gainCents));
    }),
  );
});

test('the tax years are the current one and those with a purchase or a sale', () => {
  const items = [buildItem(), buildItem({ purchaseDate: '1998-05-05', origin: 'gift' })];

  expect(listTaxYears({ items, sales: [buildSale()], today: '2027-01-08' })).toEqual([
    2027, 2026, 2024,
  ]);
});
