import { HOUR_MS, MINUTE_MS } from '../../core/dates/calendarDate.js';
import { getPurchaseCollection } from './purchaseRecords.js';
import { savePurchase } from './savePurchase.js';
import { syncPurchase } from './syncPurchase.js';

export const JOB_TIMEOUT_SECONDS = 540;
const MAX_RUN_DURATION_MS = 8 * MINUTE_MS;
const MAX_PURCHASES_PER_RUN = 1000;

/** Checks the purchases that are due, so that a plan is correct even if a notification is lost. */
export async function runSubscriptionJob(context) {
  const { firestore, clock, reportBillingError } = context;
  const startedAt = clock.now();
  const { docs } = await getPurchaseCollection(firestore)
    .where('nextCheckAt', '<=', startedAt)
    .orderBy('nextCheckAt')
    .limit(MAX_PURCHASES_PER_RUN)
    .get();
  for (const snapshot of docs) {
    if (clock.now() - startedAt > MAX_RUN_DURATION_MS) {
      return;
    }
    await checkPurchase(context, snapshot).catch(reportBillingError);
  }
}

async function checkPurchase(context, snapshot) {
  const purchase = snapshot.data();
  const nowMs = context.clock.now();
  // Rescheduling first keeps a purchase whose check always fails from blocking the others.
  await snapshot.ref.update({ nextCheckAt: nowMs + HOUR_MS });
  const isKnownToStore = (await syncPurchase(context, purchase)) !== null;
  // A wrong APP_ID also makes tokens unknown, so that response never shortens a plan.
  if (!isKnownToStore && purchase.premiumEndsAt <= nowMs) {
    await savePurchase(context.firestore, {
      appStore: purchase.appStore,
      subscription: { ...purchase, state: 'expired', isAutoRenewing: false },
      verifiedAt: nowMs,
    });
  }
}
