import { MINUTE_MS } from '../../core/dates/calendarDate.js';
import { loadCachedPrices, startPriceRefresh } from '../../src/services/prices/priceRefresh.js';
import { createStore } from '../../src/store/createStore.js';
import { deviceChanged } from '../../src/store/deviceSlice.js';
import {
  selectDailyRows,
  selectGoldEurPerGram,
  selectQuoteStatus,
} from '../../src/store/priceSelectors.js';
import { NOW_MS, buildQuotes } from '../support/builders.js';
import { createTaskServices } from '../support/taskServices.js';

const HISTORY_BUCKETS = {
  'daily-2026': { kind: 'daily', points: { '2026-12-31': { gold: 3800 } }, updatedAt: NOW_MS },
};

let services;
let stopRefresh;

function setServerPrice(goldEurPerGram) {
  services.backend.prices.latestPrices = { quotes: buildQuotes({ goldEurPerGram }) };
}

function getGoldPrice({ store } = services) {
  return selectGoldEurPerGram(store.getState());
}

async function changeDevice(fields) {
  services.store.dispatch(deviceChanged(fields));
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(async () => {
  jest.useFakeTimers();
  services = await createTaskServices({ historyBuckets: HISTORY_BUCKETS });
  stopRefresh = startPriceRefresh(services);
  await jest.advanceTimersByTimeAsync(0);
  setServerPrice(101);
});

afterEach(() => {
  stopRefresh();
  jest.useRealTimers();
});

test.each([
  [MINUTE_MS - 1, 100],
  [MINUTE_MS, 101],
])('after %i ms in the foreground the price is €%i/g', async (elapsedMs, expectedPrice) => {
  await jest.advanceTimersByTimeAsync(elapsedMs);

  expect(getGoldPrice()).toBeCloseTo(expectedPrice);
});

test('does not refresh in the background', async () => {
  await changeDevice({ isForeground: false });

  await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);

  expect(getGoldPrice()).toBeCloseTo(100);
});

test.each(['isForeground', 'isOnline'])('refreshes at once when %s is true again', async (key) => {
  await changeDevice({ [key]: false });

  await changeDevice({ [key]: true });

  expect(getGoldPrice()).toBeCloseTo(101);
});

test('a failed refresh keeps the last price and marks it offline', async () => {
  services.network.setOnline(false);

  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(getGoldPrice()).toBeCloseTo(100);
  expect(selectQuoteStatus(services.store.getState(), 'gold')).toBe('offline');
});

test('a restart has the last price and history without the network', async () => {
  const restartedServices = { ...services, store: createStore(), backend: null };

  await loadCachedPrices(restartedServices);

  expect(getGoldPrice(restartedServices)).toBeCloseTo(100);
  expect(selectDailyRows(restartedServices.store.getState())).toMatchObject([
    { date: '2026-12-31' },
  ]);
});

test('asks only for the history written after its newest bucket', async () => {
  const fetchSpy = jest.spyOn(services.backend.prices, 'fetchHistoryBuckets');

  await jest.advanceTimersByTimeAsync(15 * MINUTE_MS);

  expect(fetchSpy.mock.calls).toEqual([[NOW_MS]]);
});
