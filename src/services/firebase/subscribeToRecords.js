import {
  Timestamp,
  collection,
  doc,
  limit,
  onSnapshot,
  onSnapshotsInSync,
  orderBy,
  query,
  where,
} from 'firebase/firestore';
import {
  getAccountPath,
  getCollectionPath,
  getSettingsPath,
} from '../../../core/account/documentPaths.js';
import { combineStopFunctions } from '../async/combineStopFunctions.js';
import { convertFirebaseError } from './firebaseErrors.js';
import { readRecord } from './readRecord.js';

const RECENT_NOTIFICATION_COUNT = 50;

/**
 * Listens to a user's documents: items and sales written after `cursorMs`, and the rest whole.
 * `onUpdate({ changes, replacements })` first fires when every listener has a server response,
 * then once per consistent state, so a sale never arrives without its item.
 */
export function subscribeToRecords(firestore, { userId, cursorMs, onUpdate, onError }) {
  const unansweredListeners = new Set();
  let update = null;

  function queryCollection(name, ...constraints) {
    return query(collection(firestore, getCollectionPath(userId, name)), ...constraints);
  }

  function listenToSource(source, addToUpdate) {
    unansweredListeners.add(source);
    function handleSnapshot(snapshot) {
      if (!snapshot.metadata.fromCache) {
        unansweredListeners.delete(source);
      }
      update ??= { changes: { items: [], sales: [] }, replacements: {} };
      addToUpdate(snapshot);
    }
    return onSnapshot(source, { includeMetadataChanges: true }, handleSnapshot, (error) =>
      onError(convertFirebaseError(error)),
    );
  }

  function listenToChanges(name) {
    const source = queryCollection(name, where('syncedAt', '>', Timestamp.fromMillis(cursorMs)));
    return listenToSource(source, (snapshot) => {
      for (const change of snapshot.docChanges()) {
        update.changes[name].push(readRecord(change.doc));
      }
    });
  }

  function listenToCollection(name, ...constraints) {
    return listenToSource(queryCollection(name, ...constraints), (snapshot) => {
      const entries = snapshot.docs.map((record) => [record.id, readRecord(record)]);
      update.replacements[name] = Object.fromEntries(entries);
    });
  }

  return combineStopFunctions([
    listenToSource(doc(firestore, getAccountPath(userId)), (snapshot) => {
      update.replacements.account = snapshot.data() ?? null;
    }),
    listenToSource(doc(firestore, getSettingsPath(userId)), (snapshot) => {
      update.changes.settings = readRecord(snapshot);
    }),
    listenToChanges('items'),
    listenToChanges('sales'),
    listenToCollection('importBatches'),
    listenToCollection('priceAlerts'),
    listenToCollection('attachments'),
    listenToCollection(
      'notifications',
      orderBy('createdAt', 'desc'),
      limit(RECENT_NOTIFICATION_COUNT),
    ),
    onSnapshotsInSync(firestore, () => {
      if (update && unansweredListeners.size === 0) {
        const completedUpdate = update;
        update = null;
        onUpdate(completedUpdate);
      }
    }),
  ]);
}
