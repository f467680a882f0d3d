import { CHUNK_SIZE, countBulkEntries, getChunkPayload } from '../../../core/sync/bulkChunks.js';
import { waitForListeners } from './subscribeToRecords.js';

// Longer than the function's own 60 s, so that a retry never overlaps the call before it.
const CHUNK_TIMEOUT_MS = 70_000;

const REJECTION_CODES = ['premiumRequired', 'itemLimitReached', 'invalidItem', 'invalidArgument'];

/**
 * Sends the chunk of a bulk mutation that follows `mutation.progress`. The written records arrive
 * through the listeners, so the last chunk waits for them and its `changes` are empty.
 */
export async function commitBulkChunk({ firestore, callFunction }, mutation) {
  const { type, userId, updatedAt } = mutation;
  const { sentCount = 0, keptCount = 0 } = mutation.progress ?? {};
  const data = { userId, updatedAt, ...getChunkPayload(mutation, sentCount) };
  try {
    const response = await callFunction(type, data, { timeoutMs: CHUNK_TIMEOUT_MS });
    const progress = {
      sentCount: sentCount + CHUNK_SIZE,
      keptCount: keptCount + (response.keptCount ?? 0),
    };
    if (progress.sentCount < countBulkEntries(mutation)) {
      return { progress };
    }
    await waitForListeners(firestore, userId);
    return progress.keptCount > 0 ? { rejectionCode: 'someItemsKept' } : { changes: {} };
  } catch (error) {
    if (REJECTION_CODES.includes(error.code)) {
      return { rejectionCode: error.code };
    }
    throw error;
  }
}
