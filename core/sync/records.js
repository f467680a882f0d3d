import { applyMutation } from './applyMutation.js';

const COLLECTION_NAMES = ['items', 'sales', 'importBatches'];

/** Returns `records` with `changes` merged in. Unchanged collections keep their identity. */
export function mergeChanges(records, changes) {
  const result = { ...records };
  writeChanges(result, records, changes);
  return result;
}

/** Returns the optimistic view: `records` after each of `mutations` that is not rejected. */
export function applyMutations(records, mutations) {
  const result = { ...records };
  for (const mutation of mutations) {
    const { changes = {} } = applyMutation(result, mutation);
    writeChanges(result, records, changes);
  }
  return result;
}

/** Writes into `target`, copying each collection that it still shares with `original` once. */
function writeChanges(target, original, changes) {
  for (const name of COLLECTION_NAMES) {
    for (const record of changes[name] ?? []) {
      if (isOlderVersion(record, target[name][record.id])) {
        continue;
      }
      if (target[name] === original[name]) {
        target[name] = { ...original[name] };
      }
      target[name][record.id] = record;
    }
  }
  if (changes.settings && !isOlderVersion(changes.settings, target.settings)) {
    target.settings = changes.settings;
  }
}

// A listener can deliver a later version before the transaction that wrote an earlier one resolves.
function isOlderVersion(record, existingRecord) {
  return (record.syncedAt ?? 0) < (existingRecord?.syncedAt ?? 0);
}
