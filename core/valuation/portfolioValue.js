import { getSellSpreadPct } from '../settings/settings.js';
import { calculateGainPct, calculateItemValue, hasKnownCost } from './itemValue.js';

/**
 * Sums the rounded values of `items`, so that a list of items adds up to its total.
 * `gainPct` excludes items with an unknown cost; `unknownCostGainCents` is their part of the gain.
 * `spreadAdjustedGrams` times a price is the sale value at that price.
 */
export function calculatePortfolioValue(items, { eurPerGram, settings }) {
  let marketValueCents = 0;
  let saleValueCents = 0;
  let costCents = 0;
  let unknownCostGainCents = 0;
  let fineGoldGrams = 0;
  let spreadAdjustedGrams = 0;

  for (const item of items) {
    const sellSpreadPct = getSellSpreadPct(settings, item.typeId);
    const value = calculateItemValue(item, { eurPerGram, sellSpreadPct });
    const heldGrams = item.fineGoldGrams * item.quantityRemaining;
    marketValueCents += value.marketValueCents;
    saleValueCents += value.saleValueCents;
    costCents += value.costCents;
    fineGoldGrams += heldGrams;
    spreadAdjustedGrams += heldGrams * (1 - sellSpreadPct / 100);
    if (!hasKnownCost(item)) {
      unknownCostGainCents += value.gainCents;
    }
  }

  const gainCents = saleValueCents - costCents;
  return {
    marketValueCents,
    saleValueCents,
    costCents,
    gainCents,
    gainPct: calculateGainPct({ gainCents: gainCents - unknownCostGainCents, costCents }),
    unknownCostGainCents,
    fineGoldGrams,
    spreadAdjustedGrams,
    breakEvenEurPerGram: spreadAdjustedGrams > 0 ? costCents / 100 / spreadAdjustedGrams : null,
  };
}
