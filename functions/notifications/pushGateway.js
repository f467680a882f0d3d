import { deleteDevice, listSignedInDevices, recordDelivery, saveDevice } from './deviceRegistry.js';

/** The production PushGateway. `relay` is the result of createPushRelay. */
export function createPushGateway(context, relay) {
  async function sendToDevice(device, message) {
    try {
      const status = await relay.postMessage(device, message);
      if (status === 'unregistered') {
        await deleteDevice(context, device);
      }
      return { device, status };
    } catch (error) {
      return { device, error };
    }
  }

  return {
    /** `device` is `{ userId, pushToken, platform }`. */
    register: (device) => saveDevice(context, device),

    /** Rejects if any device failed. Sending the same `message.id` again skips the other devices. */
    async send(userId, message) {
      const devices = await listSignedInDevices(context, userId);
      const results = await Promise.all(
        devices
          .filter((device) => device.lastMessageId !== message.id)
          .map((device) => sendToDevice(device, message)),
      );
      const failure = results.find(({ error }) => error);
      if (failure) {
        const deliveries = results.filter(({ status }) => status === 'sent');
        await Promise.all(
          deliveries.map(({ device }) => recordDelivery(context, device, message.id)),
        );
        throw failure.error;
      }
    },
  };
}
