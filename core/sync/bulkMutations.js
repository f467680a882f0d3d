import { createItem } from '../items/item.js';
import { canDeleteItem, markItemDeleted } from './itemMutations.js';
import { NO_CHANGES } from './mutationResults.js';

/** The Premium feature that an import from each source needs. */
export const IMPORT_FEATURES_BY_SOURCE = {
  spreadsheet: 'spreadsheetImport',
  invoice_ai: 'invoiceScan',
};

/** The id is derived from the row's position, so a resumed import creates no duplicates. */
export function getImportedItemId(batchId, rowIndex) {
  return `${batchId}-${rowIndex}`;
}

/**
 * `payload` is `{ batchId, source, fileName, rows }`; each row holds the fields of one item.
 * A chunk also has `startIndex` and `totalCount`.
 */
export function applyImportItems({ items, importBatches }, { userId, updatedAt, payload }) {
  const { batchId, source, fileName, rows, startIndex = 0, totalCount = rows.length } = payload;
  const batch = importBatches[batchId] ?? {
    id: batchId,
    userId,
    source,
    fileName,
    rowCount: totalCount,
    createdAt: updatedAt,
    undone: false,
  };
  if (batch.undone) {
    return NO_CHANGES;
  }
  const newItems = [];
  rows.forEach((fields, index) => {
    const rowIndex = startIndex + index;
    const id = getImportedItemId(batchId, rowIndex);
    if (!items[id] && rowIndex < batch.rowCount) {
      newItems.push(
        createItem({ id, userId, fields, createdAt: updatedAt, importBatchId: batchId }),
      );
    }
  });
  return { changes: { items: newItems, importBatches: [batch] } };
}

/** Also returns `keptCount`, the number of items that have a sale or a later edit. */
export function applyDeleteItems({ items }, { updatedAt, payload: { itemIds } }) {
  const selectedItems = [...new Set(itemIds)]
    .map((itemId) => items[itemId])
    .filter((item) => item && !item.deletedAt);
  const deletedItems = markUnsoldItemsDeleted(
    selectedItems.filter((item) => item.updatedAt < updatedAt),
    updatedAt,
  );
  return {
    changes: { items: deletedItems },
    keptCount: selectedItems.length - deletedItems.length,
  };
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
