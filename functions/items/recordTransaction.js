import { FieldValue } from 'firebase-admin/firestore';
import {
  getItemCounterPath,
  getRecordPath,
  getSettingsPath,
} from '../../core/account/documentPaths.js';
import { calculateActiveCountChange } from '../../core/sync/records.js';

/**
 * Runs `operation({ transaction, getReference, readRecords, writeChanges })` in a transaction on one
 * user's documents. `writeChanges` moves the item counter together with the items.
 */
export function runRecordTransaction({ firestore }, userId, operation) {
  const getReference = (collectionName, recordId) =>
    firestore.doc(getRecordPath(userId, collectionName, recordId));

  return firestore.runTransaction((transaction) => {
    /** Resolves to the records that exist, keyed by id. */
    async function readRecords(collectionName, recordIds) {
      const references = recordIds.map((recordId) => getReference(collectionName, recordId));
      return indexSnapshots(references.length > 0 ? await transaction.getAll(...references) : []);
    }

    function writeChanges(previousItems, { items = [], sales = [], importBatches = [], settings }) {
      const syncedAt = FieldValue.serverTimestamp();
      for (const [collectionName, records] of Object.entries({ items, sales, importBatches })) {
        for (const record of records) {
          transaction.set(getReference(collectionName, record.id), { ...record, syncedAt });
        }
      }
      if (settings) {
        transaction.set(firestore.doc(getSettingsPath(userId)), { ...settings, syncedAt });
      }
      transaction.update(firestore.doc(getItemCounterPath(userId)), {
        activeItemCount: FieldValue.increment(calculateActiveCountChange(previousItems, items)),
      });
    }

    return operation({ transaction, getReference, readRecords, writeChanges });
  });
}

export function indexSnapshots(snapshots) {
  const existingSnapshots = snapshots.filter((snapshot) => snapshot.exists);
  return Object.fromEntries(existingSnapshots.map((snapshot) => [snapshot.id, snapshot.data()]));
}
