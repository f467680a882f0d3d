import { error as logError } from 'firebase-functions/logger';
import { LATEST_PRICES_PATH, PRICE_HISTORY_COLLECTION } from '../../core/account/documentPaths.js';
import { getUtcDate, getYear } from '../../core/dates/calendarDate.js';
import { getDailyBucketId } from '../../core/prices/historyUpdates.js';
import { listHistoryRows, listPricePoints } from '../../core/prices/priceHistory.js';
import { buildWidgetPrice } from '../../core/widget/widgetPrice.js';

// The price job publishes once a minute.
const CACHE_DURATION_SECONDS = 60;
const ALLOWED_METHODS = ['GET', 'HEAD'];

async function readWidgetPrice({ firestore, clock }) {
  const currentYear = getYear(getUtcDate(clock.now()));
  const history = firestore.collection(PRICE_HISTORY_COLLECTION);
  const [latestPrices, ...bucketSnapshots] = await firestore.getAll(
    firestore.doc(LATEST_PRICES_PATH),
    ...[currentYear - 1, currentYear].map((year) => history.doc(getDailyBucketId(year))),
  );
  const buckets = bucketSnapshots.map((snapshot) => snapshot.data()).filter(Boolean);
  const dailyPoints = listPricePoints(listHistoryRows(buckets), 'gold');
  return buildWidgetPrice(latestPrices.get('quotes') ?? {}, dailyPoints);
}

/** Bounds the Firestore reads that unauthenticated requests can cause. A failure is not cached. */
function createCachedPriceReader(context) {
  let cachedRead = null;
  let expiresAt = 0;
  return function readCachedPrice() {
    if (context.clock.now() >= expiresAt) {
      expiresAt = context.clock.now() + CACHE_DURATION_SECONDS * 1000;
      cachedRead = readWidgetPrice(context).catch((error) => {
        expiresAt = 0;
        logError('reading the widget price failed', error);
        return null;
      });
    }
    return cachedRead;
  };
}

/** The widget holds no credentials, so this endpoint is public. It serves market data only. */
export function createLatestPricesHandler(context) {
  const readCachedPrice = createCachedPriceReader(context);
  return async function getLatestPrices(request, response) {
    if (!ALLOWED_METHODS.includes(request.method)) {
      response.set('Allow', ALLOWED_METHODS.join(', ')).sendStatus(405);
      return;
    }
    const price = await readCachedPrice();
    if (!price) {
      response.set('Cache-Control', 'no-store').sendStatus(503);
      return;
    }
    response.set('Cache-Control', `public, max-age=${CACHE_DURATION_SECONDS}`).json(price);
  };
}
