import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { FREE_ITEM_LIMIT } from '../../core/plan/plan.js';
import { selectPlanStatus } from '../store/billingSelectors.js';
import { useSubscription } from './useBilling.js';
import { useFormatters } from './useFormatters.js';

/** Returns the result of getPlanStatus with its `title` and `summary`, or null while loading. */
export function usePlanStatus() {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  const { storeName } = useSubscription();
  const status = useSelector(selectPlanStatus);
  if (!status) {
    return null;
  }
  const { phase, dateMs, dayCount } = status;
  const textValues = {
    count: dayCount,
    // No-break spaces keep the date on one line when the summary wraps.
    date: dateMs && formatInstant(dateMs, 'long').replaceAll(' ', '\u00a0'),
    limit: FREE_ITEM_LIMIT,
    store: storeName,
  };
  return {
    ...status,
    title: t(`plan.phases.${phase}.title`),
    summary: t(`plan.phases.${phase}.summary`, textValues),
  };
}
