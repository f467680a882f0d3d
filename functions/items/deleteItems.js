import { FieldPath } from 'firebase-admin/firestore';
import { getCollectionPath } from '../../core/account/documentPaths.js';
import { isRecordId } from '../../core/items/fieldValidators.js';
import { CHUNK_SIZE } from '../../core/sync/bulkChunks.js';
import { applyDeleteItems, applyUndoImport } from '../../core/sync/bulkMutations.js';
import { requireArgument } from '../callables/guards.js';
import { readMutation, requireChunk } from './bulkRequest.js';
import { indexSnapshots, runRecordTransaction } from './recordTransaction.js';

/** Deletes one chunk of items. `keptCount` is how many have a sale or a later edit. */
export function deleteItems(context, request) {
  const mutation = readMutation(context, request);
  const { itemIds } = mutation.payload;
  requireChunk(itemIds, 'itemIds');
  requireArgument(itemIds.every(isRecordId), 'itemIds must hold record ids');

  return runRecordTransaction(context, request.userId, async ({ readRecords, writeChanges }) => {
    const items = await readRecords('items', itemIds);
    const { changes, keptCount } = applyDeleteItems({ items }, mutation);
    writeChanges(items, changes);
    return { keptCount };
  });
}

/** Deletes a batch's unsold items, a chunk per transaction. A repeated call continues the work. */
export async function undoImport(context, request) {
  const mutation = readMutation(context, request);
  const { batchId } = mutation.payload;
  requireArgument(isRecordId(batchId), 'batchId must be a record id');
  const firstChunkQuery = context.firestore
    .collection(getCollectionPath(request.userId, 'items'))
    .where('importBatchId', '==', batchId)
    .where('deletedAt', '==', null)
    .orderBy(FieldPath.documentId())
    .limit(CHUNK_SIZE);

  let snapshots = await undoChunk(context, mutation, firstChunkQuery);
  while (snapshots.length === CHUNK_SIZE) {
    snapshots = await undoChunk(context, mutation, firstChunkQuery.startAfter(snapshots.at(-1)));
  }
  return {};
}

/** Resolves to the snapshots that `itemQuery` matched. */
function undoChunk(context, mutation, itemQuery) {
  return runRecordTransaction(
    context,
    mutation.userId,
    async ({ transaction, readRecords, writeChanges }) => {
      const importBatches = await readRecords('importBatches', [mutation.payload.batchId]);
      const { docs: snapshots } = await transaction.get(itemQuery);
      const items = indexSnapshots(snapshots);
      writeChanges(items, applyUndoImport({ items, importBatches }, mutation).changes);
      return snapshots;
    },
  );
}
