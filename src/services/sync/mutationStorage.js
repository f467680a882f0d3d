import { BULK_MUTATION_TYPES } from '../../../core/sync/bulkMutations.js';
import {
  readEncryptedFile,
  readEncryptedValue,
  writeEncryptedFile,
  writeEncryptedValue,
} from '../storage/encryptedStorage.js';

// One encrypted key-value entry per mutation. A bulk payload goes to a file, because of its size.

function getKeyPrefix(userId) {
  return `mutation/${userId}/`;
}

function getPayloadPath({ userId, id }) {
  return `mutations/${userId}/${id}`;
}

function hasPayloadFile(mutation) {
  return BULK_MUTATION_TYPES.includes(mutation.type);
}

export async function saveNewMutation(services, mutation) {
  if (hasPayloadFile(mutation)) {
    await writeEncryptedFile(services, getPayloadPath(mutation), mutation.payload);
  }
  await updateStoredMutation(services, mutation);
}

export async function updateStoredMutation(services, mutation) {
  const entry = hasPayloadFile(mutation) ? { ...mutation, payload: null } : mutation;
  await writeEncryptedValue(services, getKeyPrefix(mutation.userId) + mutation.id, entry);
}

export async function deleteStoredMutation({ keyValueStorage, fileSystem }, mutation) {
  await keyValueStorage.removeItem(getKeyPrefix(mutation.userId) + mutation.id);
  if (hasPayloadFile(mutation)) {
    await fileSystem.deleteFile(fileSystem.getPrivateUri(getPayloadPath(mutation)));
  }
}

/** Returns the user's stored mutations in the order in which they were made. */
export async function loadStoredMutations(services, userId) {
  async function loadMutation(key) {
    const entry = await readEncryptedValue(services, key);
    return hasPayloadFile(entry)
      ? { ...entry, payload: await readEncryptedFile(services, getPayloadPath(entry)) }
      : entry;
  }

  const allKeys = await services.keyValueStorage.getAllKeys();
  const keys = allKeys.filter((key) => key.startsWith(getKeyPrefix(userId)));
  const mutations = await Promise.all(keys.map(loadMutation));
  return mutations.sort((left, right) => left.sequence - right.sequence);
}
