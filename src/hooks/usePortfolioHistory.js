import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { buildRangeComparison } from '../../core/charts/comparison.js';
import { buildTrend } from '../../core/charts/trend.js';
import { selectHoldingsTimeline, selectSalesTotal } from '../store/historySelectors.js';
import { usePriceSeries } from './usePrices.js';

export function useTrend(range) {
  const timeline = useSelector(selectHoldingsTimeline);
  const priceSeries = usePriceSeries('gold');
  return useMemo(
    () => buildTrend({ timeline, priceSeries, range }),
    [timeline, priceSeries, range],
  );
}

export function useComparison(range) {
  const gold = usePriceSeries('gold');
  const silver = usePriceSeries('silver');
  const bitcoin = usePriceSeries('bitcoin');
  return useMemo(
    () => buildRangeComparison({ gold, silver, bitcoin }, range),
    [gold, silver, bitcoin, range],
  );
}

export function useSalesTotal() {
  return useSelector(selectSalesTotal);
}
