import { DEFAULT_SETTINGS } from '../../../core/settings/settings.js';
import { applyMutation } from '../../../core/sync/applyMutation.js';
import { isBulkMutation } from '../../../core/sync/bulkChunks.js';
import { getCommitResult } from '../../../core/sync/mutationResults.js';
import { mergeChanges } from '../../../core/sync/records.js';
import { buildAccount } from '../../support/builders.js';
import { createEmitter } from '../createEmitter.js';

function pickRecord(recordsById, id) {
  return recordsById[id] ? { [id]: recordsById[id] } : {};
}

/** One user's documents in memory with Firestore's `syncedAt` versions and cursors. Synchronous. */
export function createVersionedServer({ items = [], sales = [] } = {}) {
  const emitter = createEmitter();
  let lastSyncedAt = 0;

  function getNextSyncedAt() {
    lastSyncedAt = Math.max(Date.now(), lastSyncedAt + 1);
    return lastSyncedAt;
  }

  function buildUpdate(changedItems, changedSales) {
    const { items: itemsById, sales: salesById, settings, ...replacements } = server.records;
    return { changes: { items: changedItems, sales: changedSales, settings }, replacements };
  }

  function writeChanges(changes) {
    const syncedAt = getNextSyncedAt();
    const addVersion = (record) => record && { ...record, syncedAt };
    const versionedChanges = {
      items: changes.items?.map(addVersion) ?? [],
      sales: changes.sales?.map(addVersion) ?? [],
      importBatches: changes.importBatches,
      settings: addVersion(changes.settings),
    };
    server.records = mergeChanges(server.records, versionedChanges);
    emitter.emit(buildUpdate(versionedChanges.items, versionedChanges.sales));
  }

  const server = {
    records: { account: buildAccount(), items: {}, sales: {}, importBatches: {}, snapshots: {} },
    /** The id of a mutation, each time that it changed an item or the settings. */
    appliedMutationIds: [],
    /** The ids of mutations whose effect the records already had, such as a second deletion. */
    redundantMutationIds: [],
    /** How many items and sales the latest subscription read at its start. */
    initialReadCount: 0,

    confirmSession: () => ({ sessionStatus: 'valid', serverTimeMs: Date.now() }),

    subscribe({ cursorMs, onUpdate }) {
      const [changedItems, changedSales] = ['items', 'sales'].map((name) =>
        Object.values(server.records[name]).filter((record) => record.syncedAt > cursorMs),
      );
      server.initialReadCount = changedItems.length + changedSales.length;
      const unsubscribe = emitter.subscribe(onUpdate);
      onUpdate(buildUpdate(changedItems, changedSales));
      return unsubscribe;
    },

    commitMutation(mutation) {
      const { records } = server;
      const result = applyMutation(records, mutation);
      if (result.changes?.items?.length > 0 || result.changes?.settings) {
        server.appliedMutationIds.push(mutation.id);
        writeChanges(result.changes);
      } else if (!result.rejectionCode && !result.keptCount) {
        server.redundantMutationIds.push(mutation.id);
      }
      if (isBulkMutation(mutation)) {
        return result.keptCount > 0 ? { rejectionCode: 'someItemsKept' } : { changes: {} };
      }
      const { itemId, saleId } = mutation.payload;
      const readRecords = {
        items: pickRecord(records.items, itemId),
        sales: pickRecord(records.sales, saleId),
        settings: records.settings,
      };
      return getCommitResult(readRecords, result);
    },

    saveSnapshot(snapshot) {
      const snapshots = { [snapshot.date]: { ...snapshot, syncedAt: getNextSyncedAt() } };
      server.records = { ...server.records, snapshots };
      emitter.emit(buildUpdate([], []));
    },
  };
  writeChanges({ items, sales, settings: { ...DEFAULT_SETTINGS, updatedAt: 0 } });
  return server;
}

/**
 * Returns the part of `services.backend` that sync uses. `sendRequest(operation)` and
 * `deliverUpdate(operation)` decide when each operation runs; by default it runs at once.
 */
export function createVersionedBackend(
  server,
  {
    sendRequest = async (operation) => operation(),
    deliverUpdate = (operation) => operation(),
  } = {},
) {
  return {
    callFunction: () => sendRequest(server.confirmSession),
    records: {
      commitMutation: (mutation) => sendRequest(() => server.commitMutation(mutation)),
      fetchLatestSnapshots: async () => server.records.snapshots,
      saveSnapshot: (userId, snapshot) => sendRequest(() => server.saveSnapshot(snapshot)),
      subscribe({ cursorMs, onUpdate }) {
        let isSubscribed = true;
        const unsubscribe = server.subscribe({
          cursorMs,
          onUpdate: (update) => deliverUpdate(() => isSubscribed && onUpdate(update)),
        });
        return () => {
          isSubscribed = false;
          unsubscribe();
        };
      },
    },
  };
}
