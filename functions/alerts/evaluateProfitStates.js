// These writes leave `syncedAt` unchanged: the app does not use the profit state, so devices need
// not download the item again.
import { LATEST_PRICES_PATH, getCollectionPath } from '../../core/account/documentPaths.js';
import {
  calculateProfitExitThreshold,
  calculateProfitState,
  hasMovedIntoProfit,
} from '../../core/alerts/profitState.js';
import { buildProfitContent } from '../../core/notifications/notification.js';
import { getMetalPrice, isStaleQuote } from '../../core/prices/quotes.js';
import { commitUnlessConflict, updateIfUnchanged } from '../jobs/conditionalWrites.js';
import { settleAll } from '../jobs/failureIsolation.js';
import { forEachOwner, getOwnerId } from '../jobs/queryPages.js';
import { addNotification } from '../notifications/notificationStore.js';
import { readSettings } from '../notifications/recipient.js';

// The cap keeps a large import from delaying delivery. Later runs take the rest.
const MAX_INITIALIZED_ITEM_COUNT = 1000;

export async function evaluateProfitStates(context) {
  const latestPrices = await context.firestore.doc(LATEST_PRICES_PATH).get();
  const goldPrice = getMetalPrice(latestPrices.get('quotes') ?? {}, 'gold');
  if (!goldPrice) {
    return;
  }
  const { eurPerGram, quotedAt } = goldPrice;
  // A stale price is the one that the app shows, so an item added on a weekend starts from it.
  await initializeItems(context, eurPerGram);
  if (isStaleQuote(quotedAt, context.clock.now())) {
    return;
  }
  await updateMatchingItems(context, eurPerGram, (items) =>
    items.where('inProfit', '==', false).where('breakEvenEurPerGram', '<', eurPerGram),
  );
  await updateMatchingItems(context, eurPerGram, (items) =>
    items
      .where('inProfit', '==', true)
      .where('breakEvenEurPerGram', '>=', calculateProfitExitThreshold(eurPerGram)),
  );
}

async function initializeItems(context, eurPerGram) {
  const { docs } = await context.firestore
    .collectionGroup('items')
    .where('inProfit', '==', null)
    .limit(MAX_INITIALIZED_ITEM_COUNT)
    .get();
  await settleAll(
    [...new Set(docs.map(getOwnerId))].map((userId) => {
      const snapshots = docs.filter((snapshot) => getOwnerId(snapshot) === userId);
      return updateItems(context, { userId, snapshots, eurPerGram });
    }),
  );
}

/** Queries again under each owner, so that items on different pages still make one notice. */
function updateMatchingItems(context, eurPerGram, applyFilters) {
  const { firestore } = context;
  return forEachOwner(applyFilters(firestore.collectionGroup('items')), async (userId) => {
    const userItems = firestore.collection(getCollectionPath(userId, 'items'));
    const { docs: snapshots } = await applyFilters(userItems).get();
    await updateItems(context, { userId, snapshots, eurPerGram });
  });
}

/** If the user edits one of the items meanwhile, nothing is written and the next run repeats this. */
async function updateItems(context, { userId, snapshots, eurPerGram }) {
  const settings = await readSettings(context, userId);
  const batch = context.firestore.batch();
  const profitableItems = [];
  for (const snapshot of snapshots) {
    const item = snapshot.data();
    const profitState = calculateProfitState(item, { eurPerGram, settings });
    updateIfUnchanged(batch, snapshot, profitState);
    if (hasMovedIntoProfit(item, profitState)) {
      profitableItems.push(item);
    }
  }
  if (profitableItems.length > 0 && settings.profitNoticeEnabled) {
    addNotification(context, batch, { userId, content: buildProfitContent(profitableItems) });
  }
  await commitUnlessConflict(batch);
}
