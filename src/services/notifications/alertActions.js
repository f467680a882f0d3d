// Only the server writes alerts and notifications, so these need a connection.
import { registerDevice } from './deviceRegistration.js';

export async function savePriceAlert({ backend }, alertId, fields) {
  await backend.callFunction('savePriceAlert', { alertId, ...fields });
}

/** `state` is 'armed' or 'disabled'. */
export async function setPriceAlertState({ backend }, alertId, state) {
  await backend.callFunction('setPriceAlertState', { alertId, state });
}

export async function deletePriceAlert({ backend }, alertId) {
  await backend.callFunction('deletePriceAlert', { alertId });
}

/** A failure is ignored: the notifications stay unread until the list is next opened. */
export async function markNotificationsRead({ backend }, newestCreatedAt) {
  await Promise.allSettled([backend.callFunction('markNotificationsRead', { newestCreatedAt })]);
}

/** Shows the system's prompt unless the user has answered it. Resolves to the permission. */
export async function requestPushPermission(services) {
  const permission = await services.pushNotifications.requestPermission();
  registerDevice(services);
  return permission;
}
