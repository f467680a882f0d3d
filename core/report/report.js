import { calculateTypeBreakdown } from '../charts/typeBreakdown.js';
import { buildValueSeries } from '../charts/valueSeries.js';
import { getSellSpreadPct } from '../settings/settings.js';
import { calculatePortfolioValue } from '../valuation/portfolioValue.js';

/**
 * Returns the figures of a report on the non-empty, active `items`. `price` is the result of
 * getMetalPrice, and `pricePoints` is the whole daily history with the latest price last.
 */
export function calculateReport({ items, sales, settings, price, pricePoints, today }) {
  const itemIds = new Set(items.map((item) => item.id));
  const [firstPurchaseDate] = items.map((item) => item.purchaseDate).sort();
  const sellSpreadPcts = new Set(items.map((item) => getSellSpreadPct(settings, item.typeId)));
  const trendPoints = buildValueSeries({
    items,
    sales: sales.filter((sale) => itemIds.has(sale.itemId)),
    prices: pricePoints.filter(({ date }) => date >= firstPurchaseDate),
  });
  return {
    items,
    settings,
    price,
    today,
    totals: calculatePortfolioValue(items, { eurPerGram: price.eurPerGram, settings }),
    totalQuantity: items.reduce((sum, item) => sum + item.quantityRemaining, 0),
    sellSpreadPcts: [...sellSpreadPcts].sort((left, right) => left - right),
    typeBreakdown: calculateTypeBreakdown(items),
    trendPoints,
    isHistoryIncomplete: trendPoints.length >= 2 && pricePoints[0].date > firstPurchaseDate,
  };
}
