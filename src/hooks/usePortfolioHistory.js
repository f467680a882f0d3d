import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { buildComparison } from '../../core/charts/comparison.js';
import { buildTrend } from '../../core/charts/trend.js';
import { selectHoldingsTimeline, selectSalesTotal } from '../store/historySelectors.js';
import { usePriceSeries, useRangePoints } from './usePrices.js';

export function useTrend(range) {
  const timeline = useSelector(selectHoldingsTimeline);
  const priceSeries = usePriceSeries('gold');
  return useMemo(
    () => buildTrend({ timeline, priceSeries, range }),
    [timeline, priceSeries, range],
  );
}

export function useComparison(range) {
  const gold = useRangePoints('gold', range);
  const silver = useRangePoints('silver', range);
  const bitcoin = useRangePoints('bitcoin', range);
  return useMemo(() => buildComparison({ gold, silver, bitcoin }), [gold, silver, bitcoin]);
}

export function useSalesTotal() {
  return useSelector(selectSalesTotal);
}
