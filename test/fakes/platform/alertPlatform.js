import { createEmitter } from '../createEmitter.js';

/** Scenario key: `pushPermission` is 'undetermined' (default), 'granted' or 'denied'. */
export function createFakeAlertPlatform({ pushPermission = 'undetermined' } = {}) {
  const tokenChanges = createEmitter();
  const openedUrls = createEmitter();
  const pushNotifications = {
    permission: pushPermission,
    pushToken: crypto.randomUUID(),
    revokedTokens: [],

    getPermission: async () => pushNotifications.permission,
    async requestPermission() {
      if (pushNotifications.permission === 'undetermined') {
        pushNotifications.permission = 'granted';
      }
      return pushNotifications.permission;
    },
    createChannel: async () => {},
    getDevice: async () => ({ pushToken: pushNotifications.pushToken, platform: 'android' }),
    async revokeToken() {
      pushNotifications.revokedTokens.push(pushNotifications.pushToken);
    },
    observeTokenChanges: tokenChanges.subscribe,
    observeOpenedUrls: openedUrls.subscribe,

    renewToken(pushToken) {
      pushNotifications.pushToken = pushToken;
      tokenChanges.emit();
    },
    tapNotification: ({ url }) => openedUrls.emit(url),
  };
  return { pushNotifications };
}
