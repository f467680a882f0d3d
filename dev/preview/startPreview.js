import { registerRootComponent } from 'expo';
import { browserLocalPersistence } from 'firebase/auth';
import { App } from '../../src/App.js';
import { createAppServices } from '../../src/services/createAppServices.js';
import { createFirebaseBackend } from '../../src/services/firebase/createFirebaseBackend.js';
import { createEmulatorClient } from '../emulators/createEmulatorClient.js';
import { createBrowserPlatform } from './platform/createBrowserPlatform.js';
import { ScenarioHost } from './ScenarioHost.js';

/** Runs the app on the emulators or, at `/?scenarios`, on the scenarios of the screenshot run. */
export async function startPreview() {
  if (window.location.search === '?scenarios') {
    registerRootComponent(ScenarioHost);
    return;
  }
  const backend = createFirebaseBackend(
    createEmulatorClient({ persistence: browserLocalPersistence }),
  );
  const services = createAppServices({ ...(await createBrowserPlatform()), backend });
  registerRootComponent(function Root() {
    return <App services={services} />;
  });
}
