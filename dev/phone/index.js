// The development build's entry: the real device, the emulators, and a fake app store.
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createAuthPersistence } from '../../src/platform/authPersistence.js';
import { platform } from '../../src/platform/index.js';
import { createAppServices } from '../../src/services/createAppServices.js';
import { createFirebaseBackend } from '../../src/services/firebase/createFirebaseBackend.js';
import { App } from '../../src/App.js';
import { createEmulatorClient } from '../emulators/createEmulatorClient.js';
import { createDevPremiumPlatform } from './premiumPlatform.js';

const [host] = Constants.expoConfig.hostUri.split(':');
const firebaseClient = createEmulatorClient({ host, persistence: createAuthPersistence(platform) });
const services = createAppServices({
  ...platform,
  ...createDevPremiumPlatform(platform),
  backend: createFirebaseBackend(firebaseClient),
});

registerRootComponent(function Root() {
  return <App services={services} />;
});
