import { registerRootComponent } from 'expo';
import { App } from './src/App.js';
import { readFirebaseOptions } from './src/config/readConfig.js';
import { createAuthPersistence } from './src/platform/authPersistence.js';
import { platform } from './src/platform/index.js';
import { createAppServices } from './src/services/createAppServices.js';
import { createFirebaseBackend } from './src/services/firebase/createFirebaseBackend.js';
import { createFirebaseClient } from './src/services/firebase/createFirebaseClient.js';

const firebaseClient = createFirebaseClient({
  options: readFirebaseOptions(platform.build.settings),
  persistence: createAuthPersistence(platform),
});
const services = createAppServices({ ...platform, backend: createFirebaseBackend(firebaseClient) });

registerRootComponent(function Root() {
  return <App services={services} />;
});
