import { resolveOutdatedEdit } from './mutationResults.js';

export function applyUpdateSettings({ settings }, { updatedAt, payload: { fields } }) {
  if (settings.updatedAt >= updatedAt) {
    return resolveOutdatedEdit(settings, fields);
  }
  return { changes: { settings: { ...settings, ...fields, updatedAt } } };
}
