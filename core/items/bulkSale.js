import { roundToCents, splitCents } from '../money/cents.js';
import { collectErrors, hasErrors } from './fieldValidators.js';
import { validateSale } from './validateSale.js';

export const MAX_BULK_SALE_ITEM_COUNT = 200;

/**
 * Splits one payment into a sale per line, by fine weight. `lines` is `[{ item, quantity }]`, and
 * `payment` holds the other sale fields, with the total as `proceeds`.
 */
export function splitSale(lines, payment) {
  const weights = lines.map(({ item, quantity }) => item.fineGoldGrams * quantity);
  const partsCents = splitCents(roundToCents(payment.proceeds), weights);
  return lines.map(({ item, quantity }, index) => ({
    ...payment,
    itemId: item.id,
    quantity,
    proceeds: partsCents[index] / 100,
  }));
}

/** Returns the payment's errors by field and, under `quantities`, the lines' errors by item id. */
export function validateSaleLines(lines, payment, { today }) {
  const errors = {};
  const quantityErrors = {};
  for (const { item, quantity } of lines) {
    const { quantity: quantityError, ...paymentErrors } = validateSale(
      { ...payment, quantity },
      item,
      { today },
    );
    Object.assign(errors, paymentErrors);
    quantityErrors[item.id] = quantityError;
  }
  const quantities = collectErrors(quantityErrors);
  return hasErrors(quantities) ? { ...errors, quantities } : errors;
}
