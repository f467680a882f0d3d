import { createPushGateway } from '../notifications/pushGateway.js';
import { createPushRelay } from '../notifications/pushRelay.js';

/** Without a relay `pushGateway` is null, and notifications appear only in the app's list. */
export function createAlertAdapters(settings, baseContext) {
  if (!settings.PUSH_RELAY_URL || !settings.APP_ID) {
    return { pushGateway: null };
  }
  const relay = createPushRelay({
    url: settings.PUSH_RELAY_URL,
    authorization: settings.PUSH_RELAY_AUTHORIZATION,
    bundleId: settings.APP_ID,
  });
  return { pushGateway: createPushGateway(baseContext, relay) };
}
