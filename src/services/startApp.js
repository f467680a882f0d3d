import { runWhileSelected } from '../store/observeStore.js';
import { selectLanguage } from '../store/preferencesSlice.js';
import { selectUserId } from '../store/sessionSlice.js';
import { combineStopFunctions } from './async/combineStopFunctions.js';
import { startAttachmentUploads } from './attachments/attachmentUploads.js';
import { startBillingTasks } from './billing/billingTasks.js';
import { startDeviceMonitor } from './device/deviceMonitor.js';
import { loadPreferences, startPreferencePersistence } from './device/preferences.js';
import { startLockMonitor } from './lock/lockMonitor.js';
import { startPushTasks, startPushTokenRevocation } from './notifications/pushTasks.js';
import { loadCachedPrices, startPriceRefresh } from './prices/priceRefresh.js';
import { restoreSession } from './session/session.js';
import { deleteExportedFiles } from './storage/shareFile.js';
import { startSync } from './sync/startSync.js';
import { startWidgetPublisher } from './widget/widgetPublisher.js';

// A task takes `services` and returns the function that stops it.
const APP_TASKS = [
  startPreferencePersistence,
  startLanguageSync,
  startLockMonitor,
  startPushTokenRevocation,
  startWidgetPublisher,
];

// These also take the user's id, and run while that user is signed in.
const SESSION_TASKS = [
  startSync,
  startPriceRefresh,
  startBillingTasks,
  startPushTasks,
  startAttachmentUploads,
];

function startLanguageSync({ store, i18n }) {
  return runWhileSelected(store, selectLanguage, (language) => {
    i18n.changeLanguage(language);
  });
}

/** Loads local state and starts the background tasks. Resolves to the function that stops them. */
export async function startApp(services) {
  const stopDeviceMonitor = startDeviceMonitor(services);
  await Promise.all([
    loadPreferences(services).catch(services.reportError),
    deleteExportedFiles(services).catch(services.reportError),
    loadCachedPrices(services),
    restoreSession(services),
  ]);
  return combineStopFunctions([
    stopDeviceMonitor,
    ...APP_TASKS.map((startTask) => startTask(services)),
    runWhileSelected(services.store, selectUserId, (userId) =>
      combineStopFunctions(SESSION_TASKS.map((startTask) => startTask(services, userId))),
    ),
  ]);
}
