import { isActiveItem } from '../items/item.js';
import { applyMutation } from './applyMutation.js';

const COLLECTION_NAMES = ['items', 'sales', 'importBatches'];

/**
 * Returns `records` with those of `changes` that are not older versions: a listener can deliver a
 * later version before the transaction that wrote an earlier one resolves.
 * Unchanged collections keep their identity.
 */
export function mergeChanges(records, changes) {
  const result = { ...records };
  for (const name of COLLECTION_NAMES) {
    const currentRecords = (changes[name] ?? []).filter((record) =>
      isCurrentVersion(record, records[name][record.id]),
    );
    writeCollection(result, records, name, currentRecords);
  }
  if (changes.settings && isCurrentVersion(changes.settings, records.settings)) {
    result.settings = changes.settings;
  }
  return result;
}

/** Returns the optimistic view: `records` after each of `mutations` that is not rejected. */
export function applyMutations(records, mutations) {
  const result = { ...records };
  for (const mutation of mutations) {
    const { changes = {} } = applyMutation(result, mutation);
    for (const name of COLLECTION_NAMES) {
      writeCollection(result, records, name, changes[name]);
    }
    result.settings = changes.settings ?? result.settings;
  }
  return result;
}

/** Returns how far `changedItems` move the item counter. `previousItems` is keyed by id. */
export function calculateActiveCountChange(previousItems, changedItems) {
  const countActive = (items) => items.filter((item) => item && isActiveItem(item)).length;
  return countActive(changedItems) - countActive(changedItems.map(({ id }) => previousItems[id]));
}

/** Writes into `target[name]`, which is copied first if it is still shared with `original`. */
function writeCollection(target, original, name, changedRecords = []) {
  if (changedRecords.length > 0 && target[name] === original[name]) {
    target[name] = { ...original[name] };
  }
  for (const record of changedRecords) {
    target[name][record.id] = record;
  }
}

function isCurrentVersion(record, existingRecord) {
  return (record.syncedAt ?? 0) >= (existingRecord?.syncedAt ?? 0);
}
