import { getCollectionPath } from '../../core/account/documentPaths.js';
import { createPriceAlert } from '../../core/alerts/priceAlert.js';
import { pickBackupSettings } from '../../core/backup/backupFile.js';
import { listRestorableAlerts } from '../../core/backup/planRestore.js';
import {
  areValidBackupAlerts,
  areValidBackupSettings,
  isRecordList,
  isValidBackupItem,
} from '../../core/backup/validateBackup.js';
import { getLatestCurrentDate } from '../../core/dates/calendarDate.js';
import { AppError } from '../../core/errors/appError.js';
import { isRecordId } from '../../core/items/fieldValidators.js';
import { canAddItems } from '../../core/plan/plan.js';
import { calculateActiveCountChange } from '../../core/sync/records.js';
import { applyRestoreBackup } from '../../core/sync/restoreMutation.js';
import { requireArgument } from '../callables/guards.js';
import { getPlanAtStart, readMutation, requireChunk } from './bulkRequest.js';
import { indexSnapshots, runRecordTransaction } from './recordTransaction.js';

/** Restores one chunk of a backup's items with their sales. Repeating a chunk adds nothing. */
export async function restoreBackup(context, request) {
  const { userId, updatedAt, payload: requestPayload } = readMutation(context, request);
  const payload = parsePayload(context, requestPayload);
  const nowMs = context.clock.now();
  const alertCollection = context.firestore.collection(getCollectionPath(userId, 'priceAlerts'));

  async function restoreChunk({ transaction, getReference, readRecords, writeChanges }) {
    const { restore, counter, ...records } = await readServerState(readRecords, payload);
    const { changes } = applyRestoreBackup(records, { userId, updatedAt, payload });
    requireArgument(
      changes.sales.every(({ id }) => !records.sales[id] || records.sales[id].deletedAt),
      'the id of a restored sale must not belong to a sale of another item',
    );
    requireItemCapacity({
      plan: getPlanAtStart(context, request.account, restore?.startedAt ?? nowMs),
      activeItemCount: counter.activeItemCount,
      addedItemCount: calculateActiveCountChange(records.items, changes.items),
    });

    // A deleted alert leaves no tombstone, so only the first call of a restore may add alerts.
    if (!restore) {
      const alertsById = indexSnapshots((await transaction.get(alertCollection)).docs);
      for (const fields of listRestorableAlerts(payload.priceAlerts, alertsById)) {
        const alert = createPriceAlert({ id: fields.id, userId, fields, createdAt: nowMs });
        transaction.set(getReference('priceAlerts', alert.id), alert);
      }
      const { restoreId: id } = payload;
      transaction.set(getReference('restores', id), { id, startedAt: nowMs });
    }
    writeChanges(records.items, changes);
  }

  await runRecordTransaction(context, userId, restoreChunk);
  return {};
}

function parsePayload({ clock }, { restoreId, items, priceAlerts, settings }) {
  requireArgument(isRecordId(restoreId), 'restoreId must be a record id');
  requireArgument(areValidBackupAlerts(priceAlerts), 'priceAlerts must hold valid alerts');
  requireArgument(!settings || areValidBackupSettings(settings), 'settings must be valid or null');
  requireChunk(items, 'items');
  const today = getLatestCurrentDate(clock.now());
  requireArgument(
    isRecordList(items) &&
      items.every((item) => Array.isArray(item.sales)) &&
      isRecordList(items.flatMap((item) => item.sales)) &&
      items.every((item) => isValidBackupItem(item, today)),
    'items must hold valid items and sales with distinct ids',
  );
  return {
    restoreId,
    items,
    priceAlerts,
    settings: settings ? pickBackupSettings(settings) : null,
  };
}

async function readServerState(readRecords, payload) {
  const listIds = (records) => records.map((record) => record.id);
  const [items, sales, settings, counters, restores] = await Promise.all([
    readRecords('items', listIds(payload.items)),
    readRecords('sales', listIds(payload.items.flatMap((item) => item.sales))),
    readRecords('settings', ['current']),
    readRecords('itemCounter', ['current']),
    readRecords('restores', [payload.restoreId]),
  ]);
  return {
    items,
    sales,
    settings: settings.current,
    counter: counters.current,
    restore: restores[payload.restoreId],
  };
}

function requireItemCapacity(capacity) {
  if (capacity.addedItemCount > 0 && !canAddItems(capacity)) {
    throw new AppError(
      'itemLimitReached',
      `${capacity.activeItemCount} + ${capacity.addedItemCount} active items exceed the free limit`,
    );
  }
}
