// Each fake has the methods of its counterpart in src/platform/, plus controls for tests.
import { createEmitter } from '../createEmitter.js';

/** Stands still at `nowMs`; without it, follows the real time. Both can be advanced. */
export function createFakeClock(nowMs) {
  let offsetMs = 0;
  const clock = {
    now: () => (nowMs ?? Date.now()) + offsetMs,
    advanceBy(durationMs) {
      offsetMs += durationMs;
    },
    setTime: (timeMs) => clock.advanceBy(timeMs - clock.now()),
  };
  return clock;
}

export function createFakeNetwork() {
  const emitter = createEmitter();
  const network = {
    isOnline: true,
    setOnline(isOnline) {
      network.isOnline = isOnline;
      emitter.emit(isOnline);
    },
    observeConnectivity(listener) {
      listener(network.isOnline);
      return emitter.subscribe(listener);
    },
  };
  return network;
}

export function createFakeAppState() {
  const { subscribe, emit } = createEmitter();
  return { observeStatus: subscribe, setStatus: emit };
}

export function createFakeBackButton() {
  const listeners = new Set();
  return {
    interceptPresses(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    /** Like Android, calls only the listener that was added last. */
    press: () => [...listeners].at(-1)?.(),
  };
}

export function createFakeLinks() {
  const { subscribe, emit } = createEmitter();
  const openedUrls = [];
  return {
    openedUrls,
    openUrl: async (url) => openedUrls.push(url),
    openSystemSettings: async () => openedUrls.push('app-settings:'),
    observeIncomingUrls: subscribe,
    receiveUrl: emit,
  };
}

export function createFakeLocale(language = 'en') {
  return {
    getLanguageCodes: () => [language],
    getLanguageTag: () => (language === 'it' ? 'it-IT' : 'en-GB'),
    getTimeZone: () => 'Europe/Rome',
  };
}
