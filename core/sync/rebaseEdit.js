import { pickFields } from '../items/item.js';
import { hasChangedFields } from './mutationResults.js';
import { calculateUpdatedAt } from './mutationTime.js';

function findEditedRecord({ items, settings }, { type, payload }) {
  return { updateItem: items[payload.itemId], updateSettings: settings }[type];
}

/** Returns the values in `records` that an edit replaces, or null for any other mutation. */
export function getBaseFields(records, mutation) {
  const record = findEditedRecord(records, mutation);
  return record ? pickFields(record, mutation.payload.fields) : null;
}

/**
 * Orders an edit after its record's last edit, provided that the record still has its `baseFields`.
 * The result omits them: once an edit was sent, those values may mean that a later one reverted it.
 */
export function rebaseEdit(records, { baseFields, ...mutation }) {
  const record = findEditedRecord(records, mutation);
  if (!record || hasChangedFields(record, baseFields)) {
    return mutation;
  }
  return { ...mutation, updatedAt: calculateUpdatedAt(records, mutation, mutation.updatedAt) };
}
