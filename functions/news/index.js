import { defineCallable } from '../callables/defineCallable.js';
import { getNews } from './getNews.js';

export function createNewsFunctions(context) {
  return { getNews: defineCallable(context, getNews) };
}
