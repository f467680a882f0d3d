import { MINUTE_MS } from '../../../core/dates/calendarDate.js';
import { omitExpiredBuckets } from '../../../core/prices/priceHistory.js';
import { selectIsForeground, selectIsOnline } from '../../store/deviceSlice.js';
import { runWhileSelected } from '../../store/observeStore.js';
import { selectPrices } from '../../store/priceSelectors.js';
import { pricesUpdated } from '../../store/pricesSlice.js';
import { selectAccount } from '../../store/replicaSlice.js';

const REFRESH_INTERVAL_MS = MINUTE_MS;
const HISTORY_REFRESH_INTERVAL_MS = 15 * MINUTE_MS;
const LATEST_PRICES_KEY = 'latestPrices';
const HISTORY_PATH = 'priceHistory.json';

async function loadCachedQuotes({ store, keyValueStorage }) {
  const cachedJson = await keyValueStorage.getItem(LATEST_PRICES_KEY);
  if (cachedJson) {
    store.dispatch(pricesUpdated(JSON.parse(cachedJson)));
  }
}

async function loadCachedHistory({ store, fileSystem }) {
  const cachedJson = await fileSystem.readText(fileSystem.getPrivateUri(HISTORY_PATH));
  if (cachedJson) {
    store.dispatch(pricesUpdated({ historyBuckets: JSON.parse(cachedJson) }));
  }
}

/** An unreadable cache is ignored: the next refresh fetches it again. */
export async function loadCachedPrices(services) {
  await Promise.allSettled([loadCachedQuotes(services), loadCachedHistory(services)]);
}

async function refreshQuotes({ store, backend, keyValueStorage, reportError }) {
  const latestPrices = await backend.prices.fetchLatestPrices().catch(() => null);
  if (!latestPrices) {
    store.dispatch(pricesUpdated({ hasRefreshFailed: true }));
    return;
  }
  const { quotes, isSimulated = false } = latestPrices;
  store.dispatch(pricesUpdated({ quotes, isSimulated, hasRefreshFailed: false }));
  await keyValueStorage
    .setItem(LATEST_PRICES_KEY, JSON.stringify({ quotes, isSimulated }))
    .catch(reportError);
}

/** Fetches only the buckets that changed. After a failure the cached history stays in use. */
async function refreshHistory({ store, backend, fileSystem, reportError }) {
  const cachedBuckets = selectPrices(store.getState()).historyBuckets;
  const cursorMs = Math.max(0, ...Object.values(cachedBuckets).map((bucket) => bucket.updatedAt));
  const changedBuckets = await backend.prices.fetchHistoryBuckets(cursorMs).catch(() => ({}));
  if (Object.keys(changedBuckets).length === 0) {
    return;
  }
  const historyBuckets = omitExpiredBuckets({ ...cachedBuckets, ...changedBuckets });
  store.dispatch(pricesUpdated({ historyBuckets }));
  await fileSystem
    .writeText(fileSystem.getPrivateUri(HISTORY_PATH), JSON.stringify(historyBuckets))
    .catch(reportError);
}

/** Never rejects: a failure shows as the 'offline' quote status. */
export async function refreshPrices(services) {
  await Promise.all([refreshQuotes(services), refreshHistory(services)]);
}

// The rules allow price reads only once the account document exists.
function selectCanRefreshPrices(state) {
  return selectIsForeground(state) && selectIsOnline(state) && selectAccount(state) !== null;
}

/** Refreshes prices on each return to the foreground or the network, then at intervals. */
export function startPriceRefresh(services) {
  return runWhileSelected(services.store, selectCanRefreshPrices, () => {
    refreshPrices(services);
    const timerIds = [
      setInterval(() => refreshQuotes(services), REFRESH_INTERVAL_MS),
      setInterval(() => refreshHistory(services), HISTORY_REFRESH_INTERVAL_MS),
    ];
    return () => timerIds.forEach((timerId) => clearInterval(timerId));
  });
}
