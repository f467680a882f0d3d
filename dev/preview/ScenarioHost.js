import { useEffect, useState } from 'react';
import { flushSync } from 'react-dom';
import { App } from '../../src/App.js';
import { navigationRef } from '../../src/navigation/navigationRef.js';
import { refreshPrices } from '../../src/services/prices/priceRefresh.js';
import { NOW_MS } from '../../test/support/builders.js';
import { createScenarioServices, isScenarioLoaded } from '../../test/support/scenario.js';
import { createPreviewPlatform } from './platform/createPreviewPlatform.js';

const LOAD_TIMEOUT_MS = 60_000;

async function waitUntil(isSatisfied) {
  const deadlineMs = Date.now() + LOAD_TIMEOUT_MS;
  while (!isSatisfied()) {
    if (Date.now() > deadlineMs) {
      throw new Error(`the scenario did not load within ${LOAD_TIMEOUT_MS} ms`);
    }
    await new Promise((resolve) => setTimeout(resolve, 20));
  }
}

/** Exposes `window.loadScenario(scenario)`, which restarts the app in that state, to browser scripts. */
export function ScenarioHost() {
  const [services, setServices] = useState(null);

  useEffect(() => {
    Object.assign(window, { navigationRef, refreshPrices });
    window.loadScenario = async (scenario) => {
      flushSync(() => setServices(null));
      const platform = createPreviewPlatform({ nowMs: NOW_MS, ...scenario });
      window.services = await createScenarioServices(scenario, platform);
      setServices(window.services);
      await waitUntil(
        () =>
          navigationRef.isReady() && isScenarioLoaded(window.services.store.getState(), scenario),
      );
      platform.network.setOnline(scenario.isOnline !== false);
      if (scenario.route) {
        navigationRef.navigate(scenario.route.name, scenario.route.params);
      }
    };
  }, []);

  return services && <App services={services} />;
}
