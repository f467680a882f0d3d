import fc from 'fast-check';
import { DAY_MS, HOUR_MS, addDays, getUtcDate } from '../../core/dates/calendarDate.js';
import { buildDailyUpdates, buildTickUpdates } from '../../core/prices/historyUpdates.js';
import { parsePriceCsv } from '../../core/prices/parsePriceCsv.js';
import {
  calculateDayChangePct,
  createPricePoint,
  findExchangeRate,
  listHistoryRows,
  listPricePoints,
  listRangePoints,
  omitExpiredBuckets,
} from '../../core/prices/priceHistory.js';
import { NOW_MS, TODAY } from '../support/builders.js';

function buildDailyRows(points) {
  return listHistoryRows([{ kind: 'daily', points }]);
}

function buildPoint(ageMs, usdValue = 100) {
  const timeMs = NOW_MS - ageMs;
  return createPricePoint({ date: getUtcDate(timeMs), timeMs }, usdValue, 1);
}

describe('exchange rates', () => {
  const rows = buildDailyRows({
    '2026-01-01': { gold: 1000 },
    '2026-01-02': { eurUsd: 1.25 },
    '2026-01-04': { gold: 2000 },
    '2026-01-10': { gold: 3000 },
  });

  test('only a price with a rate from the past week becomes a point', () => {
    expect(listPricePoints(rows, 'gold')).toMatchObject([{ date: '2026-01-04', eurValue: 1600 }]);
  });

  test("Sunday has Friday's rate", () => {
    expect(findExchangeRate(rows, '2026-01-04')).toBe(1.25);
  });

  test.each(['2026-01-01', '2026-01-10'])('%s has no rate', (date) => {
    expect(findExchangeRate(rows, date)).toBeNull();
  });

  test('an intraday point carries the rate even when the rate did not tick', () => {
    const updates = buildTickUpdates({ gold: { value: 2000, quotedAt: NOW_MS } }, 1.25);

    const intradayRows = listHistoryRows([updates[`intraday-${TODAY}`]]);

    expect(listPricePoints(intradayRows, 'gold')).toMatchObject([{ eurValue: 1600 }]);
  });
});

describe('listRangePoints', () => {
  const series = {
    dailyPoints: [400, 40, 5, 2, 0].map((dayCount) => buildPoint(dayCount * DAY_MS)),
    intradayPoints: [49, 3].map((hourCount) => buildPoint(hourCount * HOUR_MS)),
    latestPoint: buildPoint(0),
  };

  test.each([
    ['1D', [3, 0]],
    ['1W', [120, 49, 3, 0]],
    ['1M', [120, 48, 0]],
    ['1Y', [960, 120, 48, 0]],
    ['All', [9600, 960, 120, 48, 0]],
  ])('%s has the points that are %j hours old', (range, expectedAges) => {
    const points = listRangePoints({ ...series, range });

    expect(points.map(({ timeMs }) => (NOW_MS - timeMs) / HOUR_MS)).toEqual(expectedAges);
  });
});

describe('calculateDayChangePct', () => {
  test("compares with the previous close, not with today's point", () => {
    const dailyPoints = [buildPoint(3 * DAY_MS, 100), buildPoint(0, 101)];

    expect(calculateDayChangePct(dailyPoints, buildPoint(0, 102))).toBeCloseTo(2);
  });

  test('is null when the last close is weeks old', () => {
    expect(calculateDayChangePct([buildPoint(20 * DAY_MS)], buildPoint(0))).toBeNull();
  });
});

test('omitExpiredBuckets drops only intraday buckets past retention', () => {
  const buckets = omitExpiredBuckets({
    oldDaily: { kind: 'daily', updatedAt: 1 },
    oldIntraday: { kind: 'intraday', updatedAt: NOW_MS - 11 * DAY_MS },
    newIntraday: { kind: 'intraday', updatedAt: NOW_MS },
  });

  expect(Object.keys(buckets)).toEqual(['oldDaily', 'newIntraday']);
});

describe('parsePriceCsv', () => {
  test('dates a monthly average on the 15th', () => {
    expect(parsePriceCsv('date,value\n1960-01,35', TODAY)).toEqual([
      { date: '1960-01-15', value: 35 },
    ]);
  });

  test('reads a file saved by Excel', () => {
    const text = '\ufeffDate,Value\r\n"1999-01-04","1.1789"\r\n,\r\n';

    expect(parsePriceCsv(text, TODAY)).toEqual([{ date: '1999-01-04', value: 1.1789 }]);
  });

  test.each([
    ['', 'line 1: the header'],
    ['date,value\n2020-02-30,1', 'line 2: date must be'],
    ['date,value\n2027-01-09,1', 'line 2: date must be'],
    ['date,value\n2020-01-02,1,5', 'line 2: a row must have two cells'],
    ['date,value\n2020-01-02,', 'line 2: value must be'],
    ['date,value\n2020-01-15,1\n\n2020-01,2', 'line 4: date must be unique'],
  ])('rejects %j', (text, expectedMessage) => {
    expect(() => parsePriceCsv(text, TODAY)).toThrow(expectedMessage);
  });

  test('every value reaches the history rows unchanged', () => {
    const values = fc.array(fc.double({ min: 1e-6, max: 1e7, noNaN: true }));

    fc.assert(
      fc.property(values, (prices) => {
        const lines = prices.map((price, index) => `${addDays('2019-12-01', index * 20)},${price}`);
        const csvRows = parsePriceCsv(['date,value', ...lines].join('\n'), TODAY);
        const rows = listHistoryRows(Object.values(buildDailyUpdates('gold', csvRows)));
        expect(rows.map((row) => row.values.gold)).toEqual(prices);
      }),
    );
  });
});
