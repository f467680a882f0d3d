import fc from 'fast-check';
import { calculateItemValue } from '../../core/index.js';
import { roundToCents, splitCents } from '../../core/money/cents.js';
import { DEFAULT_SETTINGS } from '../../core/settings/settings.js';
import { convertGramsToTroyOunces } from '../../core/units/weight.js';
import {
  calculatePremiumOverSpotPct,
  calculateYearlyReturnPct,
} from '../../core/valuation/itemPerformance.js';
import { calculateBreakEvenPrice } from '../../core/valuation/itemValue.js';
import { calculatePortfolioValue } from '../../core/valuation/portfolioValue.js';
import { calculateSalesTotal } from '../../core/valuation/saleGain.js';
import { calculateSpreadBreakdown } from '../../core/valuation/spreadBreakdown.js';
import { buildItem, buildSale, indexById } from '../support/builders.js';
import { generatePortfolio } from '../support/portfolios.js';

const PRICING = { eurPerGram: 100, sellSpreadPct: 3 };
const MARKET = { eurPerGram: 100, settings: DEFAULT_SETTINGS };
const priceArbitrary = fc.double({ min: 5, max: 500, noNaN: true });
const itemsArbitrary = fc.nat().map((seed) => generatePortfolio({ itemCount: 15, seed }).items);

function sumField(records, field) {
  return records.reduce((sum, record) => sum + record[field], 0);
}

describe('calculateItemValue', () => {
  test('values a sovereign bought for €500 at €100/g with a 3% spread', () => {
    expect(calculateItemValue(buildItem(), PRICING)).toEqual({
      marketValueCents: 73_200,
      saleValueCents: 71_004,
      costCents: 50_000,
      gainCents: 21_004,
    });
  });

  test('converts a USD cost at the rate of the purchase date', () => {
    const item = buildItem({ unitPrice: 2000, currency: 'USD', currencyUnitsPerEur: 1.25 });

    expect(calculateItemValue(item, PRICING).costCents).toBe(160_000);
  });

  test('converts 150,000 lire to €77.47', () => {
    const item = buildItem({ unitPrice: 150_000, currency: 'ITL', currencyUnitsPerEur: 1936.27 });

    expect(calculateItemValue(item, PRICING).costCents).toBe(7747);
  });

  test('spreads totalFees over every piece that was bought', () => {
    const item = buildItem({ quantity: 5, quantityRemaining: 2, totalFees: 25 });

    expect(calculateItemValue(item, PRICING).costCents).toBe(101_000);
  });

  test('counts an unknown cost as 0', () => {
    const item = buildItem({ origin: 'inheritance', unitPrice: null });

    expect(calculateItemValue(item, PRICING)).toMatchObject({ costCents: 0, gainCents: 71_004 });
  });

  test('has no gain at the break-even price', () => {
    const item = buildItem({ quantity: 3, totalFees: 12 });
    const eurPerGram = calculateBreakEvenPrice(item, 3);

    expect(calculateItemValue(item, { eurPerGram, sellSpreadPct: 3 }).gainCents).toBe(0);
  });
});

describe('calculatePortfolioValue', () => {
  test.each(['marketValueCents', 'saleValueCents', 'costCents', 'gainCents'])(
    '%s is the sum over the items, to the cent',
    (field) => {
      fc.assert(
        fc.property(itemsArbitrary, priceArbitrary, (items, eurPerGram) => {
          const itemValues = items.map((item) =>
            calculateItemValue(item, { ...PRICING, eurPerGram }),
          );

          expect(calculatePortfolioValue(items, { ...MARKET, eurPerGram })[field]).toBe(
            sumField(itemValues, field),
          );
        }),
      );
    },
  );

  test('leaves an item with an unknown cost out of gainPct', () => {
    const items = [buildItem(), buildItem({ origin: 'gift', unitPrice: null })];

    expect(calculatePortfolioValue(items, MARKET).gainPct).toBeCloseTo(42.008);
  });

  test('applies a 0% override in place of the default spread', () => {
    const settings = { ...DEFAULT_SETTINGS, sellSpreadPctByGroup: { sovereign: 0 } };

    expect(calculatePortfolioValue([buildItem()], { ...MARKET, settings }).saleValueCents).toBe(
      73_200,
    );
  });

  test('the spread lines add up to market value minus sale value', () => {
    const settings = { ...DEFAULT_SETTINGS, sellSpreadPctByGroup: { bar: 1.5, marengo: 0 } };
    fc.assert(
      fc.property(itemsArbitrary, priceArbitrary, (items, eurPerGram) => {
        const value = calculatePortfolioValue(items, { eurPerGram, settings });

        const spreads = calculateSpreadBreakdown(items, { eurPerGram, settings });

        expect(sumField(spreads, 'spreadCents')).toBe(
          value.marketValueCents - value.saleValueCents,
        );
      }),
    );
  });
});

describe('buying 5 at €500, then selling 2 for €1,400 and 1 for €450', () => {
  const item = buildItem({ quantity: 5, quantityRemaining: 2 });
  const sales = [
    buildSale({ itemId: item.id, quantity: 2, proceeds: 1400 }),
    buildSale({ itemId: item.id, proceeds: 450 }),
  ];

  test('realizes a gain of €350', () => {
    expect(calculateSalesTotal(sales, indexById([item])).gainCents).toBe(35_000);
  });

  test('leaves a cost of €1,000', () => {
    expect(calculateItemValue(item, PRICING).costCents).toBe(100_000);
  });
});

describe('item performance', () => {
  const value = { saleValueCents: 121_000, costCents: 100_000 };

  test('a 21% gain over two years is 10% a year', () => {
    expect(
      calculateYearlyReturnPct(value, { purchaseDate: '2025-01-08', today: '2027-01-08' }),
    ).toBeCloseTo(10);
  });

  test('there is no yearly return before a full year', () => {
    expect(
      calculateYearlyReturnPct(value, { purchaseDate: '2026-01-09', today: '2027-01-08' }),
    ).toBeNull();
  });

  test('the premium compares the cost with the spot value on the purchase date', () => {
    const dailyPoints = [
      { date: '2024-03-14', eurPerGram: 50 },
      { date: '2024-03-15', eurPerGram: 90 },
    ];

    expect(calculatePremiumOverSpotPct(buildItem({ unitPrice: 402.6 }), dailyPoints)).toBeCloseTo(
      10,
    );
  });

  test('there is no premium when history starts after the purchase', () => {
    expect(
      calculatePremiumOverSpotPct(buildItem(), [{ date: '2025-01-01', eurPerGram: 50 }]),
    ).toBeNull();
  });
});

test('100 g is 3.2151 troy ounces', () => {
  expect(convertGramsToTroyOunces(100)).toBeCloseTo(3.2151, 4);
});

test('roundToCents rounds every half cent up', () => {
  fc.assert(
    fc.property(fc.nat(100_000_000), (cents) => {
      expect(roundToCents(Number(`${(cents / 100).toFixed(2)}5`))).toBe(cents + 1);
    }),
  );
});

test('splitCents returns parts that sum to the total', () => {
  const weightsArbitrary = fc.array(fc.double({ min: 0.01, max: 1000, noNaN: true }), {
    minLength: 1,
  });
  fc.assert(
    fc.property(fc.nat(), weightsArbitrary, (totalCents, weights) => {
      expect(splitCents(totalCents, weights).reduce((sum, part) => sum + part)).toBe(totalCents);
    }),
  );
});
