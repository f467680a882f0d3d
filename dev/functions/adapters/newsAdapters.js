export { createFakeNewsAdapters as createDevNewsAdapters } from '../../../test/fakes/adapters/newsAdapters.js';
