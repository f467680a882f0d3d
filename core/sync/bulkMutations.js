import { createItem } from '../items/item.js';
import { canDeleteItem, markItemDeleted } from './itemMutations.js';
import { NO_CHANGES } from './mutationResults.js';

/** These go through callables, because they write more documents than the rules can check. */
export const BULK_MUTATION_TYPES = ['importItems', 'deleteItems', 'undoImport'];

/** The id is derived from the row's position, so a resumed import creates no duplicates. */
export function getImportedItemId(batchId, rowIndex) {
  return `${batchId}-${rowIndex}`;
}

/** `payload` is `{ batchId, source, fileName, rows }`; each row holds the fields of one item. */
export function applyImportItems({ items, importBatches }, { userId, updatedAt, payload }) {
  const { batchId, source, fileName, rows } = payload;
  const batch = importBatches[batchId] ?? {
    id: batchId,
    userId,
    source,
    fileName,
    rowCount: rows.length,
    createdAt: updatedAt,
    undone: false,
  };
  if (batch.undone) {
    return NO_CHANGES;
  }
  const newItems = [];
  rows.forEach((fields, rowIndex) => {
    const id = getImportedItemId(batchId, rowIndex);
    if (!items[id]) {
      newItems.push(
        createItem({ id, userId, fields, createdAt: updatedAt, importBatchId: batchId }),
      );
    }
  });
  return { changes: { items: newItems, importBatches: [batch] } };
}

export function applyDeleteItems({ items }, { updatedAt, payload: { itemIds } }) {
  const selectedItems = itemIds.map((itemId) => items[itemId]).filter(Boolean);
  return { changes: { items: markUnsoldItemsDeleted(selectedItems, updatedAt) } };
}

export function applyUndoImport({ items, importBatches }, { updatedAt, payload: { batchId } }) {
  const batch = importBatches[batchId];
  if (!batch) {
    return NO_CHANGES;
  }
  const batchItems = Object.values(items).filter((item) => item.importBatchId === batchId);
  return {
    changes: {
      items: markUnsoldItemsDeleted(batchItems, updatedAt),
      importBatches: [{ ...batch, undone: true }],
    },
  };
}

function markUnsoldItemsDeleted(items, deletedAt) {
  return items
    .filter((item) => !item.deletedAt && canDeleteItem(item))
    .map((item) => markItemDeleted(item, deletedAt));
}
