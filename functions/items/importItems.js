import { isObject } from '../../core/backup/validateBackup.js';
import { getLatestCurrentDate } from '../../core/dates/calendarDate.js';
import { AppError } from '../../core/errors/appError.js';
import { hasErrors, isRecordId, validateOptionalText } from '../../core/items/fieldValidators.js';
import { ITEM_FIELD_DEFAULTS, pickFields } from '../../core/items/item.js';
import { validateItem } from '../../core/items/validateItem.js';
import { hasEntitlement } from '../../core/plan/plan.js';
import {
  IMPORT_FEATURES_BY_SOURCE,
  applyImportItems,
  getImportedItemId,
} from '../../core/sync/bulkMutations.js';
import { requireArgument } from '../callables/guards.js';
import { getPlanAtStart, readMutation, requireChunk } from './bulkRequest.js';
import { runRecordTransaction } from './recordTransaction.js';

const MAX_FILE_NAME_LENGTH = 1024;

/** Adds one chunk of an import's rows. Repeating a chunk adds nothing. */
export async function importItems(context, request) {
  const mutation = readMutation(context, request);
  validatePayload(context, mutation.payload);
  const { batchId, source, startIndex, rows } = mutation.payload;
  const itemIds = rows.map((row, index) => getImportedItemId(batchId, startIndex + index));

  await runRecordTransaction(context, request.userId, async ({ readRecords, writeChanges }) => {
    const importBatches = await readRecords('importBatches', [batchId]);
    const startedAt = importBatches[batchId]?.startedAt ?? context.clock.now();
    const feature = IMPORT_FEATURES_BY_SOURCE[source];
    if (!hasEntitlement(getPlanAtStart(context, request.account, startedAt), feature)) {
      throw new AppError('premiumRequired', `source ${source} needs feature ${feature}`, {
        feature,
      });
    }
    const items = await readRecords('items', itemIds);
    const { changes } = applyImportItems({ items, importBatches }, mutation);
    writeChanges(items, {
      items: changes.items,
      importBatches: changes.importBatches?.map((batch) => ({ ...batch, startedAt })),
    });
  });
  return {};
}

function validatePayload({ clock }, { batchId, source, fileName, startIndex, totalCount, rows }) {
  requireArgument(
    Object.hasOwn(IMPORT_FEATURES_BY_SOURCE, source),
    'source must be a known source',
  );
  requireArgument(
    fileName !== undefined && !validateOptionalText(fileName, MAX_FILE_NAME_LENGTH),
    `fileName must be null or at most ${MAX_FILE_NAME_LENGTH} characters`,
  );
  requireChunk(rows, 'rows');
  requireArgument(
    [startIndex, totalCount].every(Number.isSafeInteger) &&
      startIndex >= 0 &&
      startIndex + rows.length <= totalCount,
    'startIndex and rows must lie within totalCount',
  );
  requireArgument(
    isRecordId(batchId) && isRecordId(getImportedItemId(batchId, totalCount)),
    'batchId must be a record id',
  );

  const today = getLatestCurrentDate(clock.now());
  const invalidIndex = rows.findIndex(
    (row) =>
      !isObject(row) || hasErrors(validateItem(pickFields(row, ITEM_FIELD_DEFAULTS), { today })),
  );
  if (invalidIndex !== -1) {
    throw new AppError('invalidItem', `row ${startIndex + invalidIndex} is not a valid item`);
  }
}
