import { useTranslation } from 'react-i18next';
import { calculateDistancePct, isPastThreshold } from '../../../core/alerts/alertPrices.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useMarketPrice } from '../../hooks/usePriceAlerts.js';
import { useRelativeDay } from '../../hooks/useRelativeDay.js';

const MIN_DISPLAYED_DISTANCE_PCT = 0.1;

/** Returns the line under an alert's title: the distance to go, when it fired, or why it is idle. */
export function useAlertStatusText(alert, isPaused) {
  const { t } = useTranslation();
  const { formatInstant, formatPercent } = useFormatters();
  const getRelativeDay = useRelativeDay();
  const price = useMarketPrice(alert);

  if (alert.state === 'fired') {
    const day = getRelativeDay(alert.lastFiredAt);
    const time = formatInstant(alert.lastFiredAt, day === 'earlier' ? 'dateTime' : 'time');
    return t(`alerts.status.fired.${day}`, { time });
  }
  if (alert.state === 'disabled') {
    return t('alerts.status.disabled');
  }
  if (isPaused) {
    return t('alerts.status.paused');
  }
  if (price === null) {
    return t('alerts.status.noPrice');
  }
  if (isPastThreshold(alert, price)) {
    return t(`alerts.status.past.${alert.direction}`);
  }
  const distancePct = Math.abs(calculateDistancePct(alert.threshold, price));
  return distancePct < MIN_DISPLAYED_DISTANCE_PCT
    ? t('alerts.status.near', { distance: formatPercent(MIN_DISPLAYED_DISTANCE_PCT) })
    : t('alerts.status.distance', { distance: formatPercent(distancePct) });
}
