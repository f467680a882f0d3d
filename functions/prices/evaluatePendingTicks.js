import { isStaleQuote } from '../../core/prices/quotes.js';
import { evaluateAlerts } from '../alerts/evaluateAlerts.js';
import { commitUnlessConflict, updateIfUnchanged } from '../jobs/conditionalWrites.js';
import { getJobStateReference, readJobState } from './priceJobState.js';

/** Applies each published tick to the alerts, in order. After a failure the next run resumes here. */
export async function evaluatePendingTicks(context) {
  const state = readJobState(await getJobStateReference(context.firestore).get());
  let { evaluatedPrices } = state;
  for (const tick of state.pendingTicks) {
    if (!isStaleQuote(tick.publishedAt, context.clock.now())) {
      await evaluateAlerts(context, { ...tick, previousPrices: evaluatedPrices });
      evaluatedPrices = { ...evaluatedPrices, ...tick.prices };
    }
    await completeTick(context, tick.id, evaluatedPrices);
  }
}

/** After a conflict the tick may stay pending. Evaluating it again changes nothing. */
async function completeTick({ firestore }, tickId, evaluatedPrices) {
  const snapshot = await getJobStateReference(firestore).get();
  const [firstTick, ...pendingTicks] = readJobState(snapshot).pendingTicks;
  if (firstTick?.id === tickId) {
    const batch = firestore.batch();
    updateIfUnchanged(batch, snapshot, { pendingTicks, evaluatedPrices });
    await commitUnlessConflict(batch);
  }
}
