import { roundToCents } from '../money/cents.js';
import { calculateUnitCostEur } from './itemValue.js';

/** Returns the realized result of `sale` in euro cents, at the rate of the sale date. */
export function calculateSaleGain(sale, item) {
  const proceedsCents = roundToCents(sale.proceeds / (sale.currencyUnitsPerEur ?? 1));
  const costCents = roundToCents(calculateUnitCostEur(item) * sale.quantity);
  return { proceedsCents, costCents, gainCents: proceedsCents - costCents };
}

export function calculateRealizedGainCents(sales, itemsById) {
  return sales.reduce(
    (sum, sale) => sum + calculateSaleGain(sale, itemsById[sale.itemId]).gainCents,
    0,
  );
}
