import { MARKETS, calculateRearmThreshold } from '../../core/alerts/alertPrices.js';
import { buildAlertContent } from '../../core/notifications/notification.js';
import { getPlan, hasEntitlement } from '../../core/plan/plan.js';
import { commitUnlessConflict, updateIfUnchanged } from '../jobs/conditionalWrites.js';
import { settleAll } from '../jobs/failureIsolation.js';
import { forEachMatch, getOwnerId } from '../jobs/queryPages.js';
import { addNotification } from '../notifications/notificationStore.js';
import { readActiveAccount } from '../notifications/recipient.js';

/** Fires and re-arms alerts for the move from `previousPrices` to `prices`, both by market key. */
export function evaluateAlerts(context, { previousPrices, prices, publishedAt }) {
  const moves = MARKETS.map((market) => ({
    market,
    previousPrice: previousPrices[market.key],
    price: prices[market.key],
    publishedAt,
  })).filter(({ previousPrice, price }) => previousPrice && price && previousPrice !== price);
  return settleAll(
    moves.flatMap((move) => [fireAlerts(context, move), rearmAlerts(context, move)]),
  );
}

function queryAlerts({ firestore }, { metal, unit }, state, direction) {
  return firestore
    .collectionGroup('priceAlerts')
    .where('metal', '==', metal)
    .where('unit', '==', unit)
    .where('state', '==', state)
    .where('direction', '==', direction);
}

/** Skips an alert that changed after the tick was published: it waits for the next crossing. */
function forEachAlert(query, { publishedAt }, handleSnapshot) {
  return forEachMatch(query, async (snapshot) => {
    if (snapshot.get('updatedAt') <= publishedAt) {
      await handleSnapshot(snapshot);
    }
  });
}

function fireAlerts(context, move) {
  const { market, previousPrice, price } = move;
  const crossedAlerts =
    price > previousPrice
      ? queryAlerts(context, market, 'armed', 'above')
          .where('threshold', '>', previousPrice)
          .where('threshold', '<=', price)
      : queryAlerts(context, market, 'armed', 'below')
          .where('threshold', '<', previousPrice)
          .where('threshold', '>=', price);
  return forEachAlert(crossedAlerts, move, (snapshot) => fireAlert(context, snapshot, move));
}

/** Without the entitlement the alert stays armed, so it resumes with the plan. */
async function fireAlert(context, snapshot, { price, publishedAt }) {
  const userId = getOwnerId(snapshot);
  const account = await readActiveAccount(context, userId);
  if (!account || !hasEntitlement(getPlan(account, publishedAt), 'priceAlerts')) {
    return;
  }
  const batch = context.firestore.batch();
  updateIfUnchanged(batch, snapshot, {
    state: 'fired',
    lastFiredAt: publishedAt,
    updatedAt: publishedAt,
  });
  addNotification(context, batch, { userId, content: buildAlertContent(snapshot.data(), price) });
  await commitUnlessConflict(batch);
}

function rearmAlerts(context, move) {
  const { market, previousPrice, price, publishedAt } = move;
  const [direction, operator] = price < previousPrice ? ['above', '>='] : ['below', '<='];
  const returnedAlerts = queryAlerts(context, market, 'fired', direction).where(
    'threshold',
    operator,
    calculateRearmThreshold(direction, price),
  );
  return forEachAlert(returnedAlerts, move, (snapshot) => {
    const batch = context.firestore.batch();
    updateIfUnchanged(batch, snapshot, { state: 'armed', updatedAt: publishedAt });
    return commitUnlessConflict(batch);
  });
}
