import { countDaysBetween, getUtcMidnightMs } from '../dates/calendarDate.js';
import { listRangePoints } from '../prices/priceHistory.js';
import { findLowAndHigh } from './downsample.js';
import { valueTimeline } from './valueSeries.js';

const WEEK_DAY_COUNT = 7;

/**
 * Builds the portfolio chart of `range`, from the first purchase at the earliest. Returns null when
 * there are fewer than two points. `historyStartDate` is set if prices start after that purchase.
 */
export function buildTrend({ timeline, priceSeries, range }) {
  const { latestPoint } = priceSeries;
  if (timeline.length === 0 || !latestPoint) {
    return null;
  }
  const firstPurchaseDate = timeline[0].date;
  // The last point shows today's holdings, even when the latest quote is from an earlier day.
  const lastDate = [latestPoint.date, timeline.at(-1).date].sort()[1];
  const lastPoint = { ...latestPoint, date: lastDate };
  // Gold that was first bought while the market is closed has had one price: a flat line.
  const prices =
    firstPurchaseDate > latestPoint.date
      ? [lastPoint, { ...lastPoint, timeMs: getUtcMidnightMs(lastDate) }]
      : [...listPricesSince(priceSeries, firstPurchaseDate, range).slice(0, -1), lastPoint];
  if (prices.length < 2) {
    return null;
  }

  const points = valueTimeline(timeline, prices);
  points.forEach((point, index) => {
    point.timeMs = prices[index].timeMs;
  });

  const isHistoryShort =
    range === 'All' && firstPurchaseDate < (priceSeries.dailyPoints[0] ?? points[0]).date;
  return {
    points,
    ...findLowAndHigh(points, 'marketValueCents'),
    periodGainCents: calculatePeriodGainCents(points, prices),
    historyStartDate: isHistoryShort ? points[0].date : null,
  };
}

/** Returns the range's points from `startDate` on. A start within the last week gets intraday points. */
export function listPricesSince(priceSeries, startDate, range = 'All') {
  const { latestPoint } = priceSeries;
  const isRecent = latestPoint && countDaysBetween(startDate, latestPoint.date) < WEEK_DAY_COUNT;
  const points = listRangePoints({
    ...priceSeries,
    range: isRecent && range !== '1D' ? '1W' : range,
  });
  return points.filter((point) => point.date >= startDate || point === latestPoint);
}

/** Sums the effect of each price move on the gold held before it, so purchases add no gain. */
function calculatePeriodGainCents(points, prices) {
  let gainCents = 0;
  for (let index = 1; index < points.length; index += 1) {
    const priceRatio = prices[index].eurPerGram / prices[index - 1].eurPerGram;
    gainCents += points[index - 1].marketValueCents * (priceRatio - 1);
  }
  return Math.round(gainCents);
}
