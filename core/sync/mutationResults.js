export const NO_CHANGES = { changes: {} };

export function isAlreadyApplied(record, changedFields) {
  return Object.entries(changedFields).every(([field, value]) => isEqual(record[field], value));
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
