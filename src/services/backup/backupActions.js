import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { parseBackup, serializeBackup } from '../../../core/backup/backupFile.js';
import { getLatestCurrentDate, getLocalDate } from '../../../core/dates/calendarDate.js';
import { BYTES_PER_MEGABYTE } from '../../../core/units/fileSize.js';
import { selectItems, selectSales, selectSettings } from '../../store/portfolioSelectors.js';
import { selectReplica } from '../../store/replicaSlice.js';
import { pickFileBytes } from '../storage/pickFile.js';
import { shareContent } from '../storage/shareFile.js';
import { getServerTimeMs } from '../sync/serverTime.js';

const MAX_BACKUP_SIZE_BYTES = 100 * BYTES_PER_MEGABYTE;

/** Opens the share sheet for a backup of the current view, unsynced edits included. */
export function exportBackup(services) {
  const state = services.store.getState();
  const exportedAt = getServerTimeMs(services);
  return shareContent(services, {
    fileName: `zecchino-backup-${getLocalDate(exportedAt)}.json`,
    mimeType: 'application/json',
    content: serializeBackup({
      items: selectItems(state),
      sales: selectSales(state),
      priceAlerts: Object.values(selectReplica(state).priceAlerts),
      settings: selectSettings(state),
      exportedAt,
    }),
  });
}

/** Resolves to the result of parseBackup for the file that the user picks, or null if they cancel. */
export async function pickBackup(services) {
  // Android's storage providers disagree on the MIME type of a JSON file.
  const file = await pickFileBytes(services, {
    mimeTypes: ['*/*'],
    maxSizeBytes: MAX_BACKUP_SIZE_BYTES,
  });
  const today = getLatestCurrentDate(getServerTimeMs(services));
  return file && parseBackup(utf8toStringLoose(file.bytes), { today });
}

/** Queues the whole restore as one mutation. `settings` is null to keep the account's own. */
export async function restoreBackup({ mutationQueue, createId }, { items, priceAlerts, settings }) {
  const payload = { restoreId: createId(), items, priceAlerts, settings };
  await mutationQueue.enqueueMutation('restoreBackup', payload);
}
