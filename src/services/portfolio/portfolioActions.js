// Each action resolves once its mutation is on disk, online or offline.
import { AppError } from '../../../core/errors/appError.js';
import { ITEM_FIELD_DEFAULTS, pickFields } from '../../../core/items/item.js';
import { canDeleteItem } from '../../../core/sync/itemMutations.js';
import { getChangedFields } from '../../../core/sync/mutationResults.js';
import { applyCreateSale } from '../../../core/sync/saleMutations.js';
import { selectItems, selectRecords, selectSettings } from '../../store/portfolioSelectors.js';
import { selectIsPortfolioLoaded } from '../../store/replicaSlice.js';

/** Resolves to the new item's id. */
export async function addItem({ mutationQueue, createId }, fields) {
  const itemId = createId();
  await mutationQueue.enqueueMutation('createItem', {
    itemId,
    fields: pickFields(fields, ITEM_FIELD_DEFAULTS),
  });
  return itemId;
}

/** Sends only the entries of `fields` that differ from `item`, the version that the user edited. */
export async function updateItem({ mutationQueue }, item, fields) {
  const changedFields = getChangedFields(item, fields);
  if (Object.keys(changedFields).length > 0) {
    await mutationQueue.enqueueMutation('updateItem', { itemId: item.id, fields: changedFields });
  }
}

/** Resolves to a function that undoes the deletion if it is called within `undoTimeoutMs`. */
export async function deleteItem({ mutationQueue }, itemId, { undoTimeoutMs } = {}) {
  const options = { replayDelayMs: undoTimeoutMs };
  const mutation = await mutationQueue.enqueueMutation('deleteItem', { itemId }, options);
  return () => mutationQueue.removeMutation(mutation);
}

/** Items with sales are kept. Resolves to `{ deletedCount, keptCount }`. */
export async function deleteItems({ mutationQueue }, items) {
  const itemIds = items.filter(canDeleteItem).map((item) => item.id);
  if (itemIds.length > 0) {
    await mutationQueue.enqueueMutation('deleteItems', { itemIds });
  }
  return countDeletions(items);
}

export async function recordSale(services, itemId, fields, saleId = services.createId()) {
  await services.mutationQueue.enqueueMutation('createSale', { saleId, itemId, fields });
}

/**
 * Records the sales of one payment, or none if one of them is invalid. Their ids derive from
 * `paymentId`, so a retry repeats none.
 */
export async function recordSales(services, paymentId, sales) {
  const payloads = sales.map((fields, index) => ({
    saleId: `${paymentId}-${index}`,
    itemId: fields.itemId,
    fields,
  }));
  for (const payload of payloads) {
    const { rejectionCode } = applyCreateSale(selectRecords(services.store.getState()), {
      payload,
    });
    if (rejectionCode) {
      throw new AppError(
        rejectionCode,
        `sale ${payload.saleId} was rejected with ${rejectionCode}`,
      );
    }
  }
  for (const { itemId, fields, saleId } of payloads) {
    await recordSale(services, itemId, fields, saleId);
  }
}

export async function deleteSale({ mutationQueue }, sale) {
  await mutationQueue.enqueueMutation('deleteSale', { saleId: sale.id, itemId: sale.itemId });
}

/** `source` is 'spreadsheet' or 'invoice_ai'; each row holds item fields. Resolves to the batch id. */
export async function importItems({ mutationQueue, createId }, { source, fileName = null, rows }) {
  const batchId = createId();
  await mutationQueue.enqueueMutation('importItems', { batchId, source, fileName, rows });
  return batchId;
}

/** Items with sales are kept. Resolves to `{ deletedCount, keptCount }`. */
export async function undoImport({ mutationQueue, store }, batchId) {
  const batchItems = selectItems(store.getState()).filter((item) => item.importBatchId === batchId);
  await mutationQueue.enqueueMutation('undoImport', { batchId });
  return countDeletions(batchItems);
}

export async function updateSettings({ mutationQueue, store }, fields) {
  const state = store.getState();
  // Before the first sync the store holds the defaults, not the account's settings.
  const changedFields = selectIsPortfolioLoaded(state)
    ? getChangedFields(selectSettings(state), fields)
    : fields;
  if (Object.keys(changedFields).length > 0) {
    await mutationQueue.enqueueMutation('updateSettings', { fields: changedFields });
  }
}

function countDeletions(items) {
  const deletedCount = items.filter(canDeleteItem).length;
  return { deletedCount, keptCount: items.length - deletedCount };
}
