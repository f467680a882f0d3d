import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { getMetalPrice } from '../../core/prices/quotes.js';
import { calculateReport } from '../../core/report/report.js';
import { shareReport } from '../services/report/shareReport.js';
import { selectQuotes } from '../store/priceSelectors.js';
import { useToday } from './useDevice.js';
import { useSales } from './usePortfolio.js';
import { useRangePoints } from './usePrices.js';
import { useServiceAction } from './useServices.js';
import { useSettings } from './useSettings.js';

/** `report` is the result of calculateReport, or null without items or a gold price. */
export function useReport(items) {
  const sales = useSales();
  const { settings } = useSettings();
  const quotes = useSelector(selectQuotes);
  const pricePoints = useRangePoints('gold', 'All');
  const today = useToday();
  const report = useMemo(() => {
    const price = getMetalPrice(quotes, 'gold');
    return price && items.length > 0
      ? calculateReport({ items, sales, settings, price, pricePoints, today })
      : null;
  }, [items, sales, settings, quotes, pricePoints, today]);
  return { report, shareReport: useServiceAction(shareReport) };
}
