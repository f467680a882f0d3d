import { buildHoldingsTimeline } from '../../core/charts/valueSeries.js';
import { calculateSalesTotal } from '../../core/valuation/saleGain.js';
import { createSelector } from './createSelector.js';
import { selectItems, selectItemsById, selectSales } from './portfolioSelectors.js';

export const selectHoldingsTimeline = createSelector([selectItems, selectSales], (items, sales) =>
  buildHoldingsTimeline({ items, sales }),
);

/** The proceeds, cost and gain of all sales, or null when there is none. */
export const selectSalesTotal = createSelector(
  [selectSales, selectItemsById],
  (sales, itemsById) => (sales.length > 0 ? calculateSalesTotal(sales, itemsById) : null),
);
