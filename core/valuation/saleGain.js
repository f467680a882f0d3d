import { roundToCents } from '../money/cents.js';
import { calculateUnitCostEur } from './itemValue.js';

/** Returns the realized result of `sale` in euro cents, at the rate of the sale date. */
export function calculateSaleGain(sale, item) {
  const proceedsCents = roundToCents(sale.proceeds / (sale.currencyUnitsPerEur ?? 1));
  const costCents = roundToCents(calculateUnitCostEur(item) * sale.quantity);
  return { proceedsCents, costCents, gainCents: proceedsCents - costCents };
}

/** Sums calculateSaleGain over `sales`. */
export function calculateSalesTotal(sales, itemsById) {
  let proceedsCents = 0;
  let costCents = 0;
  for (const sale of sales) {
    const saleGain = calculateSaleGain(sale, itemsById[sale.itemId]);
    proceedsCents += saleGain.proceedsCents;
    costCents += saleGain.costCents;
  }
  return { proceedsCents, costCents, gainCents: proceedsCents - costCents };
}
