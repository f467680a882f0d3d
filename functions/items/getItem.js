import { getRecordPath } from '../../core/account/documentPaths.js';
import { AppError } from '../../core/errors/appError.js';
import { isRecordId } from '../../core/items/fieldValidators.js';
import { requireArgument } from '../callables/guards.js';

/** Looks only under the caller's uid, so another user's id is indistinguishable from a missing one. */
export async function getItem({ firestore }, { userId, data: { itemId } }) {
  requireArgument(isRecordId(itemId), 'itemId must be a record id');
  const item = (await firestore.doc(getRecordPath(userId, 'items', itemId)).get()).data();
  if (!item || item.deletedAt) {
    throw new AppError('notFound', 'itemId matches no item of the caller');
  }
  return { ...item, syncedAt: item.syncedAt.toMillis() };
}
