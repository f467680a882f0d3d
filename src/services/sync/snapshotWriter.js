import { selectIsForeground, selectToday } from '../../store/deviceSlice.js';
import { selectPendingMutations } from '../../store/mutationsSlice.js';
import { observeStore } from '../../store/observeStore.js';
import { selectPortfolioValue, selectRecords } from '../../store/portfolioSelectors.js';
import { selectGoldEurPerGram } from '../../store/priceSelectors.js';
import { combineStopFunctions } from '../async/combineStopFunctions.js';
import { CURSOR_OVERLAP_MS } from './cursor.js';

// Longer than the overlap, so the snapshot's own `syncedAt` moves the cursor past the last change.
const WRITE_DELAY_MS = CURSOR_OVERLAP_MS + 1000;

const selectHasGoldPrice = (state) => selectGoldEurPerGram(state) !== null;

/** Rewrites today's PortfolioSnapshot after connecting and after each change. Returns `stop`. */
export function startSnapshotWriter({ store, backend }, userId) {
  let timerId = null;
  let isStopped = false;

  function cancelWrite() {
    clearTimeout(timerId);
    timerId = null;
  }

  function writeSnapshot() {
    cancelWrite();
    const state = store.getState();
    const portfolioValue = selectPortfolioValue(state);
    if (!portfolioValue || selectPendingMutations(state).length > 0) {
      return;
    }
    const { marketValueCents, saleValueCents, costCents } = portfolioValue;
    const snapshot = { date: selectToday(state), marketValueCents, saleValueCents, costCents };
    // A snapshot is derived data: after a failure, the next change or connection writes it again.
    backend.records.saveSnapshot(userId, snapshot).catch(() => {});
  }

  function scheduleWrite() {
    cancelWrite();
    // Redux still notifies a listener that was removed during the same dispatch.
    if (!isStopped) {
      timerId = setTimeout(writeSnapshot, WRITE_DELAY_MS);
    }
  }

  function flushScheduledWrite() {
    if (timerId !== null) {
      writeSnapshot();
    }
  }

  const unsubscribe = combineStopFunctions([
    observeStore(store, selectRecords, scheduleWrite),
    observeStore(store, selectHasGoldPrice, scheduleWrite),
    observeStore(store, selectIsForeground, flushScheduledWrite),
  ]);
  scheduleWrite();

  return () => {
    isStopped = true;
    unsubscribe();
    cancelWrite();
  };
}
