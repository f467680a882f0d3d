import { isStaleQuote } from '../../core/prices/quotes.js';
import { evaluateAlerts } from '../alerts/evaluateAlerts.js';
import { getJobStateReference, readJobState } from './priceJobState.js';

/** Applies each published tick to the alerts, in order. After a failure the next run resumes here. */
export async function evaluatePendingTicks(context) {
  let state = readJobState(await getJobStateReference(context.firestore).get());
  while (state.pendingTicks.length > 0) {
    const [tick] = state.pendingTicks;
    const prices = isStaleQuote(tick.publishedAt, context.clock.now()) ? {} : tick.prices;
    await evaluateAlerts(context, { ...tick, prices, previousPrices: state.evaluatedPrices });
    state = await completeTick(context, tick.id, prices);
  }
}

/** Advances the evaluated prices, unless an overlapping run did. Resolves to the current state. */
function completeTick({ firestore }, tickId, prices) {
  const stateReference = getJobStateReference(firestore);
  return firestore.runTransaction(async (transaction) => {
    const state = readJobState(await transaction.get(stateReference));
    const [firstTick, ...pendingTicks] = state.pendingTicks;
    if (firstTick?.id !== tickId) {
      return state;
    }
    const evaluatedPrices = { ...state.evaluatedPrices, ...prices };
    const nextState = { ...state, pendingTicks, evaluatedPrices };
    transaction.set(stateReference, nextState);
    return nextState;
  });
}
