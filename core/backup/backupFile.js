import { AppError } from '../errors/appError.js';
import { ITEM_FIELD_DEFAULTS, SALE_FIELD_DEFAULTS, pickFields } from '../items/item.js';
import { DEFAULT_SETTINGS } from '../settings/settings.js';
import {
  areValidBackupAlerts,
  areValidBackupSettings,
  isObject,
  isRecordList,
  isValidBackupItem,
} from './validateBackup.js';

const BACKUP_FORMAT = 'zecchino-backup';
const BACKUP_SCHEMA_VERSION = 1;

// The language and time zone follow the device, so a backup omits them.
const { language, timezone, ...BACKUP_SETTING_DEFAULTS } = DEFAULT_SETTINGS;
const BACKUP_ITEM_DEFAULTS = { id: null, ...ITEM_FIELD_DEFAULTS, createdAt: null };
const BACKUP_SALE_DEFAULTS = { id: null, ...SALE_FIELD_DEFAULTS };

export function pickBackupSettings(settings) {
  return pickFields(settings, BACKUP_SETTING_DEFAULTS);
}

/** Returns the JSON text of a backup. It holds no user id, plan or security state. */
export function serializeBackup({ items, sales, priceAlerts, settings, exportedAt }) {
  const backup = {
    format: BACKUP_FORMAT,
    schemaVersion: BACKUP_SCHEMA_VERSION,
    exportedAt: new Date(exportedAt).toISOString(),
    settings: pickBackupSettings(settings),
    items: items.map((item) => pickFields(item, BACKUP_ITEM_DEFAULTS)),
    sales: sales.map((sale) => pickFields(sale, BACKUP_SALE_DEFAULTS)),
    priceAlerts: priceAlerts.map(({ userId, createdAt, updatedAt, ...alert }) => alert),
  };
  return JSON.stringify(backup, null, 1);
}

/**
 * Validates all of `text` and returns `{ exportedAt, settings, priceAlerts, items }`, each item with
 * its `sales`. Throws `backupForeign`, `backupTooNew`, `backupDamaged` or `backupItemDamaged`.
 */
export function parseBackup(text, { today }) {
  const backup = parseEnvelope(text);
  const exportedAt = Date.parse(backup.exportedAt);
  requireIntact(Number.isFinite(exportedAt), 'exportedAt must be an ISO 8601 time');
  requireIntact(isRecordList(backup.items), 'items must be records with distinct ids');
  requireIntact(isRecordList(backup.sales), 'sales must be records with distinct ids');
  requireIntact(areValidBackupAlerts(backup.priceAlerts), 'priceAlerts must be valid alerts');
  requireIntact(
    isObject(backup.settings) && areValidBackupSettings(backup.settings),
    'settings must hold valid values',
  );

  const items = nestSalesInItems(backup);
  const invalidIndex = items.findIndex((item) => !isValidBackupItem(item, today));
  if (invalidIndex !== -1) {
    throw new AppError('backupItemDamaged', `items[${invalidIndex}] or a sale of it is invalid`, {
      itemNumber: invalidIndex + 1,
    });
  }
  return {
    exportedAt,
    settings: pickBackupSettings(backup.settings),
    priceAlerts: backup.priceAlerts,
    items,
  };
}

function parseEnvelope(text) {
  let backup = null;
  try {
    // `trim` also removes the byte order mark that some editors add.
    backup = JSON.parse(text.trim());
  } catch {
    requireIntact(!text.includes(`"${BACKUP_FORMAT}"`), 'the file must be valid JSON');
  }
  if (backup?.format !== BACKUP_FORMAT) {
    throw new AppError('backupForeign', `format must be ${BACKUP_FORMAT}`);
  }
  if (backup.schemaVersion > BACKUP_SCHEMA_VERSION) {
    throw new AppError('backupTooNew', `schemaVersion must be at most ${BACKUP_SCHEMA_VERSION}`);
  }
  requireIntact(backup.schemaVersion === BACKUP_SCHEMA_VERSION, 'schemaVersion is not recognized');
  return backup;
}

function nestSalesInItems({ items, sales }) {
  const itemsById = new Map(items.map((item) => [item.id, { ...item, sales: [] }]));
  for (const sale of sales) {
    requireIntact(itemsById.has(sale.itemId), `itemId of sale ${sale.id} matches no item`);
    itemsById.get(sale.itemId).sales.push(sale);
  }
  return [...itemsById.values()];
}

function requireIntact(isIntact, message) {
  if (!isIntact) {
    throw new AppError('backupDamaged', message);
  }
}
