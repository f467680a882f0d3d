import { createI18n } from '../i18n/createI18n.js';
import { createStore } from '../store/createStore.js';
import { createMutationQueue } from './sync/mutationQueue.js';

/** Adds the store, translations and mutation queue to the services that an entry point provides. */
export function createAppServices(entryServices) {
  const services = { ...entryServices, store: createStore(), i18n: createI18n() };
  return { ...services, mutationQueue: createMutationQueue(services) };
}
