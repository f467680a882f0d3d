const NUMBER_FORMATS = {
  '.': { groupSeparator: ',', pattern: /^-?(\d*|[1-9]\d{0,2}(,\d{3})+)(\.\d*)?$/ },
  ',': { groupSeparator: '.', pattern: /^-?(\d*|[1-9]\d{0,2}(\.\d{3})+)(,\d*)?$/ },
};

/** Parses `text` strictly in the format of `decimalSeparator`. Returns NaN if it does not match. */
export function parseDecimal(text, decimalSeparator) {
  const { groupSeparator, pattern } = NUMBER_FORMATS[decimalSeparator];
  if (text === '' || !pattern.test(text)) {
    return NaN;
  }
  return Number(text.replaceAll(groupSeparator, '').replace(decimalSeparator, '.'));
}

/**
 * Parses a form field. Returns null if it is blank and NaN if it is not a number. Either decimal
 * separator is accepted, because the keypad follows the device's region, not the app's language.
 * `decimalSeparator` decides only text that is valid in both formats, such as "1.234".
 */
export function parseDecimalInput(text, decimalSeparator) {
  const compactText = text.replace(/\s/g, '');
  if (compactText === '') {
    return null;
  }
  const value = parseDecimal(compactText, decimalSeparator);
  return Number.isNaN(value)
    ? parseDecimal(compactText, NUMBER_FORMATS[decimalSeparator].groupSeparator)
    : value;
}

/**
 * Parses a weight, purity or exchange rate field. These commonly have three decimals ("7.988"),
 * so a single separator is always the decimal one.
 */
export function parseMeasurementInput(text) {
  return parseDecimalInput(text, text.includes(',') ? ',' : '.');
}

/** Formats `value` for a form field, without grouping, so that it parses back. */
export function formatDecimalInput(value, decimalSeparator, maximumFractionDigits = 2) {
  if (value === null) {
    return '';
  }
  return String(Number(value.toFixed(maximumFractionDigits))).replace('.', decimalSeparator);
}
