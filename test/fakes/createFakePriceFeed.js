import { buildQuotes } from '../support/builders.js';

/** A PriceFeed that returns the tick that was pushed last, and no quote before the first one. */
export function createFakePriceFeed(clock) {
  let quotes = {};
  const priceFeed = {
    isUnavailable: false,

    /** Takes the options of buildQuotes. The tick is quoted now unless `quotedAt` is given. */
    pushTick(options) {
      quotes = buildQuotes({ quotedAt: clock.now(), ...options });
    },

    async fetchQuotes() {
      if (priceFeed.isUnavailable) {
        throw new Error('the fake price feed is unavailable');
      }
      return { quotes, errors: [] };
    },
  };
  return priceFeed;
}
