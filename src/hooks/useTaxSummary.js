import { useMemo } from 'react';
import { getYear } from '../../core/dates/calendarDate.js';
import { calculateDetailedTaxSummary, listTaxYears } from '../../core/tax/taxSummary.js';
import { shareTaxSummary } from '../services/tax/shareTaxSummary.js';
import { useToday } from './useDevice.js';
import { useFormatters } from './useFormatters.js';
import { useItems, useSales } from './usePortfolio.js';
import { useServiceAction } from './useServices.js';

export function useTaxSummary(year) {
  const items = useItems();
  const sales = useSales();
  return useMemo(() => calculateDetailedTaxSummary({ items, sales, year }), [items, sales, year]);
}

/** `defaultYear` is that of the latest sale, or without sales the current one. */
export function useTaxYears() {
  const items = useItems();
  const sales = useSales();
  const today = useToday();
  return useMemo(() => {
    const latestSaleYear = sales.reduce((year, sale) => Math.max(year, getYear(sale.date)), 0);
    return {
      years: listTaxYears({ items, sales, today }),
      defaultYear: latestSaleYear || getYear(today),
    };
  }, [items, sales, today]);
}

/** Returns a formatter of euro cents. Tax amounts stay in EUR whatever the display currency is. */
export function useEuroFormatter() {
  const { formatAmount } = useFormatters();
  return (cents, options) => formatAmount(cents / 100, 'EUR', options);
}

export function useShareTaxSummary() {
  return useServiceAction(shareTaxSummary);
}
