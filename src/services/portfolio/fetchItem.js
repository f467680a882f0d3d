import { AppError } from '../../../core/errors/appError.js';
import { selectItemsById } from '../../store/portfolioSelectors.js';
import { replicaUpdated } from '../../store/replicaSlice.js';
import { selectUserId } from '../../store/sessionSlice.js';

/** Adds an item that has not synced yet to the replica. Rejects with `notFound` if it is deleted. */
export async function fetchItem({ store, backend }, itemId) {
  if (Object.hasOwn(selectItemsById(store.getState()), itemId)) {
    throw new AppError('notFound', 'itemId refers to a deleted item');
  }
  const item = await backend.callFunction('getItem', { itemId });
  if (item.userId === selectUserId(store.getState())) {
    store.dispatch(replicaUpdated({ changes: { items: [item] } }));
  }
}
