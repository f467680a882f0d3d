import { MINUTE_MS } from '../../../core/dates/calendarDate.js';
import { AppError } from '../../../core/errors/appError.js';
import { getPlanEndsAt } from '../../../core/plan/planStatus.js';
import { selectCanCallBilling } from '../../store/billingSelectors.js';
import { selectNowMs } from '../../store/deviceSlice.js';
import { runWhileSelected } from '../../store/observeStore.js';
import { selectAccount } from '../../store/replicaSlice.js';
import { combineStopFunctions } from '../async/combineStopFunctions.js';
import { createSerialQueue } from '../async/serialQueue.js';
import { updateClock } from '../device/deviceMonitor.js';
import { getServerTimeMs } from '../sync/serverTime.js';
import { verifyUnfinishedPurchases } from './billing.js';

const selectPlanEndsAt = (state) => getPlanEndsAt(selectAccount(state) ?? {});

/** Returns the time that the plan has left during its last minute, and null at any other time. */
function selectFinalRemainingMs(state) {
  const remainingMs = selectPlanEndsAt(state) - selectNowMs(state);
  return remainingMs > 0 && remainingMs <= MINUTE_MS ? remainingMs : null;
}

/** Adds a clock tick at the plan's end, which would otherwise fall between two regular ticks. */
function startPlanEndTimer(services) {
  const { store } = services;
  return runWhileSelected(store, selectFinalRemainingMs, () => {
    const delayMs = selectPlanEndsAt(store.getState()) - getServerTimeMs(services);
    const timerId = setTimeout(() => updateClock(services), Math.max(0, delayMs));
    return () => clearTimeout(timerId);
  });
}

/** Completes purchases that were interrupted, approved later or made outside the app. */
function startPurchaseCompletion(services) {
  const { store, appStore, reportError } = services;
  const runSerially = createSerialQueue();

  async function completePurchases() {
    try {
      await runSerially(() => verifyUnfinishedPurchases(services));
    } catch (error) {
      // After an AppError the purchase is still unfinished, so the next run retries it.
      if (!(error instanceof AppError)) {
        reportError(error);
      }
    }
  }

  return runWhileSelected(store, selectCanCallBilling, () => {
    completePurchases();
    return appStore.observePurchases(completePurchases);
  });
}

export function startBillingTasks(services) {
  return combineStopFunctions([startPlanEndTimer(services), startPurchaseCompletion(services)]);
}
