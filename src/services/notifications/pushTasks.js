import { linkReceived, selectIsForeground, selectIsOnline } from '../../store/deviceSlice.js';
import { runWhileSelected } from '../../store/observeStore.js';
import { selectLanguage } from '../../store/preferencesSlice.js';
import { selectAccount } from '../../store/replicaSlice.js';
import { selectUserId } from '../../store/sessionSlice.js';
import { combineStopFunctions } from '../async/combineStopFunctions.js';
import { createRetryTimer } from '../async/retryTimer.js';
import { registerDevice, revokeStoredToken } from './deviceRegistration.js';

/** Keeps the device registered and opens tapped notifications. Runs while a user is signed in. */
export function startPushTasks(services) {
  const { store, i18n, pushNotifications, reportError } = services;
  return combineStopFunctions([
    pushNotifications.observeOpenedUrls((url) => store.dispatch(linkReceived(url))),
    pushNotifications.observeTokenChanges(() => registerDevice(services)),
    runWhileSelected(store, selectLanguage, (language) => {
      pushNotifications.createChannel(i18n.t('alerts.title', { lng: language })).catch(reportError);
    }),
    runWhileSelected(store, selectReachableAccount, () =>
      retryUntilDone(async () => (await registerDevice(services)) !== 'failed'),
    ),
  ]);
}

/** While no user is signed in, revokes the token of the last session, however that session ended. */
export function startPushTokenRevocation(services) {
  return runWhileSelected(services.store, selectSignedOutConnectivity, () =>
    retryUntilDone(() =>
      revokeStoredToken(services).then(
        () => true,
        () => false,
      ),
    ),
  );
}

function selectReachableAccount(state) {
  return selectIsForeground(state) && selectIsOnline(state) && selectAccount(state);
}

// Revocation is attempted offline too, and again at once when the connectivity changes.
function selectSignedOutConnectivity(state) {
  return selectUserId(state) === null && (selectIsOnline(state) ? 'online' : 'offline');
}

/** Calls `runAttempt` with backoff until it resolves to true. Returns the function that stops it. */
function retryUntilDone(runAttempt) {
  let isStopped = false;
  const retryTimer = createRetryTimer(runNextAttempt);

  async function runNextAttempt() {
    const isDone = await runAttempt();
    if (!isDone && !isStopped) {
      retryTimer.schedule();
    }
  }

  runNextAttempt();
  return () => {
    isStopped = true;
    retryTimer.reset();
  };
}
