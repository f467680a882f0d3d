export const NO_CHANGES = { changes: {} };

// Server timestamps are whole milliseconds, so this orders a record between two of its versions.
const VERSION_STEP_MS = 0.5;

/**
 * Converts the result of applyMutation on `serverState` to what the replica merges. A written record
 * sorts after the version that it replaces and before the server's own copy. A repeated mutation
 * writes nothing, and yields the records that were read.
 */
export function getCommitResult(serverState, result) {
  if (result.rejectionCode) {
    return result;
  }
  if (result === NO_CHANGES) {
    const { items = {}, sales = {}, settings } = serverState;
    return { changes: { items: Object.values(items), sales: Object.values(sales), settings } };
  }
  const { items = [], sales = [], settings } = result.changes;
  return {
    changes: {
      items: items.map(incrementVersion),
      sales: sales.map(incrementVersion),
      settings: settings && incrementVersion(settings),
    },
  };
}

function incrementVersion(record) {
  return { ...record, syncedAt: (record.syncedAt ?? 0) + VERSION_STEP_MS };
}

/** Returns the result of an edit that is not later than `record`: a repeat, or a lost conflict. */
export function resolveOutdatedEdit(record, fields) {
  return hasChangedFields(record, fields) ? { rejectionCode: 'superseded' } : NO_CHANGES;
}

export function hasChangedFields(record, fields) {
  return Object.keys(getChangedFields(record, fields)).length > 0;
}

/** Returns the entries of `fields` that differ from `record`. */
export function getChangedFields(record, fields) {
  return Object.fromEntries(
    Object.entries(fields).filter(([field, value]) => !isEqual(record[field], value)),
  );
}

/** Compares primitives, or flat maps of primitives. */
function isEqual(left, right) {
  if (!left || !right || typeof left !== 'object') {
    return left === right;
  }
  return Object.keys({ ...left, ...right }).every((key) => left[key] === right[key]);
}
