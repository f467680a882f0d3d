import { LANGUAGES } from '../../../core/settings/settings.js';
import { deviceChanged, linkReceived, selectIsForeground } from '../../store/deviceSlice.js';
import { runWhileSelected } from '../../store/observeStore.js';
import { combineStopFunctions } from '../async/combineStopFunctions.js';

const CLOCK_TICK_INTERVAL_MS = 15_000;

export function updateClock({ store, clock }) {
  store.dispatch(deviceChanged({ clockMs: clock.now() }));
}

function updateLanguage({ store, locale }) {
  const language = locale.getLanguageCodes().find((code) => LANGUAGES.includes(code)) ?? 'en';
  store.dispatch(deviceChanged({ language }));
}

/** Mirrors the clock, language, connectivity, foreground state and incoming links in the store. */
export function startDeviceMonitor(services) {
  const { store, network, appState, links } = services;
  // Android can recreate the activity on the same store, and sends 'active' before this subscribes.
  store.dispatch(deviceChanged({ isForeground: true }));
  return combineStopFunctions([
    network.observeConnectivity((isOnline) => store.dispatch(deviceChanged({ isOnline }))),
    appState.observeStatus((status) =>
      store.dispatch(deviceChanged({ isForeground: status !== 'background' })),
    ),
    links.observeIncomingUrls((url) => store.dispatch(linkReceived(url))),
    runWhileSelected(store, selectIsForeground, () => {
      updateClock(services);
      updateLanguage(services);
      const timerId = setInterval(() => updateClock(services), CLOCK_TICK_INTERVAL_MS);
      return () => clearInterval(timerId);
    }),
  ]);
}
