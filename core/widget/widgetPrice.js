import { getUtcDate } from '../dates/calendarDate.js';
import { roundToCents } from '../money/cents.js';
import { createPricePoint, listRangePoints } from '../prices/priceHistory.js';
import { getMetalPrice } from '../prices/quotes.js';

/**
 * Returns the gold price and its past month, or null without a quote. The app publishes this object
 * and `getLatestPrices` serves it, so a refresh with the app closed moves the price line too.
 */
export function buildWidgetPrice(quotes, dailyPoints) {
  const price = getMetalPrice(quotes, 'gold');
  if (!price) {
    return null;
  }
  const quoteTime = { date: getUtcDate(price.quotedAt), timeMs: price.quotedAt };
  const latestPoint = createPricePoint(quoteTime, price.usdPerOz, price.eurUsd);
  const points = listRangePoints({ dailyPoints, intradayPoints: [], latestPoint, range: '1M' });
  return {
    ...price,
    eurPerGramSeries: points.map((point) => roundToCents(point.eurPerGram) / 100),
    usdPerOzSeries: points.map((point) => roundToCents(point.usdValue) / 100),
  };
}
