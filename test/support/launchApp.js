import { createFakePlatform } from '../fakes/platform/createFakePlatform.js';
import { createDeviceServices } from './emulatorDevice.js';
import { renderServices } from './renderApp.js';

/** Renders the whole app against a test server, signed in as `user` if one is given. */
export async function launchApp(server, { user, route, platform = createFakePlatform() } = {}) {
  const services = await createDeviceServices(server, { platform, user });
  return renderServices(services, { isSignedIn: Boolean(user), route });
}
