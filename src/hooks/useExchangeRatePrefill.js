import { MEASUREMENT_FRACTION_DIGITS } from '../../core/items/formValues.js';
import { findExchangeRate } from '../../core/prices/priceHistory.js';
import { formatDecimalInput } from '../../core/text/decimal.js';
import { useFormatters } from './useFormatters.js';
import { useDailyRows } from './usePrices.js';

/**
 * Returns a setter of a Formik form's date and `currency` that also fills `currencyUnitsPerEur` with
 * the USD rate of that date. A rate that the user typed is kept.
 */
export function useExchangeRatePrefill(form, dateField) {
  const dailyRows = useDailyRows();
  const { decimalSeparator } = useFormatters();

  function getHistoricalRateText(values) {
    const rate =
      values.currency === 'USD' && values[dateField]
        ? findExchangeRate(dailyRows, values[dateField])
        : null;
    return formatDecimalInput(rate, decimalSeparator, MEASUREMENT_FRACTION_DIGITS);
  }

  return function setValuesWithRate(changedValues) {
    const values = { ...form.values, ...changedValues };
    if (['', getHistoricalRateText(form.values)].includes(form.values.currencyUnitsPerEur)) {
      values.currencyUnitsPerEur = getHistoricalRateText(values);
    }
    form.setValues(values);
  };
}
