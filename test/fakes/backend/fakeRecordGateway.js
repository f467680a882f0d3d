import { applyMutation } from '../../../core/sync/applyMutation.js';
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

  return {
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
      requireOnline();
      const result = applyMutation(records, mutation);
      writeRecords(result.changes ?? {});
      return result;
    },
  };
}
