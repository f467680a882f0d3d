import { useSelector } from 'react-redux';
import { getMarketPrice } from '../../core/alerts/alertPrices.js';
import {
  deletePriceAlert,
  savePriceAlert,
  setPriceAlertState,
} from '../services/notifications/alertActions.js';
import { selectActiveAlertCount, selectPriceAlerts } from '../store/alertSelectors.js';
import { selectQuotes } from '../store/priceSelectors.js';
import { useServiceAction } from './useServices.js';

/** Returns the alerts, newest first. */
export function usePriceAlerts() {
  return useSelector(selectPriceAlerts);
}

export function useActiveAlertCount() {
  return useSelector(selectActiveAlertCount);
}

/** Returns the latest price of `market`, which is `{ metal, unit }`, or null without a quote. */
export function useMarketPrice(market) {
  return useSelector((state) => getMarketPrice(selectQuotes(state), market));
}

export function useAlertActions() {
  return {
    saveAlert: useServiceAction(savePriceAlert),
    setAlertState: useServiceAction(setPriceAlertState),
    deleteAlert: useServiceAction(deletePriceAlert),
  };
}
