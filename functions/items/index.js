import { defineCallable } from '../callables/defineCallable.js';
import { getItem } from './getItem.js';

export function createItemFunctions(context) {
  return { getItem: defineCallable(context, getItem) };
}
