import { createPriceAlert } from '../../core/alerts/priceAlert.js';
import { buildAlertContent, createNotification } from '../../core/notifications/notification.js';
import { NOW_MS, USER } from './builders.js';

export const ALERT_FIELDS = { metal: 'gold', direction: 'above', unit: 'eur_g', threshold: 110 };

/** An armed alert for gold above €110/g. */
export function buildAlert(overrides = {}) {
  const alert = createPriceAlert({
    id: 'alert-1',
    userId: USER.userId,
    fields: ALERT_FIELDS,
    createdAt: 1,
  });
  return { ...alert, ...overrides };
}

/** An unread notification, by default of that alert firing at €111/g. */
export function buildNotification({
  content = buildAlertContent(buildAlert(), 111),
  ...overrides
} = {}) {
  const notification = createNotification({
    id: 'notification-1',
    userId: USER.userId,
    content,
    createdAt: NOW_MS,
  });
  return { ...notification, ...overrides };
}
