import { createFakePushGateway } from '../../../test/fakes/createFakePushGateway.js';

/** Prints each push in the terminal. */
export function createDevAlertAdapters(baseContext) {
  async function printMessage(userId, { title, body }) {
    const { email } = await baseContext.auth.getUser(userId);
    console.log(`Push to ${email}: ${title}. ${body}`);
  }

  return { pushGateway: { ...createFakePushGateway(baseContext), send: printMessage } };
}
