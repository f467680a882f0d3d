import { MINUTE_MS } from '../../../core/dates/calendarDate.js';
import { selectPendingMutations, syncErrorChanged } from '../../store/mutationsSlice.js';
import { observeStore } from '../../store/observeStore.js';
import { createRetryTimer } from '../async/retryTimer.js';
import { getServerTimeMs } from './serverTime.js';

// The rules accept an `updatedAt` of up to five minutes after server time.
const MAX_CLOCK_LEAD_MS = 4 * MINUTE_MS;

/** Replays the pending mutations in order, now and as they arrive. Returns the stop function. */
export function startReplay(services, { onCommitted }) {
  const { store, backend, mutationQueue } = services;
  const retryTimer = createRetryTimer(replayNextMutation);
  let delayTimerId;
  let isReplaying = false;
  let isStopped = false;

  async function replayMutation(mutation) {
    const updatedAt = Math.min(mutation.updatedAt, getServerTimeMs(services) + MAX_CLOCK_LEAD_MS);
    const result = await backend.records.commitMutation({ ...mutation, updatedAt });
    if (isStopped) {
      return;
    }
    await mutationQueue.settleMutation(mutation, result);
    if (result.changes) {
      onCommitted(mutation);
    }
  }

  async function replayNextMutation() {
    const [mutation] = selectPendingMutations(store.getState());
    clearTimeout(delayTimerId);
    if (!mutation || isReplaying || isStopped) {
      return;
    }
    const remainingDelayMs = mutation.queuedAtMs + mutation.replayDelayMs - performance.now();
    if (remainingDelayMs > 0) {
      delayTimerId = setTimeout(replayNextMutation, remainingDelayMs);
      return;
    }

    isReplaying = true;
    try {
      await replayMutation(mutation);
    } catch (error) {
      if (!isStopped) {
        store.dispatch(syncErrorChanged(error.code ?? 'unknown'));
        retryTimer.schedule();
      }
      return;
    } finally {
      isReplaying = false;
    }
    store.dispatch(syncErrorChanged(null));
    retryTimer.reset();
    replayNextMutation();
  }

  const unsubscribe = observeStore(store, selectPendingMutations, replayNextMutation);
  replayNextMutation();

  return () => {
    isStopped = true;
    unsubscribe();
    retryTimer.reset();
    clearTimeout(delayTimerId);
  };
}
