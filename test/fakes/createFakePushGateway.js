import { listSignedInDevices, saveDevice } from '../../functions/notifications/deviceRegistry.js';

/** A PushGateway that stores tokens as the production one does, and records what it would send. */
export function createFakePushGateway(context) {
  const pushGateway = {
    /** Each entry is the message plus its `userId` and the `pushTokens` that it reached. */
    messages: [],
    isUnavailable: false,

    register: (device) => saveDevice(context, device),

    async send(userId, message) {
      if (pushGateway.isUnavailable) {
        throw new Error('the fake push gateway is unavailable');
      }
      const devices = await listSignedInDevices(context, userId);
      const pushTokens = devices.map(({ pushToken }) => pushToken);
      pushGateway.messages.push({ ...message, userId, pushTokens });
    },
  };
  return pushGateway;
}
