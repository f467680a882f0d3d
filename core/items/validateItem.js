import { CUSTOM_TYPE_ID, findPresetType } from '../itemTypes/itemTypes.js';
import {
  MAX_AMOUNT,
  MAX_NOTES_LENGTH,
  MAX_WEIGHT_GRAMS,
  collectErrors,
  validateCurrency,
  validateDate,
  validateExchangeRate,
  validateNonNegativeNumber,
  validateOptionalId,
  validateOptionalText,
  validatePositiveNumber,
  validateQuantity,
  validateRequiredText,
} from './fieldValidators.js';
import { ORIGINS } from './item.js';

/** Returns `{ [field]: errorCode }`, empty when `fields` is valid. */
export function validateItem(fields, { today, quantitySold = 0, firstSaleDate } = {}) {
  return collectErrors({
    typeId: validateTypeId(fields.typeId),
    name: validateRequiredText(fields.name),
    grossWeightGrams: validatePositiveNumber(fields.grossWeightGrams, MAX_WEIGHT_GRAMS),
    purity: fields.purity > 1 ? 'purityTooHigh' : validatePositiveNumber(fields.purity, 1),
    fineGoldGrams: validatePositiveNumber(fields.fineGoldGrams, MAX_WEIGHT_GRAMS),
    quantity: validateItemQuantity(fields.quantity, quantitySold),
    purchaseDate:
      validateDate(fields.purchaseDate, today) ??
      (fields.purchaseDate > firstSaleDate ? 'afterFirstSale' : undefined),
    unitPrice: validateUnitPrice(fields),
    totalFees: validateNonNegativeNumber(fields.totalFees, MAX_AMOUNT),
    currency: validateCurrency(fields.currency, fields.purchaseDate),
    currencyUnitsPerEur: validateExchangeRate(fields.currencyUnitsPerEur, fields.currency),
    origin: ORIGINS.includes(fields.origin) ? undefined : 'invalid',
    seller: validateOptionalText(fields.seller),
    invoiceNumber: validateOptionalText(fields.invoiceNumber),
    storageLocation: validateOptionalText(fields.storageLocation),
    notes: validateOptionalText(fields.notes, MAX_NOTES_LENGTH),
    photoId: validateOptionalId(fields.photoId),
    documentId: validateOptionalId(fields.documentId),
  });
}

function validateTypeId(typeId) {
  return typeId === CUSTOM_TYPE_ID || findPresetType(typeId) ? undefined : 'typeRequired';
}

function validateItemQuantity(quantity, quantitySold) {
  return validateQuantity(quantity) ?? (quantity < quantitySold ? 'belowQuantitySold' : undefined);
}

function validateUnitPrice({ unitPrice, origin }) {
  if (unitPrice === null && origin !== 'purchase') {
    return undefined;
  }
  return validatePositiveNumber(unitPrice, MAX_AMOUNT);
}
