import { act } from '@testing-library/react-native';
import { refreshPrices } from '../../src/services/prices/priceRefresh.js';
import { buildQuotes } from './builders.js';

/** Changes the in-memory backend's gold price and lets the app fetch it. */
export async function moveGoldPrice(services, goldEurPerGram) {
  services.backend.prices.latestPrices = { quotes: buildQuotes({ goldEurPerGram }) };
  await act(() => refreshPrices(services));
}
