import { onRequest } from 'firebase-functions/https';
import { createLatestPricesHandler } from './getLatestPrices.js';

export function createWidgetFunctions(context) {
  return {
    getLatestPrices: onRequest(
      { invoker: 'public', maxInstances: 5 },
      createLatestPricesHandler(context),
    ),
  };
}
