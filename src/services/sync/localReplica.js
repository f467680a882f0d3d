import { selectIsForeground } from '../../store/deviceSlice.js';
import { observeStore } from '../../store/observeStore.js';
import { selectReplica } from '../../store/replicaSlice.js';
import { selectUserId } from '../../store/sessionSlice.js';
import { createSerialQueue } from '../async/serialQueue.js';
import { readEncryptedFile, writeEncryptedFile } from '../storage/encryptedStorage.js';
import { getUserDirectory } from '../storage/userDirectory.js';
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

/** Saves the replica shortly after it changes, and at once when the app leaves the foreground. */
export function startReplicaPersistence(services, userId) {
  const { store } = services;
  const runSerially = createSerialQueue();
  const unsavedMutations = [];
  let saveTimerId = null;

  async function writeReplica() {
    if (selectUserId(store.getState()) !== userId) {
      return;
    }
    const includedMutations = [...unsavedMutations];
    const file = {
      schemaVersion: REPLICA_SCHEMA_VERSION,
      replica: selectReplica(store.getState()),
    };
    await writeEncryptedFile(services, getReplicaPath(userId), file);
    unsavedMutations.splice(0, includedMutations.length);
    await Promise.all(
      includedMutations.map((mutation) => deleteStoredMutation(services, mutation)),
    );
  }

  function flushScheduledSave() {
    if (saveTimerId !== null) {
      clearTimeout(saveTimerId);
      saveTimerId = null;
      runSerially(writeReplica).catch(services.reportError);
    }
  }

  function scheduleSave() {
    saveTimerId ??= setTimeout(flushScheduledSave, SAVE_DELAY_MS);
  }

  const unsubscribeFromReplica = observeStore(store, selectReplica, scheduleSave);
  const unsubscribeFromForeground = observeStore(store, selectIsForeground, flushScheduledSave);

  return {
    /** Deletes a committed mutation's stored entry after the next save. */
    releaseAfterSave(mutation) {
      unsavedMutations.push(mutation);
      scheduleSave();
    },
    stop() {
      unsubscribeFromReplica();
      unsubscribeFromForeground();
      clearTimeout(saveTimerId);
    },
  };
}
