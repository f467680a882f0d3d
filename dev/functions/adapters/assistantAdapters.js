// Development has no model server, so the assistant answers with the manual's articles.
export { createFakeAssistantAdapters as createDevAssistantAdapters } from '../../../test/fakes/adapters/assistantAdapters.js';
