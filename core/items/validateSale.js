import {
  MAX_AMOUNT,
  collectErrors,
  validateCurrency,
  validateDate,
  validateExchangeRate,
  validateNonNegativeNumber,
  validateOptionalText,
  validateQuantity,
} from './fieldValidators.js';

/** Returns `{ [field]: errorCode }`, empty when `sale` can be recorded against `item`. */
export function validateSale(sale, item, { today } = {}) {
  return collectErrors({
    quantity:
      validateQuantity(sale.quantity) ??
      (sale.quantity > item.quantityRemaining ? 'exceedsRemaining' : undefined),
    date:
      validateDate(sale.date, today) ??
      (sale.date < item.purchaseDate ? 'beforePurchase' : undefined),
    proceeds: validateNonNegativeNumber(sale.proceeds, MAX_AMOUNT),
    currency: validateCurrency(sale.currency, sale.date),
    currencyUnitsPerEur: validateExchangeRate(sale.currencyUnitsPerEur, sale.currency),
    buyer: validateOptionalText(sale.buyer),
  });
}
