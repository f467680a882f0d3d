export { buildValueSeries } from './charts/valueSeries.js';
export { calculateTaxSummary } from './tax/taxSummary.js';
export { calculateItemValue } from './valuation/itemValue.js';
