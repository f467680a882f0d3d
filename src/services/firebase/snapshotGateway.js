import {
  collection,
  doc,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  runTransaction,
  serverTimestamp,
} from 'firebase/firestore';
import { getCollectionPath, getRecordPath } from '../../../core/account/documentPaths.js';
import { rethrowAsAppError } from './firebaseErrors.js';
import { readRecords } from './readRecord.js';

export function queryLatestSnapshot(firestore, userId) {
  const snapshots = collection(firestore, getCollectionPath(userId, 'snapshots'));
  return query(snapshots, orderBy('date', 'desc'), limit(1));
}

export function createSnapshotGateway(firestore) {
  return {
    /** Resolves to a map by date that holds the latest PortfolioSnapshot, if there is one. */
    fetchLatestSnapshots: (userId) =>
      getDocsFromServer(queryLatestSnapshot(firestore, userId)).then(
        readRecords,
        rethrowAsAppError,
      ),

    // Offline, a transaction fails, whereas a plain write would be sent later with outdated values.
    saveSnapshot: (userId, snapshot) =>
      runTransaction(firestore, async (transaction) => {
        const reference = doc(firestore, getRecordPath(userId, 'snapshots', snapshot.date));
        transaction.set(reference, { ...snapshot, syncedAt: serverTimestamp() });
      }).catch(rethrowAsAppError),
  };
}
