import { createFakePriceFeed } from '../createFakePriceFeed.js';

export function createFakePriceAdapters({ clock }) {
  return { priceFeed: createFakePriceFeed(clock) };
}
