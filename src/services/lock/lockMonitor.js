import { isLockDue } from '../../../core/lock/lockPolicy.js';
import { selectPendingUrl } from '../../store/deviceSlice.js';
import { appLocked, lockChanged, selectLock } from '../../store/lockSlice.js';
import { observeStore, runWhileSelected } from '../../store/observeStore.js';
import { selectUserId } from '../../store/sessionSlice.js';
import { combineStopFunctions } from '../async/combineStopFunctions.js';
import { lockApp } from './lockActions.js';

async function updateBiometricType({ store, biometrics }) {
  const biometricType = await biometrics.getEnrolledType();
  if (biometricType !== selectLock(store.getState()).biometricType) {
    store.dispatch(lockChanged({ biometricType }));
  }
}

function startAppSwitcherProtection({ appSwitcher, reportError }) {
  appSwitcher.hideContent().catch(reportError);
  return () => appSwitcher.showContent().catch(reportError);
}

/** Locks the app after LOCK_TIMEOUT_MS in the background, and hides it in the app switcher. */
export function startLockMonitor(services) {
  const { store, clock, appState, reportError } = services;
  let backgroundStart = null;

  function lockIfDue() {
    const isDue =
      backgroundStart !== null &&
      isLockDue({
        wallElapsedMs: clock.now() - backgroundStart.wallMs,
        monotonicElapsedMs: performance.now() - backgroundStart.monotonicMs,
      });
    if (isDue) {
      backgroundStart = null;
      lockApp(services).catch(reportError);
    }
  }

  function handleStatus(status) {
    lockIfDue();
    if (status === 'background') {
      backgroundStart ??= { wallMs: clock.now(), monotonicMs: performance.now() };
    } else if (status === 'active') {
      backgroundStart = null;
      updateBiometricType(services).catch(reportError);
    }
    store.dispatch(lockChanged({ isAppActive: status === 'active' }));
  }

  handleStatus('active');
  return combineStopFunctions([
    // Android can destroy the activity and later mount the app again on the same store.
    () => store.dispatch(appLocked()),
    appState.observeStatus(handleStatus),
    // The link that resumes the app can arrive before the 'active' status.
    observeStore(store, selectPendingUrl, lockIfDue),
    runWhileSelected(store, selectUserId, () => startAppSwitcherProtection(services)),
  ]);
}
