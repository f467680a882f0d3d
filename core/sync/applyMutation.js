import { applyDeleteItems, applyImportItems, applyUndoImport } from './bulkMutations.js';
import { applyCreateItem, applyDeleteItem, applyUpdateItem } from './itemMutations.js';
import { applyRestoreBackup } from './restoreMutation.js';
import { applyCreateSale, applyDeleteSale } from './saleMutations.js';
import { applyUpdateSettings } from './settingsMutations.js';

const HANDLERS_BY_TYPE = {
  createItem: applyCreateItem,
  updateItem: applyUpdateItem,
  deleteItem: applyDeleteItem,
  createSale: applyCreateSale,
  deleteSale: applyDeleteSale,
  updateSettings: applyUpdateSettings,
  importItems: applyImportItems,
  deleteItems: applyDeleteItems,
  undoImport: applyUndoImport,
  restoreBackup: applyRestoreBackup,
};

export const MUTATION_TYPES = Object.keys(HANDLERS_BY_TYPE);

/**
 * Computes the effect of a mutation, for both the optimistic view and the Firestore transaction.
 *
 * `records` is `{ items, sales, importBatches, settings }`, the collections keyed by id.
 * `mutation` is `{ id, userId, type, updatedAt, payload }`.
 * Returns `{ rejectionCode }`, or `{ changes }` with an array of records per changed collection.
 * A mutation that `records` already reflects gives empty `changes`, so replay is idempotent.
 */
export function applyMutation(records, mutation) {
  return HANDLERS_BY_TYPE[mutation.type](records, mutation);
}
