import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { ANDROID_CHANNEL_ID } from '../../../core/notifications/notification.js';

// Without a handler, a push that arrives in the foreground is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

// Android reports `status: 'denied'` before the first request too, so `canAskAgain` decides.
function convertPermission({ granted, canAskAgain }) {
  if (granted) {
    return 'granted';
  }
  return canAskAgain ? 'undetermined' : 'denied';
}

export const pushNotifications = {
  /** Both resolve to 'granted', 'undetermined' (the app may ask) or 'denied' (it may not). */
  getPermission: () => Notifications.getPermissionsAsync().then(convertPermission),
  requestPermission: () => Notifications.requestPermissionsAsync().then(convertPermission),

  /** `name` appears in Android's notification settings. */
  async createChannel(name) {
    if (Platform.OS === 'android') {
      const importance = Notifications.AndroidImportance.HIGH;
      await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, { name, importance });
    }
  },

  /** Resolves to the raw APNs or FCM token, with its platform. */
  async getDevice() {
    const { data, type } = await Notifications.getDevicePushTokenAsync();
    return { pushToken: data, platform: type };
  },

  /** Stops pushes to the current token. iOS does so at once; Android rejects while offline. */
  async revokeToken() {
    await Notifications.dismissAllNotificationsAsync();
    await Notifications.unregisterForNotificationsAsync();
  },

  observeTokenChanges(listener) {
    let lastToken = null;
    // Each getDevice call emits the token too, so an unfiltered listener that calls it would loop.
    const subscription = Notifications.addPushTokenListener(({ data: token }) => {
      if (token !== lastToken) {
        lastToken = token;
        listener();
      }
    });
    return () => subscription.remove();
  },

  /** `listener` gets the link of each tapped notification, including one that launched the app. */
  observeOpenedUrls(listener) {
    function handleResponse({ notification: { request } }) {
      Notifications.clearLastNotificationResponse();
      // An APNs payload's own keys are in `trigger.payload`, and an FCM one's in `content.data`.
      const url = request.trigger?.payload?.url ?? request.content.data?.url;
      if (typeof url === 'string') {
        listener(url);
      }
    }

    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) {
      handleResponse(launchResponse);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
