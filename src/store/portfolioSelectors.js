import { isActiveItem } from '../../core/items/item.js';
import { applyMutations } from '../../core/sync/records.js';
import { calculatePortfolioValue } from '../../core/valuation/portfolioValue.js';
import { createSelector } from './createSelector.js';
import { selectPendingMutations } from './mutationsSlice.js';
import { selectGoldEurPerGram } from './priceSelectors.js';
import { selectIsPortfolioLoaded } from './replicaSlice.js';

function listUndeletedRecords(recordsById) {
  return Object.values(recordsById).filter((record) => !record.deletedAt);
}

function hasSameContent(left, right) {
  return (
    left === right ||
    Object.keys({ ...left, ...right }).every(
      (key) => key === 'syncedAt' || left[key] === right[key],
    )
  );
}

// The server's confirmation of an edit changes only `syncedAt`. Keeping the previous list then
// spares every total, chart and sort a second and third calculation.
const RECORD_LIST_OPTIONS = {
  memoizeOptions: {
    resultEqualityCheck: (left, right) =>
      left.length === right.length &&
      left.every((record, index) => hasSameContent(record, right[index])),
  },
};

/** The replica with the pending mutations applied. Screens read nothing else. */
export const selectRecords = createSelector(
  [
    (state) => state.replica.items,
    (state) => state.replica.sales,
    (state) => state.replica.importBatches,
    (state) => state.replica.settings,
    selectPendingMutations,
  ],
  (items, sales, importBatches, settings, pendingMutations) =>
    applyMutations({ items, sales, importBatches, settings }, pendingMutations),
);

export const selectSettings = (state) => selectRecords(state).settings;

/** Includes deleted items. */
export const selectItemsById = (state) => selectRecords(state).items;

/** Every item that is not deleted, sold-out ones included. */
export const selectItems = createSelector(
  [selectItemsById],
  listUndeletedRecords,
  RECORD_LIST_OPTIONS,
);

export const selectActiveItems = createSelector([selectItems], (items) =>
  items.filter(isActiveItem),
);

export const selectActiveItemCount = (state) => selectActiveItems(state).length;

/** Every sale that is not deleted. */
export const selectSales = createSelector(
  [(state) => selectRecords(state).sales],
  listUndeletedRecords,
  RECORD_LIST_OPTIONS,
);

export function selectItem(state, itemId) {
  const itemsById = selectItemsById(state);
  return Object.hasOwn(itemsById, itemId) && !itemsById[itemId].deletedAt
    ? itemsById[itemId]
    : null;
}

/** The totals of the active items, or null until both the portfolio and a price are loaded. */
export const selectPortfolioValue = createSelector(
  [selectIsPortfolioLoaded, selectActiveItems, selectGoldEurPerGram, selectSettings],
  (isLoaded, activeItems, eurPerGram, settings) =>
    isLoaded && eurPerGram ? calculatePortfolioValue(activeItems, { eurPerGram, settings }) : null,
);
