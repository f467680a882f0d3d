import { defineCallable } from '../callables/defineCallable.js';
import { askAssistant } from './askAssistant.js';

export function createAssistantFunctions(context) {
  return { askAssistant: defineCallable(context, askAssistant) };
}
