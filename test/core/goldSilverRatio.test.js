import { buildRatioSeries } from '../../core/prices/goldSilverRatio.js';

function buildPoint(date, usdValue) {
  return { date, timeMs: Date.parse(date), usdValue };
}

function buildSeries(dailyPoints) {
  return { dailyPoints, intradayPoints: [], latestPoint: dailyPoints.at(-1) ?? null };
}

test('the ratio is the gold price divided by the silver price', () => {
  const gold = buildSeries([buildPoint('2027-01-04', 4000)]);
  const silver = buildSeries([buildPoint('2027-01-04', 50)]);

  expect(buildRatioSeries(gold, silver).latestPoint.ratio).toBe(80);
});

test('a date that only one metal has is omitted from the history', () => {
  const gold = buildSeries([buildPoint('2027-01-04', 4000), buildPoint('2027-01-05', 4200)]);
  const silver = buildSeries([buildPoint('2027-01-05', 60), buildPoint('2027-01-06', 50)]);

  expect(buildRatioSeries(gold, silver).dailyPoints).toMatchObject([
    { date: '2027-01-05', ratio: 70 },
  ]);
});

test('there is no latest ratio without a silver quote', () => {
  const gold = buildSeries([buildPoint('2027-01-04', 4000)]);

  expect(buildRatioSeries(gold, buildSeries([])).latestPoint).toBeNull();
});
