import { createAssistantAdapters } from '../../../functions/assistant/adapters.js';

/** The assistant without a model server. Tests that need one start it on a loopback port. */
export function createFakeAssistantAdapters() {
  return createAssistantAdapters({});
}
