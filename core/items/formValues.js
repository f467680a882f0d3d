// Converts between record fields and the text of the item and sale forms.
import { CUSTOM_TYPE_ID, findPresetType, getCustomFields } from '../itemTypes/itemTypes.js';
import { FIXED_UNITS_PER_EUR } from '../money/currencies.js';
import { formatDecimalInput, parseDecimalInput, parseMeasurementInput } from '../text/decimal.js';
import { interpretPurity } from '../units/purity.js';
import { convertTroyOuncesToGrams } from '../units/weight.js';
import { isCalendarDate } from '../dates/calendarDate.js';

export const MEASUREMENT_FRACTION_DIGITS = 5;

const TEXT_FIELDS = ['name', 'seller', 'invoiceNumber', 'storageLocation', 'notes'];

export function createItemFormValues(fields, decimalSeparator) {
  const formatValue = (value, fractionDigits) =>
    formatDecimalInput(Number.isFinite(value) ? value : null, decimalSeparator, fractionDigits);
  return {
    ...Object.fromEntries(TEXT_FIELDS.map((field) => [field, fields[field] ?? ''])),
    typeId: fields.typeId,
    grossWeightGrams: formatValue(fields.grossWeightGrams, MEASUREMENT_FRACTION_DIGITS),
    weightUnit: 'grams',
    purity: formatValue(fields.purity, MEASUREMENT_FRACTION_DIGITS),
    origin: fields.origin,
    quantity: formatValue(fields.quantity),
    purchaseDate: isCalendarDate(fields.purchaseDate) ? fields.purchaseDate : null,
    unitPrice: formatValue(fields.unitPrice),
    isTotalPrice: false,
    totalFees: formatValue(fields.totalFees || null),
    currency: fields.currency,
    currencyUnitsPerEur: formatValue(
      fields.currency === 'USD' ? fields.currencyUnitsPerEur : null,
      MEASUREMENT_FRACTION_DIGITS,
    ),
    photoId: fields.photoId,
    documentId: fields.documentId,
  };
}

/**
 * Returns the item fields that `values` describe. The form shows rounded numbers, so a field whose
 * inputs are untouched keeps its exact value from `initialFields`.
 */
export function parseItemFormValues(values, { initialFields, decimalSeparator }) {
  const initialValues = createItemFormValues(initialFields, decimalSeparator);
  const isUntouched = (...names) => names.every((name) => values[name] === initialValues[name]);
  const readField = (name, parseText) =>
    isUntouched(name) ? initialFields[name] : parseText(values[name]);
  const parseAmount = (text) => parseAmountInput(text, decimalSeparator);

  const quantity = parseDecimalInput(values.quantity, decimalSeparator);
  const price = values.unitPrice === '' ? null : readField('unitPrice', parseAmount);
  const { grossWeightGrams, purity, fineGoldGrams } =
    isUntouched('typeId', 'grossWeightGrams', 'weightUnit', 'purity') && initialFields.fineGoldGrams
      ? initialFields
      : parseWeightFields(values);

  return {
    ...Object.fromEntries(TEXT_FIELDS.map((field) => [field, readField(field, parseOptionalText)])),
    typeId: values.typeId,
    grossWeightGrams,
    purity,
    fineGoldGrams,
    origin: values.origin,
    quantity,
    purchaseDate: values.purchaseDate,
    unitPrice: values.isTotalPrice && price && quantity > 0 ? price / quantity : price,
    totalFees: values.totalFees.trim() === '' ? 0 : readField('totalFees', parseAmount),
    currency: values.currency,
    currencyUnitsPerEur: isUntouched('currency', 'currencyUnitsPerEur')
      ? initialFields.currencyUnitsPerEur
      : parseExchangeRate(values),
    photoId: values.photoId,
    documentId: values.documentId,
  };
}

/** Returns the fields that the sales of one payment share. */
export function parsePaymentFormValues(values, decimalSeparator) {
  return {
    date: values.date,
    proceeds: parseAmountInput(values.proceeds, decimalSeparator),
    currency: values.currency,
    currencyUnitsPerEur: parseExchangeRate(values),
    buyer: parseOptionalText(values.buyer),
  };
}

function parseOptionalText(text) {
  return text.trim() || null;
}

// Money has at most two decimals, so the separator in "1.500" or "1,500" groups thousands.
function parseAmountInput(text, decimalSeparator) {
  const isGroupedInteger = /^[1-9]\d{0,2}[.,]\d{3}$/.test(text.trim());
  return parseDecimalInput(isGroupedInteger ? text.replace(/[.,]/, '') : text, decimalSeparator);
}

function parseExchangeRate({ currency, currencyUnitsPerEur }) {
  return FIXED_UNITS_PER_EUR[currency] ?? parseMeasurementInput(currencyUnitsPerEur);
}

function parseWeightFields({ typeId, grossWeightGrams, weightUnit, purity }) {
  if (typeId !== CUSTOM_TYPE_ID) {
    return findPresetType(typeId) ?? {};
  }
  const weight = parseMeasurementInput(grossWeightGrams);
  return getCustomFields({
    grossWeightGrams:
      weight && weightUnit === 'troyOunces' ? convertTroyOuncesToGrams(weight) : weight,
    purity: interpretPurity(parseMeasurementInput(purity)),
  });
}
