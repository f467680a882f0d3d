import { planRestore } from '../../core/backup/planRestore.js';
import { createSelector } from './createSelector.js';
import { selectItemsById, selectSettings } from './portfolioSelectors.js';

/** `selectRestorePlan(state, backup)` returns the result of planRestore for the current view. */
export const selectRestorePlan = createSelector(
  [
    (state, backup) => backup,
    selectItemsById,
    (state) => state.replica.attachments,
    (state) => state.replica.priceAlerts,
    selectSettings,
  ],
  (backup, itemsById, attachmentsById, alertsById, settings) =>
    planRestore(backup, { itemsById, attachmentsById, alertsById, settings }),
);

export const selectAttachmentCount = (state) => Object.keys(state.replica.attachments).length;
