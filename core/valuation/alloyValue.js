import {
  MAX_WEIGHT_GRAMS,
  collectErrors,
  validatePositiveNumber,
} from '../items/fieldValidators.js';
import { formatDecimalInput, parseMeasurementInput } from '../text/decimal.js';
import { interpretPurity } from '../units/purity.js';
import { convertTroyOuncesToGrams } from '../units/weight.js';
import { calculateItemValue } from './itemValue.js';

export const COMMON_KARATS = [24, 22, 21.6, 18, 14, 9];

/** Formats `purity` in thousandths, as a hallmark does: 0.75 gives "750". */
export function formatFineness(purity, decimalSeparator) {
  return formatDecimalInput(purity * 1000, decimalSeparator);
}

/**
 * Parses the purity calculator's fields. `weightUnit` is 'grams' or 'troyOunces'. A field that is
 * invalid, or a blank weight, gives null.
 */
export function parseAlloyInput({ finenessText, weightText, weightUnit }) {
  const fineness = parseMeasurementInput(finenessText);
  const purity = fineness && interpretPurity(fineness);
  const weight = parseMeasurementInput(weightText);
  const weightGrams =
    weight && weightUnit === 'troyOunces' ? convertTroyOuncesToGrams(weight) : weight;
  const errors = collectErrors({
    fineness: purity > 1 ? 'purityTooHigh' : validatePositiveNumber(purity, 1),
    weight: weight !== null && validatePositiveNumber(weightGrams, MAX_WEIGHT_GRAMS),
  });
  return {
    errors,
    purity: errors.fineness ? null : purity,
    weightGrams: errors.weight ? null : weightGrams,
  };
}

/** Values `weightGrams` of an alloy as a custom item of that weight and purity is valued. */
export function calculateAlloyValue({ weightGrams, purity }, pricing) {
  const fineGoldGrams = weightGrams * purity;
  const { marketValueCents, saleValueCents } = calculateItemValue(
    { fineGoldGrams, quantityRemaining: 1 },
    pricing,
  );
  return { fineGoldGrams, marketValueCents, saleValueCents };
}
