import { countDaysBetween } from '../dates/calendarDate.js';
import { findEntryOnDate } from '../prices/priceHistory.js';
import { calculateUnitCostEur } from './itemValue.js';

const DAYS_PER_YEAR = 365;

// Older history may hold one price a month.
const MAX_SPOT_AGE_DAYS = 31;

/** Returns how far the purchase cost was above the gold's spot value, or null if that is unknown. */
export function calculatePremiumOverSpotPct(item, dailyPoints) {
  const spotPoint = findEntryOnDate(dailyPoints, item.purchaseDate, MAX_SPOT_AGE_DAYS);
  if (item.origin !== 'purchase' || !spotPoint) {
    return null;
  }
  return (calculateUnitCostEur(item) / (item.fineGoldGrams * spotPoint.eurPerGram) - 1) * 100;
}

/** Returns the compound yearly return, or null without a cost or before a full year. */
export function calculateYearlyReturnPct({ saleValueCents, costCents }, { purchaseDate, today }) {
  const yearCount = countDaysBetween(purchaseDate, today) / DAYS_PER_YEAR;
  if (yearCount < 1 || costCents === 0) {
    return null;
  }
  return ((saleValueCents / costCents) ** (1 / yearCount) - 1) * 100;
}
