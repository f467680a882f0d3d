import { MAX_ALERT_COUNT } from '../alerts/priceAlert.js';
import { hasChangedFields } from '../sync/mutationResults.js';
import { calculateQuantityRemaining } from '../sync/restoreMutation.js';

/** Returns the `priceAlerts` that the account lacks, as many as its limit leaves room for. */
export function listRestorableAlerts(priceAlerts, existingAlertsById) {
  const freeCount = Math.max(0, MAX_ALERT_COUNT - Object.keys(existingAlertsById).length);
  return priceAlerts.filter(({ id }) => !existingAlertsById[id]).slice(0, freeCount);
}

/**
 * Compares the result of parseBackup with an account. Returns the `items` to add, without their
 * references to missing attachments, and the figures that the preview shows.
 */
export function planRestore(backup, { itemsById, attachmentsById, alertsById, settings }) {
  const missingAttachmentIds = new Set();

  function resolveAttachmentId(attachmentId) {
    if (attachmentId && !attachmentsById[attachmentId]) {
      missingAttachmentIds.add(attachmentId);
      return null;
    }
    return attachmentId ?? null;
  }

  const items = backup.items
    .filter(({ id }) => !itemsById[id] || itemsById[id].deletedAt)
    .map((item) => ({
      ...item,
      photoId: resolveAttachmentId(item.photoId),
      documentId: resolveAttachmentId(item.documentId),
    }));
  const activeItems = items.filter((item) => calculateQuantityRemaining(item) > 0);
  const soldOutItems = items.filter((item) => calculateQuantityRemaining(item) === 0);

  return {
    // Active items come first, so the server applies the free limit before it writes anything.
    items: [...activeItems, ...soldOutItems],
    priceAlerts: listRestorableAlerts(backup.priceAlerts, alertsById),
    activeItemCount: activeItems.length,
    saleCount: items.reduce((count, item) => count + item.sales.length, 0),
    fineGoldGrams: activeItems.reduce(
      (grams, item) => grams + item.fineGoldGrams * calculateQuantityRemaining(item),
      0,
    ),
    existingItemCount: backup.items.length - items.length,
    missingAttachmentCount: missingAttachmentIds.size,
    hasDifferentSettings: hasChangedFields(settings, backup.settings),
  };
}
