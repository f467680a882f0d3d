import { AppError } from '../../core/errors/appError.js';
import { requireArgument } from '../callables/guards.js';
import { deleteDevice } from './deviceRegistry.js';

// The relay puts an APNs token in a URL path, so a token may hold no other characters.
const PUSH_TOKEN_PATTERN = /^[\w:-]{1,4096}$/;

function requirePushToken(pushToken) {
  requireArgument(
    typeof pushToken === 'string' && PUSH_TOKEN_PATTERN.test(pushToken),
    'pushToken must be an APNs or FCM device token',
  );
}

export async function registerDevice({ pushGateway }, { userId, data: { pushToken, platform } }) {
  requirePushToken(pushToken);
  requireArgument(['ios', 'android'].includes(platform), 'platform must be "ios" or "android"');
  if (!pushGateway) {
    throw new AppError('serviceUnavailable', 'PUSH_RELAY_URL or APP_ID is not set');
  }
  await pushGateway.register({ userId, pushToken, platform });
}

export async function unregisterDevice(context, { userId, data: { pushToken } }) {
  requirePushToken(pushToken);
  await deleteDevice(context, { userId, pushToken });
}
