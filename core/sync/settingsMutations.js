import { NO_CHANGES, isAlreadyApplied } from './mutationResults.js';

export function applyUpdateSettings({ settings }, { updatedAt, payload: { fields } }) {
  if (isAlreadyApplied(settings, fields)) {
    return NO_CHANGES;
  }
  if (settings.updatedAt > updatedAt) {
    return { rejectionCode: 'superseded' };
  }
  return { changes: { settings: { ...settings, ...fields, updatedAt } } };
}
