import {
  METALS,
  convertToEurPerGram,
  convertToUsdPerOz,
  getMetalPrice,
  isStaleQuote,
} from '../prices/quotes.js';
import { ALERT_UNITS } from './priceAlert.js';

/** A fired alert re-arms once the price is this fraction of its threshold back across it. */
const REARM_MARGIN = 0.01;

const UNIT_FORMATS = {
  eur_g: { currency: 'EUR', suffix: '/g' },
  usd_oz: { currency: 'USD', suffix: '/oz' },
};

/** A market is a metal priced in one unit. Each alert, through `metal` and `unit`, is also one. */
export const MARKETS = METALS.flatMap((metal) =>
  ALERT_UNITS.map((unit) => ({ key: `${metal}_${unit}`, metal, unit })),
);

/** One cent is nearly 1% of a gram of silver, so that market has a third decimal. */
export function getFractionDigits({ metal, unit }) {
  return metal === 'silver' && unit === 'eur_g' ? 3 : 2;
}

export function roundMarketPrice(price, market) {
  return Number(price.toFixed(getFractionDigits(market)));
}

/** Returns the price rounded as it is displayed, so an alert fires when the screen says it should. */
export function getMarketPrice(quotes, market) {
  const price =
    market.unit === 'usd_oz'
      ? quotes[market.metal]?.value
      : getMetalPrice(quotes, market.metal)?.eurPerGram;
  return price ? roundMarketPrice(price, market) : null;
}

/** Returns `{ [market.key]: price }` for the markets whose metal has a quote that is not stale. */
export function getLiveMarketPrices(quotes, nowMs) {
  const liveMarkets = MARKETS.filter(
    (market) =>
      getMarketPrice(quotes, market) && !isStaleQuote(quotes[market.metal].quotedAt, nowMs),
  );
  return Object.fromEntries(
    liveMarkets.map((market) => [market.key, getMarketPrice(quotes, market)]),
  );
}

export function formatMarketPrice({ formatPrice }, price, market) {
  const { currency, suffix } = UNIT_FORMATS[market.unit];
  return formatPrice(price, currency, { fractionDigits: getFractionDigits(market) }) + suffix;
}

/** Converts `price` from the other unit into `unit`. */
export function convertPriceToUnit(price, unit, eurUsd) {
  return unit === 'eur_g' ? convertToEurPerGram(price, eurUsd) : convertToUsdPerOz(price, eurUsd);
}

/** Reaching the threshold exactly counts as passing it. */
export function isPastThreshold({ direction, threshold }, price) {
  return direction === 'above' ? price >= threshold : price <= threshold;
}

/** Returns the signed percentage by which `price` must move to reach `threshold`. */
export function calculateDistancePct(threshold, price) {
  return (threshold / price - 1) * 100;
}

/**
 * Returns the threshold from which `price` is exactly the re-arm margin back. Fired 'above' alerts
 * at or over it re-arm, as do fired 'below' alerts at or under it.
 */
export function calculateRearmThreshold(direction, price) {
  const factor = direction === 'above' ? 1 - REARM_MARGIN : 1 + REARM_MARGIN;
  // Rounding removes the floating-point error that would exclude a price exactly at the margin.
  return Number((price / factor).toFixed(8));
}
