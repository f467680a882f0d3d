import { isBulkMutation } from '../../../core/sync/bulkChunks.js';
import { commitBulkChunk } from './commitBulkChunk.js';
import { commitMutation } from './commitMutation.js';
import { createSnapshotGateway } from './snapshotGateway.js';
import { subscribeToRecords } from './subscribeToRecords.js';

export function createRecordGateway({ firestore }, callFunction) {
  return {
    subscribe: (subscription) => subscribeToRecords(firestore, subscription),

    /**
     * Resolves to `{ changes }`, `{ rejectionCode }` or, while chunks remain, `{ progress }`.
     * Rejects only on a network or session failure, after which the mutation can be sent again.
     */
    commitMutation: (mutation) =>
      isBulkMutation(mutation)
        ? commitBulkChunk({ firestore, callFunction }, mutation)
        : commitMutation(firestore, mutation),

    ...createSnapshotGateway(firestore),
  };
}
