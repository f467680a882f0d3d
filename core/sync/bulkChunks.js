/** These go through the callable of the same name: they write more than the rules can check. */
const BULK_MUTATION_TYPES = ['importItems', 'deleteItems', 'undoImport', 'restoreBackup'];

/** Keeps a transaction, index entries included, well below Firestore's 10 MiB. */
export const CHUNK_SIZE = 300;

const LIST_FIELD_BY_TYPE = { importItems: 'rows', deleteItems: 'itemIds', restoreBackup: 'items' };

export function isBulkMutation({ type }) {
  return BULK_MUTATION_TYPES.includes(type);
}

/** Returns the length of the payload's list, or 0 for a mutation that is sent whole. */
export function countBulkEntries({ type, payload }) {
  const listField = LIST_FIELD_BY_TYPE[type];
  return listField ? payload[listField].length : 0;
}

/** Returns the payload with its list cut to the chunk that begins at `startIndex`. */
export function getChunkPayload({ type, payload }, startIndex) {
  const listField = LIST_FIELD_BY_TYPE[type];
  if (!listField) {
    return payload;
  }
  const entries = payload[listField];
  return {
    ...payload,
    [listField]: entries.slice(startIndex, startIndex + CHUNK_SIZE),
    startIndex,
    totalCount: entries.length,
  };
}
