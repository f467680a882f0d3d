import { onDocumentUpdated } from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';
import { getSettingsPath } from '../../core/account/documentPaths.js';
import { defineCallable } from '../callables/defineCallable.js';
import { registerDevice, unregisterDevice } from '../notifications/deviceCallables.js';
import {
  deleteExpiredNotifications,
  markNotificationsRead,
} from '../notifications/notificationStore.js';
import { deletePriceAlert, savePriceAlert, setPriceAlertState } from './alertCallables.js';
import { handleSettingsChange } from './handleSettingsChange.js';

export function createAlertFunctions(context) {
  return {
    savePriceAlert: defineCallable(context, savePriceAlert, { feature: 'priceAlerts' }),
    setPriceAlertState: defineCallable(context, setPriceAlertState),
    deletePriceAlert: defineCallable(context, deletePriceAlert),
    registerDevice: defineCallable(context, registerDevice),
    unregisterDevice: defineCallable(context, unregisterDevice),
    markNotificationsRead: defineCallable(context, markNotificationsRead),

    settingsTrigger: onDocumentUpdated(
      { document: getSettingsPath('{userId}'), retry: true, timeoutSeconds: 300 },
      ({ params, data }) =>
        handleSettingsChange(context, {
          userId: params.userId,
          before: data.before.data(),
          after: data.after.data(),
        }),
    ),

    notificationRetentionJob: onSchedule({ schedule: 'every day 03:30', timeoutSeconds: 540 }, () =>
      deleteExpiredNotifications(context),
    ),
  };
}
