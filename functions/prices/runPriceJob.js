import { evaluateProfitStates } from '../alerts/evaluateProfitStates.js';
import { forEachInSequence } from '../jobs/failureIsolation.js';
import { deliverNotifications } from '../notifications/deliverNotifications.js';
import { queueTrialReminders } from '../notifications/trialReminders.js';
import { evaluatePendingTicks } from './evaluatePendingTicks.js';
import { publishPrices } from './publishPrices.js';

// Each step reads its input from Firestore and is safe to repeat, overlap or interrupt.
const STEPS = [
  publishPrices,
  evaluatePendingTicks,
  evaluateProfitStates,
  queueTrialReminders,
  deliverNotifications,
];

/**
 * `context` is `{ firestore, clock, priceFeed, pushGateway }`. Every step runs even if an earlier
 * one failed, so due notifications go out while the feed is down. The failures are thrown at the end.
 */
export function runPriceJob(context) {
  return forEachInSequence(STEPS, (runStep) => runStep(context));
}
