import { MUTATION_TYPES } from '../../../core/sync/applyMutation.js';
import { isBulkMutation } from '../../../core/sync/bulkChunks.js';
import {
  readEncryptedFile,
  readEncryptedValue,
  writeEncryptedFile,
  writeEncryptedValue,
} from '../storage/encryptedStorage.js';

// One encrypted key-value entry per mutation. A bulk payload goes to a file, because of its size.

export const MUTATION_SCHEMA_VERSION = 1;

function getKeyPrefix(userId) {
  return `mutation/${userId}/`;
}

function getEntryKey({ userId, id }) {
  return getKeyPrefix(userId) + id;
}

function getPayloadDirectory(userId) {
  return `mutations/${userId}`;
}

function getPayloadPath({ userId, id }) {
  return `${getPayloadDirectory(userId)}/${id}`;
}

async function listMutationIds({ keyValueStorage }, userId) {
  const prefix = getKeyPrefix(userId);
  const keys = await keyValueStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
}

export async function saveNewMutation(services, mutation) {
  if (isBulkMutation(mutation)) {
    await writeEncryptedFile(services, getPayloadPath(mutation), mutation.payload);
  }
  await updateStoredMutation(services, mutation);
}

export async function updateStoredMutation(services, mutation) {
  const entry = isBulkMutation(mutation) ? { ...mutation, payload: null } : mutation;
  await writeEncryptedValue(services, getEntryKey(mutation), entry);
}

export async function deleteStoredMutation({ keyValueStorage, fileSystem }, mutation) {
  await keyValueStorage.removeItem(getEntryKey(mutation));
  await fileSystem.deleteFile(fileSystem.getPrivateUri(getPayloadPath(mutation)));
}

/** Deletes the user's whole queue, rejected mutations included. */
export async function deleteStoredMutations(services, userId) {
  const { keyValueStorage, fileSystem } = services;
  const ids = await listMutationIds(services, userId);
  await Promise.all(ids.map((id) => keyValueStorage.removeItem(getEntryKey({ userId, id }))));
  await fileSystem.deleteDirectory(fileSystem.getPrivateUri(getPayloadDirectory(userId)));
}

async function readMutation(services, { userId, id }) {
  const entry = await readEncryptedValue(services, getEntryKey({ userId, id }));
  const payload = isBulkMutation(entry)
    ? await readEncryptedFile(services, getPayloadPath(entry))
    : entry.payload;
  if (
    entry.schemaVersion !== MUTATION_SCHEMA_VERSION ||
    !MUTATION_TYPES.includes(entry.type) ||
    !payload
  ) {
    throw new Error(`mutation ${id} has an unknown schemaVersion or type, or no payload`);
  }
  return { ...entry, payload };
}

/**
 * Returns the user's stored mutations in the order in which they were made. An unreadable entry is
 * returned as rejected and left on disk, so a later launch reads it if the failure was transient.
 */
export async function loadStoredMutations(services, userId) {
  const ids = await listMutationIds(services, userId);
  const mutations = await Promise.all(
    ids.map((id) =>
      readMutation(services, { userId, id }).catch(() => ({
        id,
        userId,
        sequence: 0,
        type: 'unreadable',
        payload: {},
        status: 'rejected',
        rejectionCode: 'mutationUnreadable',
      })),
    ),
  );
  return mutations.sort((left, right) => left.sequence - right.sequence);
}
