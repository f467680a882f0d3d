import { createSelector } from './createSelector.js';
import { selectPendingMutations } from './mutationsSlice.js';
import { selectRecords } from './portfolioSelectors.js';

/** The import batches, newest first. `isPending` marks one whose import or undo has not synced. */
export const selectImportBatches = createSelector(
  [(state) => selectRecords(state).importBatches, selectPendingMutations],
  (batchesById, pendingMutations) => {
    const pendingBatchIds = new Set(pendingMutations.map(({ payload }) => payload.batchId));
    return Object.values(batchesById)
      .map((batch) => ({ ...batch, isPending: pendingBatchIds.has(batch.id) }))
      .sort((left, right) => right.createdAt - left.createdAt);
  },
);
