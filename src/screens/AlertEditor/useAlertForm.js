import { useFormik } from 'formik';
import {
  convertPriceToUnit,
  getFractionDigits,
  roundMarketPrice,
} from '../../../core/alerts/alertPrices.js';
import { validatePriceAlert } from '../../../core/alerts/priceAlert.js';
import {
  formatDecimalInput,
  parseDecimalInput,
  parseMeasurementInput,
} from '../../../core/text/decimal.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useMetalPrice } from '../../hooks/usePrices.js';

/** Holds the editor's values. `fields` is their parsed form, and `submitFields` resolves to it if valid. */
export function useAlertForm({ alert, metal = 'gold' }) {
  const { decimalSeparator, displayCurrency } = useFormatters();
  const defaultUnit = displayCurrency === 'USD' ? 'usd_oz' : 'eur_g';
  const initialFields = alert ?? { metal, unit: defaultUnit, direction: 'above', threshold: null };
  const formik = useFormik({
    initialValues: formatValues(initialFields, decimalSeparator),
    validate: (values) => validatePriceAlert(parseValues(values, decimalSeparator)),
    onSubmit: async (values) => parseValues(values, decimalSeparator),
  });
  const fields = parseValues(formik.values, decimalSeparator);
  const eurUsd = useMetalPrice(fields.metal)?.eurUsd;

  function updateFields(changedFields) {
    formik.setValues(formatValues({ ...fields, ...changedFields }, decimalSeparator));
  }

  function setMetal(newMetal) {
    if (newMetal !== fields.metal) {
      updateFields({ metal: newMetal, threshold: null });
    }
  }

  function setUnit(unit) {
    if (unit !== fields.unit) {
      const canConvert = fields.threshold > 0 && eurUsd;
      const threshold = canConvert ? convertPriceToUnit(fields.threshold, unit, eurUsd) : null;
      updateFields({ unit, threshold });
    }
  }

  return {
    fields,
    thresholdText: formik.values.threshold,
    thresholdErrorCode: formik.submitCount > 0 ? formik.errors.threshold : undefined,
    hasUnsavedChanges: formik.dirty && formik.values.threshold !== '',
    setMetal,
    setUnit,
    setDirection: (direction) => formik.setFieldValue('direction', direction),
    setThresholdText: (text) => formik.setFieldValue('threshold', text),
    setCondition: ({ direction, threshold }) => updateFields({ direction, threshold }),
    submitFields: formik.submitForm,
  };
}

function formatValues({ metal, unit, direction, threshold }, decimalSeparator) {
  const text = formatDecimalInput(threshold, decimalSeparator, getFractionDigits({ metal, unit }));
  return { metal, unit, direction, threshold: text };
}

function parseValues(values, decimalSeparator) {
  // With three decimals, "1.440" is never a grouped thousand.
  const threshold =
    getFractionDigits(values) === 3
      ? parseMeasurementInput(values.threshold)
      : parseDecimalInput(values.threshold, decimalSeparator);
  return { ...values, threshold: threshold && roundMarketPrice(threshold, values) };
}
