import { createPriceFeed } from './priceFeed.js';

export function createPriceAdapters(settings, { clock }) {
  return { priceFeed: createPriceFeed({ sources: settings.PRICE_FEED, clock }) };
}
