import { act, render, waitFor } from '@testing-library/react-native';
import { App } from '../../src/App.js';
import { navigationRef } from '../../src/navigation/navigationRef.js';
import { createFakePlatform } from '../fakes/platform/createFakePlatform.js';
import { NOW_MS } from './builders.js';
import { createScenarioServices, isScenarioLoaded } from './scenario.js';

/** Renders the whole app on `services`, waits for its data and opens `scenario.route`. */
export async function renderServices(services, scenario = {}) {
  render(<App services={services} />);
  await waitFor(() => {
    expect(navigationRef.isReady()).toBe(true);
    expect(isScenarioLoaded(services.store.getState(), scenario)).toBe(true);
  });
  await act(async () => {
    if (scenario.isOnline === false) {
      services.network.setOnline(false);
    }
    if (scenario.route) {
      navigationRef.navigate(scenario.route.name, scenario.route.params);
    }
  });
  return services;
}

/** Renders the whole app on an in-memory backend (see scenario.js). Resolves to its services. */
export async function renderApp(
  scenario = {},
  platform = createFakePlatform({ nowMs: NOW_MS, ...scenario }),
) {
  return renderServices(await createScenarioServices(scenario, platform), scenario);
}

export function getCurrentRoute() {
  return navigationRef.getCurrentRoute();
}
