import { replicaUpdated } from '../../src/store/replicaSlice.js';
import { sessionStarted } from '../../src/store/sessionSlice.js';
import { createFakeAlertPlatform } from '../fakes/platform/alertPlatform.js';
import { createFakeBasePlatform } from '../fakes/platform/basePlatform.js';
import { NOW_MS, USER, buildAccount } from './builders.js';
import { createScenarioServices } from './scenario.js';

/** Returns signed-in services with no task running, for a test that starts one task in Node. */
export async function createTaskServices(scenario) {
  const platform = {
    ...createFakeBasePlatform({ nowMs: NOW_MS }),
    ...createFakeAlertPlatform(scenario),
  };
  const services = await createScenarioServices({ ...scenario, isSignedIn: false }, platform);
  startTestSession(services);
  return services;
}

export function startTestSession({ store }) {
  store.dispatch(sessionStarted(USER));
  store.dispatch(replicaUpdated({ replacements: { account: buildAccount() } }));
}
