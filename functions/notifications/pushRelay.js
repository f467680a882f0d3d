import { ANDROID_CHANNEL_ID } from '../../core/notifications/notification.js';
import { callService, createServiceError, fetchJson } from '../http/httpClient.js';

const DEFAULT_TIMEOUT_MS = 10_000;

// The error texts with which APNs and FCM report a token that will never work again.
const UNREGISTERED_TOKEN_PATTERN =
  /unregistered|not.?registered|BadDeviceToken|ExpiredToken|entity was not found|not a valid FCM registration token/i;

/** A client of a gorush server. `bundleId` is the iOS app's; `authorization` is a header value. */
export function createPushRelay({ url, bundleId, authorization, timeoutMs = DEFAULT_TIMEOUT_MS }) {
  /** Resolves to 'sent' or 'unregistered'. The relay masks tokens, so a request has only one. */
  async function postMessage(device, message) {
    const response = await fetchJson(`${url.replace(/\/$/, '')}/api/push`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', ...(authorization && { authorization }) },
      body: JSON.stringify({ notifications: [buildNotification(device, message, bundleId)] }),
      timeoutMs,
    });
    if (response?.success !== 'ok') {
      throw createServiceError('the response lacks success: "ok"');
    }
    const failure = response.logs?.find(({ type }) => type === 'failed-push');
    if (failure && !UNREGISTERED_TOKEN_PATTERN.test(failure.error)) {
      throw createServiceError(
        `the response has a failed-push entry for platform ${device.platform}`,
      );
    }
    return failure ? 'unregistered' : 'sent';
  }

  return {
    postMessage: (device, message) => callService('push relay', () => postMessage(device, message)),
  };
}

// `collapse_id` and `tag` make a repeated send replace the first one in the system tray.
function buildNotification({ pushToken, platform }, { id, title, body, url }, bundleId) {
  const notification = { tokens: [pushToken], title, message: body, data: { url } };
  if (platform === 'ios') {
    return { ...notification, platform: 1, topic: bundleId, collapse_id: id, sound: 'default' };
  }
  // On Android, gorush would treat `topic` as an FCM topic and broadcast to its subscribers.
  return {
    ...notification,
    platform: 2,
    android: { priority: 'high', notification: { channel_id: ANDROID_CHANNEL_ID, tag: id } },
  };
}
