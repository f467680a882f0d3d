import fc from 'fast-check';
import { buildComparison, buildRangeComparison } from '../../core/charts/comparison.js';
import { downsamplePoints, findLowAndHigh } from '../../core/charts/downsample.js';
import { buildTrend } from '../../core/charts/trend.js';
import { calculateTypeBreakdown, findSliceAtOffset } from '../../core/charts/typeBreakdown.js';
import { buildHoldingsTimeline } from '../../core/charts/valueSeries.js';
import { buildValueSeries } from '../../core/index.js';
import { DEFAULT_SETTINGS } from '../../core/settings/settings.js';
import { calculatePortfolioValue } from '../../core/valuation/portfolioValue.js';
import { TODAY, buildItem, buildSale } from '../support/builders.js';
import { generatePortfolio } from '../support/portfolios.js';

function buildPoints(pricesByDate) {
  return Object.entries(pricesByDate).map(([date, price]) => ({
    date,
    timeMs: Date.parse(date),
    eurPerGram: price,
    eurValue: price,
  }));
}

function buildPriceSeries(pricesByDate) {
  const points = buildPoints(pricesByDate);
  return { dailyPoints: points.slice(0, -1), intradayPoints: [], latestPoint: points.at(-1) };
}

function buildAllTimeTrend(items, pricesByDate) {
  return buildTrend({
    timeline: buildHoldingsTimeline({ items, sales: [] }),
    priceSeries: buildPriceSeries(pricesByDate),
    range: 'All',
  });
}

describe('buildValueSeries', () => {
  const prices = buildPoints({ '2024-03-13': 100, '2024-03-14': 100, '2026-11-12': 110 });

  test('values the holdings at the end of each date', () => {
    const item = buildItem({ quantity: 2, quantityRemaining: 1 });

    expect(
      buildValueSeries({ items: [item], sales: [buildSale({ itemId: item.id })], prices }),
    ).toEqual([
      { date: '2024-03-13', marketValueCents: 0, costCents: 0 },
      { date: '2024-03-14', marketValueCents: 146_400, costCents: 100_000 },
      { date: '2026-11-12', marketValueCents: 80_520, costCents: 50_000 },
    ]);
  });

  test('ignores a deleted item', () => {
    const series = buildValueSeries({ items: [buildItem({ deletedAt: 5 })], sales: [], prices });

    expect(series.at(-1).marketValueCents).toBe(0);
  });

  test('ignores a deleted sale', () => {
    const item = buildItem();

    const series = buildValueSeries({
      items: [item],
      sales: [buildSale({ itemId: item.id, deletedAt: 5 })],
      prices,
    });

    expect(series.at(-1).costCents).toBe(50_000);
  });

  test('ends at the portfolio totals, within half a cent of rounding per item', () => {
    fc.assert(
      fc.property(fc.nat(), fc.double({ min: 5, max: 500, noNaN: true }), (seed, eurPerGram) => {
        const portfolio = generatePortfolio({ itemCount: 20, seed });
        const totals = calculatePortfolioValue(portfolio.items, {
          eurPerGram,
          settings: DEFAULT_SETTINGS,
        });

        const [point] = buildValueSeries({ ...portfolio, prices: [{ date: TODAY, eurPerGram }] });

        expect(point.costCents).toBe(totals.costCents);
        expect(Math.abs(point.marketValueCents - totals.marketValueCents)).toBeLessThanOrEqual(10);
      }),
    );
  });
});

describe('buildTrend', () => {
  test('a second purchase at a flat price adds no period gain', () => {
    const items = [buildItem(), buildItem({ purchaseDate: '2025-01-01', unitPrice: 900 })];

    const trend = buildAllTimeTrend(items, {
      '2024-03-14': 100,
      '2025-01-01': 100,
      '2026-01-01': 100,
    });

    expect(trend.periodGainCents).toBe(0);
  });

  test('the period gain counts a price move only on the gold held before it', () => {
    const items = [buildItem(), buildItem({ purchaseDate: '2025-01-01' })];

    const trend = buildAllTimeTrend(items, { '2024-03-14': 100, '2025-01-01': 110 });

    expect(trend.periodGainCents).toBe(7320);
  });

  test('the low excludes the dates before the first purchase', () => {
    const trend = buildAllTimeTrend([buildItem()], {
      '2020-01-01': 40,
      '2024-03-14': 100,
      '2025-01-01': 110,
    });

    expect(trend).toMatchObject({ low: 73_200, high: 80_520 });
  });

  test('reports history that starts after the first purchase', () => {
    const trend = buildAllTimeTrend([buildItem()], { '2025-01-01': 100, '2026-01-01': 100 });

    expect(trend.historyStartDate).toBe('2025-01-01');
  });

  test('a first purchase after the latest quote gives a flat line at its value', () => {
    const trend = buildAllTimeTrend([buildItem({ purchaseDate: '2027-01-09' })], {
      '2027-01-07': 90,
      '2027-01-08': 100,
    });

    expect(trend).toMatchObject({ low: 73_200, high: 73_200, periodGainCents: 0 });
  });

  test('the last point includes a purchase made after the latest quote', () => {
    const items = [buildItem(), buildItem({ purchaseDate: '2027-01-09' })];

    const trend = buildAllTimeTrend(items, { '2024-03-14': 100, '2027-01-08': 100 });

    expect(trend.points.at(-1).marketValueCents).toBe(146_400);
  });
});

describe('buildComparison', () => {
  test('rebases at the first date that all three series have', () => {
    const comparison = buildComparison({
      gold: buildPoints({ '2010-01-01': 10, '2012-01-01': 40, '2020-01-01': 80 }),
      silver: buildPoints({ '2010-01-01': 1, '2012-01-01': 2, '2020-01-01': 1 }),
      bitcoin: buildPoints({ '2012-01-01': 5, '2020-01-01': 5 }),
    });

    expect(comparison).toEqual([
      { timeMs: Date.parse('2012-01-01'), gold: 100, silver: 100, bitcoin: 100 },
      { timeMs: Date.parse('2020-01-01'), gold: 200, silver: 50, bitcoin: 100 },
    ]);
  });

  test('is empty while a series has no price', () => {
    const points = buildPoints({ '2020-01-01': 1 });

    expect(buildComparison({ gold: points, silver: points, bitcoin: [] })).toEqual([]);
  });
});

test('on a Sunday the 1D comparison starts on the day before the last gold quote', () => {
  const metal = buildPriceSeries({ '2027-01-07': 100, '2027-01-08': 101 });
  const bitcoin = buildPriceSeries({ '2027-01-07': 5, '2027-01-08': 5, '2027-01-10': 6 });

  const [firstPoint] = buildRangeComparison({ gold: metal, silver: metal, bitcoin }, '1D');

  expect(firstPoint.timeMs).toBe(Date.parse('2027-01-07'));
});

describe('type breakdown', () => {
  const slices = calculateTypeBreakdown([
    buildItem({ fineGoldGrams: 10, quantity: 5, quantityRemaining: 1 }),
    buildItem({ typeId: 'bar_10g', fineGoldGrams: 10, quantity: 3 }),
  ]);

  test('shares follow the fine gold still held', () => {
    expect(slices).toMatchObject([
      { group: 'bar', sharePct: 75 },
      { group: 'sovereign', sharePct: 25 },
    ]);
  });

  test.each([
    ['bar', { offsetX: 10, offsetY: -10 }],
    ['bar', { offsetX: -10, offsetY: 10 }],
    ['sovereign', { offsetX: -10, offsetY: -10 }],
  ])('finds the %s slice at %j', (group, offset) => {
    expect(findSliceAtOffset(slices, offset).group).toBe(group);
  });
});

test('downsamplePoints keeps the low and the high', () => {
  fc.assert(
    fc.property(
      fc.array(fc.record({ value: fc.integer() }), { minLength: 30, maxLength: 200 }),
      (points) => {
        expect(findLowAndHigh(downsamplePoints(points, 'value', 10), 'value')).toEqual(
          findLowAndHigh(points, 'value'),
        );
      },
    ),
  );
});
