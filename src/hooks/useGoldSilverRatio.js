import { useMemo } from 'react';
import { buildRatioSeries, createRatioPoint } from '../../core/prices/goldSilverRatio.js';
import { usePriceSeries } from './usePrices.js';

/** Returns `{ dailyPoints, intradayPoints, latestPoint }`, whose points have a `ratio`. */
export function useRatioSeries() {
  const goldSeries = usePriceSeries('gold');
  const silverSeries = usePriceSeries('silver');
  return useMemo(() => buildRatioSeries(goldSeries, silverSeries), [goldSeries, silverSeries]);
}

/** Returns the latest ratio, or null while either quote is missing. */
export function useLatestRatio() {
  const goldPoint = usePriceSeries('gold').latestPoint;
  const silverPoint = usePriceSeries('silver').latestPoint;
  return createRatioPoint(goldPoint, silverPoint)?.ratio ?? null;
}
