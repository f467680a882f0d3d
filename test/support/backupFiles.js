import { serializeBackup } from '../../core/backup/backupFile.js';
import { DEFAULT_SETTINGS } from '../../core/settings/settings.js';
import { NOW_MS } from './builders.js';

export function buildBackupText({ items = [], sales = [], priceAlerts = [], settings } = {}) {
  return serializeBackup({
    items,
    sales,
    priceAlerts,
    settings: { ...DEFAULT_SETTINGS, ...settings },
    exportedAt: NOW_MS,
  });
}

/** Returns a scenario's `pickedFile` with `text` as its content. */
export function buildPickedBackup(text) {
  return {
    name: 'zecchino-backup.json',
    mimeType: 'application/json',
    base64: Buffer.from(text).toString('base64'),
  };
}
