import { isDeepStrictEqual } from 'node:util';
import { getCollectionPath } from '../../core/account/documentPaths.js';
import { isActiveItem } from '../../core/items/item.js';
import { getSellSpreadPct } from '../../core/settings/settings.js';
import { forEachMatch } from '../jobs/queryPages.js';
import { releaseDeferredNotifications } from '../notifications/deliverNotifications.js';

const SELL_SPREAD_FIELDS = ['defaultSellSpreadPct', 'sellSpreadPctByGroup'];
const QUIET_WINDOW_FIELDS = ['quietStart', 'quietEnd', 'timezone'];

/** Invalidates what the price job derived from the settings `before` the change. */
export async function handleSettingsChange(context, { userId, before, after }) {
  const hasChanged = (field) => !isDeepStrictEqual(before[field], after[field]);
  if (QUIET_WINDOW_FIELDS.some(hasChanged)) {
    await releaseDeferredNotifications(context, userId);
  }
  if (SELL_SPREAD_FIELDS.some(hasChanged)) {
    await clearProfitStates(context, { userId, before, after });
  }
}

function clearProfitStates({ firestore }, { userId, before, after }) {
  const items = firestore.collection(getCollectionPath(userId, 'items'));
  return forEachMatch(items, async (snapshot) => {
    const item = snapshot.data();
    const hasSpreadChanged =
      getSellSpreadPct(before, item.typeId) !== getSellSpreadPct(after, item.typeId);
    if (hasSpreadChanged && isActiveItem(item)) {
      await snapshot.ref.update({ inProfit: null, breakEvenEurPerGram: null });
    }
  });
}
