import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { getLocalDate } from '../../core/dates/calendarDate.js';
import { calculateDayChangePct, listRangePoints } from '../../core/prices/priceHistory.js';
import { getMetalPrice } from '../../core/prices/quotes.js';
import { refreshPrices } from '../services/prices/priceRefresh.js';
import {
  selectDailyRows,
  selectGoldEurPerGram,
  selectPriceSeries,
  selectPrices,
  selectQuoteStatus,
  selectQuotes,
} from '../store/priceSelectors.js';
import { useToday } from './useDevice.js';
import { useFormatters } from './useFormatters.js';
import { useServiceAction } from './useServices.js';

/** Returns the gold price, or null before the first quote. */
export function useGoldEurPerGram() {
  return useSelector(selectGoldEurPerGram);
}

/** Returns `{ dailyPoints, intradayPoints, latestPoint }` for a series. */
export function usePriceSeries(seriesName) {
  return useSelector((state) => selectPriceSeries(state, seriesName));
}

/** Returns `{ eurPerGram, usdPerOz, eurUsd, quotedAt, dayChangePct }`, or null without a quote. */
export function useMetalPrice(metal) {
  const price = getMetalPrice(useSelector(selectQuotes), metal);
  const { dailyPoints, latestPoint } = usePriceSeries(metal);
  return price && { ...price, dayChangePct: calculateDayChangePct(dailyPoints, latestPoint) };
}

export function useRangePoints(seriesName, range) {
  const series = usePriceSeries(seriesName);
  return useMemo(() => listRangePoints({ ...series, range }), [series, range]);
}

/** Returns the daily history rows, the input of findExchangeRate. */
export function useDailyRows() {
  return useSelector(selectDailyRows);
}

/** `timeText` is the quote's time, with its date unless that is today. */
export function useQuoteStatus(seriesName) {
  const { formatInstant } = useFormatters();
  const today = useToday();
  const status = useSelector((state) => selectQuoteStatus(state, seriesName));
  const quotedAt = useSelector((state) => selectQuotes(state)[seriesName]?.quotedAt);
  const isSimulated = useSelector((state) => selectPrices(state).isSimulated);
  const timeText =
    quotedAt && formatInstant(quotedAt, getLocalDate(quotedAt) === today ? 'time' : 'dateTime');
  return { status, timeText, isSimulated };
}

export function useRefreshPrices() {
  return useServiceAction(refreshPrices);
}
