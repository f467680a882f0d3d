import { getRecordPath } from '../../core/account/documentPaths.js';
import { getUtcDate } from '../../core/dates/calendarDate.js';
import { AppError } from '../../core/errors/appError.js';
import { getPlan, hasEntitlement } from '../../core/plan/plan.js';

export function requireArgument(isValid, message) {
  if (!isValid) {
    throw new AppError('invalidArgument', message);
  }
}

export function requireEntitlement({ clock }, account, feature) {
  if (!hasEntitlement(getPlan(account, clock.now()), feature)) {
    throw new AppError('premiumRequired', `feature ${feature} needs an unexpired plan`, {
      feature,
    });
  }
}

/** Counts one use of `quotaName` for the current UTC day, or throws `quotaExceeded`. */
export async function consumeDailyQuota({ firestore, clock }, { userId, quotaName, dailyLimit }) {
  const quotaReference = firestore.doc(getRecordPath(userId, 'quotas', quotaName));
  const date = getUtcDate(clock.now());
  await firestore.runTransaction(async (transaction) => {
    const quota = (await transaction.get(quotaReference)).data();
    const useCount = quota?.date === date ? quota.useCount : 0;
    if (useCount >= dailyLimit) {
      throw new AppError('quotaExceeded', `${quotaName} is limited to ${dailyLimit} uses a day`, {
        dailyLimit,
      });
    }
    transaction.set(quotaReference, { date, useCount: useCount + 1 });
  });
}
