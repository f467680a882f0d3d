import { createFakePushGateway } from '../createFakePushGateway.js';

export function createFakeAlertAdapters(baseContext) {
  return { pushGateway: createFakePushGateway(baseContext) };
}
