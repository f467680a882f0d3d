import { startApp } from '../../src/services/startApp.js';
import { createFakePlatform } from '../fakes/platform/createFakePlatform.js';
import { NOW_MS } from './builders.js';
import { createScenarioServices, isScenarioLoaded } from './scenario.js';
import { waitForState } from './waitForState.js';

/** Resolves once the promises of the in-memory fakes, and so any pending publish, have settled. */
export function flushPromises() {
  return new Promise((resolve) => setTimeout(resolve));
}

/**
 * Returns `startDevice(scenario)`, which runs the app's background tasks without its
 * screens until the end of the test, and resolves to the services.
 */
export function setUpHeadlessDevices() {
  const stopFunctions = [];
  afterEach(() => stopFunctions.splice(0).forEach((stopApp) => stopApp()));

  return async function startDevice(scenario) {
    const platform = createFakePlatform({ nowMs: NOW_MS, ...scenario });
    const services = await createScenarioServices(scenario, platform);
    stopFunctions.push(await startApp(services));
    await waitForState(services.store, (state) => isScenarioLoaded(state, scenario));
    services.network.setOnline(scenario.isOnline !== false);
    await flushPromises();
    return services;
  };
}
