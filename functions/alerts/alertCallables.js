import { getRecordPath } from '../../core/account/documentPaths.js';
import {
  MAX_ALERT_COUNT,
  createPriceAlert,
  validatePriceAlert,
} from '../../core/alerts/priceAlert.js';
import { AppError } from '../../core/errors/appError.js';
import { hasErrors, isRecordId } from '../../core/items/fieldValidators.js';
import { requireArgument, requireEntitlement } from '../callables/guards.js';

function getAlertReference(firestore, userId, alertId) {
  requireArgument(isRecordId(alertId), 'alertId must be a record id');
  return firestore.doc(getRecordPath(userId, 'priceAlerts', alertId));
}

/** Creates or edits an alert, and arms it. The device makes `alertId`, so a retry adds no duplicate. */
export async function savePriceAlert({ firestore, clock }, { userId, data }) {
  const { alertId, metal, direction, unit, threshold } = data;
  const fields = { metal, direction, unit, threshold, state: 'armed' };
  const errors = validatePriceAlert(fields);
  requireArgument(!hasErrors(errors), `the alert has invalid fields: ${JSON.stringify(errors)}`);
  const reference = getAlertReference(firestore, userId, alertId);

  await firestore.runTransaction(async (transaction) => {
    const alerts = await transaction.get(reference.parent.select());
    if (alerts.docs.some(({ id }) => id === alertId)) {
      transaction.update(reference, { ...fields, updatedAt: clock.now() });
      return;
    }
    if (alerts.size >= MAX_ALERT_COUNT) {
      throw new AppError('alertLimitReached', `an account has at most ${MAX_ALERT_COUNT} alerts`, {
        maxAlertCount: MAX_ALERT_COUNT,
      });
    }
    const alert = createPriceAlert({ id: alertId, userId, fields, createdAt: clock.now() });
    transaction.create(reference, alert);
  });
}

/** Arming needs the entitlement. Disabling does not. */
export async function setPriceAlertState(context, { userId, account, data: { alertId, state } }) {
  requireArgument(['armed', 'disabled'].includes(state), 'state must be "armed" or "disabled"');
  if (state === 'armed') {
    requireEntitlement(context, account, 'priceAlerts');
  }
  const reference = getAlertReference(context.firestore, userId, alertId);
  await context.firestore.runTransaction(async (transaction) => {
    if (!(await transaction.get(reference)).exists) {
      throw new AppError('notFound', 'alertId matches no alert of the caller');
    }
    transaction.update(reference, { state, updatedAt: context.clock.now() });
  });
}

export async function deletePriceAlert({ firestore }, { userId, data: { alertId } }) {
  await getAlertReference(firestore, userId, alertId).delete();
}
