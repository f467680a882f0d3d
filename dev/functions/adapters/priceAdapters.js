import { getSimulatedValues } from '../../../test/fakes/simulatedPrices.js';
import { convertToQuotes } from '../../../test/support/builders.js';

/** `isSimulated` reaches `prices/latest`, so the app labels these prices. */
export function createDevPriceAdapters({ clock }) {
  async function fetchQuotes() {
    const nowMs = clock.now();
    const quotes = convertToQuotes(getSimulatedValues(nowMs), nowMs);
    return { quotes, errors: [], isSimulated: true };
  }

  return { priceFeed: { fetchQuotes } };
}
