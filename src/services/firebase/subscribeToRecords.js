import {
  Timestamp,
  collection,
  doc,
  getDocFromServer,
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
  getItemCounterPath,
  getSettingsPath,
} from '../../../core/account/documentPaths.js';
import { AppError } from '../../../core/errors/appError.js';
import { combineStopFunctions } from '../async/combineStopFunctions.js';
import { convertFirebaseError, rethrowAsAppError } from './firebaseErrors.js';
import { readRecord, readRecords } from './readRecord.js';
import { queryLatestSnapshot } from './snapshotGateway.js';

const RECENT_NOTIFICATION_COUNT = 50;

/**
 * Listens to a user's documents: items and sales written after `cursorMs`, and the rest whole.
 * `onUpdate({ changes, replacements })` fires only while every listener is up to date with the
 * server, once per consistent state, so a sale never arrives without its item.
 */
export function subscribeToRecords(firestore, { userId, cursorMs, onUpdate, onError }) {
  const outdatedSources = new Set();
  let update = null;

  function queryCollection(name, ...constraints) {
    return query(collection(firestore, getCollectionPath(userId, name)), ...constraints);
  }

  function listenToSource(source, addToUpdate) {
    outdatedSources.add(source);
    function handleSnapshot(snapshot) {
      if (snapshot.metadata.fromCache) {
        outdatedSources.add(source);
      } else {
        outdatedSources.delete(source);
      }
      update ??= { changes: { items: [], sales: [] }, replacements: {} };
      addToUpdate(snapshot);
    }
    return onSnapshot(source, { includeMetadataChanges: true }, handleSnapshot, (error) =>
      onError(convertFirebaseError(error)),
    );
  }

  function listenToAccount() {
    let wasUpToDate = false;
    return listenToSource(doc(firestore, getAccountPath(userId)), (snapshot) => {
      update.replacements.account = snapshot.data() ?? null;
      // The SDK signals a lost connection only by answering from its cache.
      if (snapshot.metadata.fromCache && (wasUpToDate || !snapshot.exists())) {
        onError(new AppError('networkUnavailable', 'the Firestore listener is offline'));
      }
      wasUpToDate = !snapshot.metadata.fromCache;
    });
  }

  function listenToChanges(name) {
    const source = queryCollection(name, where('syncedAt', '>', Timestamp.fromMillis(cursorMs)));
    return listenToSource(source, (snapshot) => {
      for (const change of snapshot.docChanges()) {
        update.changes[name].push(readRecord(change.doc));
      }
    });
  }

  function listenToCollection(name, source = queryCollection(name)) {
    return listenToSource(source, (snapshot) => {
      update.replacements[name] = readRecords(snapshot);
    });
  }

  function deliverUpdate() {
    if (update && outdatedSources.size === 0) {
      const completedUpdate = update;
      update = null;
      onUpdate(completedUpdate);
    }
  }

  const recentNotifications = queryCollection(
    'notifications',
    orderBy('createdAt', 'desc'),
    limit(RECENT_NOTIFICATION_COUNT),
  );
  return combineStopFunctions([
    listenToAccount(),
    listenToSource(doc(firestore, getSettingsPath(userId)), (snapshot) => {
      update.changes.settings = readRecord(snapshot);
    }),
    listenToChanges('items'),
    listenToChanges('sales'),
    listenToCollection('importBatches'),
    listenToCollection('priceAlerts'),
    listenToCollection('attachments'),
    listenToCollection('notifications', recentNotifications),
    listenToCollection('snapshots', queryLatestSnapshot(firestore, userId)),
    onSnapshotsInSync(firestore, deliverUpdate),
  ]);
}

/**
 * Resolves once the listeners have delivered every write that committed before this call.
 * A server read shares their stream, which advances all of its targets together.
 */
export async function waitForListeners(firestore, userId) {
  await getDocFromServer(doc(firestore, getItemCounterPath(userId))).catch(rethrowAsAppError);
  await new Promise((resolve) => {
    const unsubscribe = onSnapshotsInSync(firestore, () => {
      unsubscribe();
      resolve();
    });
  });
}
