import { buildWidgetPrice } from '../../core/widget/widgetPrice.js';
import {
  getWidgetPlanEnd,
  hasPlanEnded,
  summarizeHoldings,
} from '../../core/widget/widgetValue.js';
import { createSelector } from './createSelector.js';
import { selectNowMs } from './deviceSlice.js';
import { selectActiveItemCount, selectActiveItems, selectSettings } from './portfolioSelectors.js';
import { selectLanguage, selectPreferences } from './preferencesSlice.js';
import { selectPriceSeries, selectQuotes } from './priceSelectors.js';
import { selectAccount, selectIsPortfolioLoaded, selectReplica } from './replicaSlice.js';
import { selectUserId } from './sessionSlice.js';

function selectPlanEnd(state) {
  const account = selectAccount(state);
  return account && getWidgetPlanEnd(account, selectReplica(state).lastSyncedAt);
}

/** Returns the state to publish, or null while a signed-in user's data is not loaded. */
export function selectWidgetState(state) {
  if (!selectUserId(state)) {
    return 'signedOut';
  }
  if (!selectIsPortfolioLoaded(state) || !selectAccount(state)) {
    return null;
  }
  if (hasPlanEnded(selectPlanEnd(state), selectNowMs(state))) {
    return 'locked';
  }
  const { areAmountsHidden, areWidgetAmountsHidden } = selectPreferences(state);
  if (areAmountsHidden || areWidgetAmountsHidden) {
    return 'hidden';
  }
  return selectActiveItemCount(state) === 0 ? 'empty' : 'value';
}

const selectHoldings = createSelector([selectActiveItems, selectSettings], summarizeHoldings);

const selectPrice = createSelector(
  [selectQuotes, (state) => selectPriceSeries(state, 'gold').dailyPoints],
  buildWidgetPrice,
);

/** Every input of the published value that the store holds. */
export const selectWidgetInputs = createSelector(
  [
    selectWidgetState,
    // Summing is skipped in the states that publish no holdings.
    (state) => (selectWidgetState(state) === 'value' ? selectHoldings(state) : null),
    (state) => selectPreferences(state).widgetValueKind,
    (state) => selectSettings(state).currency,
    selectLanguage,
    selectPrice,
    selectPlanEnd,
  ],
  (state, holdings, valueKind, currency, language, price, planEndsAt) => ({
    state,
    holdings,
    valueKind,
    currency,
    language,
    price,
    planEndsAt,
  }),
);
