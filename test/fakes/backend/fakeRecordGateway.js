import { applyMutation } from '../../../core/sync/applyMutation.js';
import { isBulkMutation } from '../../../core/sync/bulkChunks.js';
import { mergeChanges } from '../../../core/sync/records.js';
import { createEmitter } from '../createEmitter.js';

/** One user's server documents in memory. With `isSyncPending`, listeners get no response. */
export function createFakeRecordGateway(initialRecords, { requireOnline, isSyncPending }) {
  const emitter = createEmitter();
  let records = initialRecords;

  function buildUpdate({ items = [], sales = [] }) {
    const { items: itemsById, sales: salesById, settings, ...replacements } = records;
    return { changes: { items, sales, settings }, replacements };
  }

  /**
   * Writes as the server would. `items`, `sales` and `importBatches` are arrays to merge, `account`
   * holds fields to merge, and any other collection is a map by id that replaces the current one.
   */
  function writeRecords({ items, sales, importBatches, settings, account, ...collections }) {
    records = { ...records, ...collections, account: { ...records.account, ...account } };
    records = mergeChanges(records, { items, sales, importBatches, settings });
    emitter.emit(buildUpdate({ items, sales }));
  }

  const gateway = {
    /** While this is set, every mutation is rejected with it. */
    rejectionCode: null,
    getRecords: () => records,
    writeRecords,

    subscribe({ onUpdate }) {
      if (!isSyncPending) {
        onUpdate(
          buildUpdate({ items: Object.values(records.items), sales: Object.values(records.sales) }),
        );
      }
      return emitter.subscribe(onUpdate);
    },

    async commitMutation(mutation) {
      // Like a request, this takes effect only after the caller's `subscribe` has returned.
      await Promise.resolve();
      requireOnline();
      const { changes, rejectionCode = gateway.rejectionCode } = applyMutation(records, mutation);
      if (rejectionCode) {
        return { rejectionCode };
      }
      records = mergeChanges(records, changes);
      emitter.emit(buildUpdate(changes));
      return { changes: isBulkMutation(mutation) ? {} : changes };
    },

    fetchLatestSnapshots: async () => records.snapshots,

    async saveSnapshot(userId, snapshot) {
      requireOnline();
      records = { ...records, snapshots: { [snapshot.date]: snapshot } };
    },
  };
  return gateway;
}
