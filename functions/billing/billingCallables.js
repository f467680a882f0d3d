import { getAccountPath } from '../../core/account/documentPaths.js';
import { DAY_MS } from '../../core/dates/calendarDate.js';
import { AppError } from '../../core/errors/appError.js';
import { getPlan } from '../../core/plan/plan.js';
import { TRIAL_DAY_COUNT } from '../../core/plan/planStatus.js';
import { consumeDailyQuota, requireArgument } from '../callables/guards.js';
import { isPurchaseToken, queryUserPurchases } from './purchaseRecords.js';
import { listConfiguredAppStores, syncPurchase } from './syncPurchase.js';

const DAILY_VERIFICATION_LIMIT = 100;

/** Every response has the plan's fields, so the app unlocks without waiting for its listener. */
async function readPlanFields({ firestore }, userId) {
  const account = (await firestore.doc(getAccountPath(userId)).get()).data();
  const { trialEndsAt, premiumEndsAt, isAutoRenewing, subscription } = account;
  return { trialEndsAt, premiumEndsAt, isAutoRenewing, subscription };
}

/** Refreshes the caller's subscriptions. If the app store fails, the stored plan is returned. */
export async function getBillingStatus(context, { userId }) {
  const { docs } = await queryUserPurchases(context.firestore, userId).get();
  const openPurchases = docs
    .map((snapshot) => snapshot.data())
    .filter((purchase) => purchase.nextCheckAt !== null);
  for (const purchase of openPurchases) {
    await syncPurchase(context, purchase).catch(context.reportBillingError);
  }
  return {
    planFields: await readPlanFields(context, userId),
    configuredAppStores: listConfiguredAppStores(context),
  };
}

/** A subscriber's call changes nothing, which keeps the trial available. */
export async function startTrial(context, { userId }) {
  const { firestore, clock } = context;
  const accountReference = firestore.doc(getAccountPath(userId));
  await firestore.runTransaction(async (transaction) => {
    const account = (await transaction.get(accountReference)).data();
    if (account.trialEndsAt !== null) {
      throw new AppError('trialAlreadyUsed', 'trialEndsAt is already set on the account');
    }
    if (getPlan(account, clock.now()) === 'free') {
      transaction.update(accountReference, { trialEndsAt: clock.now() + TRIAL_DAY_COUNT * DAY_MS });
    }
  });
  return { planFields: await readPlanFields(context, userId) };
}

export async function verifyPurchase(context, { userId, data: { appStore, purchaseToken } }) {
  const appStores = Object.keys(context.purchaseVerifiers);
  requireArgument(appStores.includes(appStore), `appStore must be ${appStores.join(' or ')}`);
  requireArgument(isPurchaseToken(purchaseToken), 'purchaseToken must be an app store token');
  await consumeDailyQuota(context, {
    userId,
    quotaName: 'purchaseVerification',
    dailyLimit: DAILY_VERIFICATION_LIMIT,
  });

  const result = await syncPurchase(context, { appStore, purchaseToken, claimantId: userId });
  if (!result) {
    throw new AppError('purchaseInvalid', 'purchaseToken matches no Premium subscription');
  }
  if (result.ownerId !== userId) {
    throw new AppError('purchaseOwnedByAnotherAccount', 'purchaseToken belongs to another account');
  }
  return { state: result.state, planFields: await readPlanFields(context, userId) };
}
