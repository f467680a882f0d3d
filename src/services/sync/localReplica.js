import { selectIsForeground } from '../../store/deviceSlice.js';
import { observeStore } from '../../store/observeStore.js';
import { selectReplica } from '../../store/replicaSlice.js';
import { selectUserId } from '../../store/sessionSlice.js';
import { createSerialQueue } from '../async/serialQueue.js';
import { readEncryptedFile, writeEncryptedFile } from '../storage/encryptedStorage.js';
import { deleteUserDirectory, getUserDirectory } from '../storage/userDirectory.js';
import { deleteStoredMutation } from './mutationStorage.js';

const REPLICA_SCHEMA_VERSION = 1;
const SAVE_DELAY_MS = 2000;

function getReplicaPath(userId) {
  return `${getUserDirectory(userId)}/replica`;
}

/** Returns the stored replica. A missing or unreadable file gives {}, which causes a full sync. */
export async function readLocalReplica(services, userId) {
  const file = await readEncryptedFile(services, getReplicaPath(userId)).catch(() => null);
  return file?.schemaVersion === REPLICA_SCHEMA_VERSION ? file.replica : {};
}

export function writeLocalReplica(services, userId, replica) {
  const file = { schemaVersion: REPLICA_SCHEMA_VERSION, replica };
  return writeEncryptedFile(services, getReplicaPath(userId), file);
}

/** Saves the replica shortly after it changes, and at once when the app leaves the foreground. */
export function startReplicaPersistence(services, userId) {
  const { store } = services;
  const runSerially = createSerialQueue();
  const unsavedMutations = [];
  let saveTimerId = null;
  let isStopped = false;

  async function writeReplica() {
    if (isStopped) {
      return;
    }
    const includedMutations = [...unsavedMutations];
    await writeLocalReplica(services, userId, selectReplica(store.getState()));
    // Signing out during the write deletes the directory before the file exists.
    if (selectUserId(store.getState()) !== userId) {
      await deleteUserDirectory(services, userId);
    }
    unsavedMutations.splice(0, includedMutations.length);
    // In order, so that a crash never leaves an earlier entry without the later ones.
    for (const mutation of includedMutations) {
      await deleteStoredMutation(services, mutation);
    }
  }

  function saveReplica() {
    clearTimeout(saveTimerId);
    saveTimerId = null;
    return runSerially(writeReplica).catch(services.reportError);
  }

  function scheduleSave() {
    if (!isStopped) {
      saveTimerId ??= setTimeout(saveReplica, SAVE_DELAY_MS);
    }
  }

  function flushScheduledSave() {
    if (saveTimerId !== null) {
      saveReplica();
    }
  }

  const unsubscribeFromReplica = observeStore(store, selectReplica, scheduleSave);
  const unsubscribeFromForeground = observeStore(store, selectIsForeground, flushScheduledSave);

  return {
    saveReplica,
    /** Deletes a committed mutation's stored entry after the next save. */
    releaseAfterSave(mutation) {
      unsavedMutations.push(mutation);
      scheduleSave();
    },
    stop() {
      isStopped = true;
      unsubscribeFromReplica();
      unsubscribeFromForeground();
      clearTimeout(saveTimerId);
    },
  };
}
