export { calculateItemValue } from './valuation/itemValue.js';
