import { createFormatters } from '../../core/format/formatters.js';
import { createSelector } from './createSelector.js';
import { selectSettings } from './portfolioSelectors.js';
import { selectLanguage } from './preferencesSlice.js';
import { selectQuotes } from './priceSelectors.js';

const selectCurrency = (state) => selectSettings(state).currency;

// In EUR the rate is unused; leaving it out keeps the formatters stable across price ticks.
const selectDisplayRate = (state) =>
  selectCurrency(state) === 'USD' ? selectQuotes(state).eurUsd?.value : undefined;

export const selectFormatters = createSelector(
  [
    selectLanguage,
    selectCurrency,
    selectDisplayRate,
    (state) => state.preferences.areAmountsHidden,
  ],
  (language, currency, eurUsd, areAmountsHidden) =>
    createFormatters({ language, currency, eurUsd, areAmountsHidden }),
);
