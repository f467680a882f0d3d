import { useTranslation } from 'react-i18next';
import { useQuoteStatus, useRefreshPrices } from '../../hooks/usePrices.js';
import { Banner } from '../Banner/Banner.js';

const ICONS_BY_STATUS = {
  offline: 'cloud-off-outline',
  stale: 'clock-alert-outline',
  unavailable: 'cloud-alert-outline',
};

/** Explains an offline, stale or unavailable price. It renders nothing otherwise. */
export function QuoteBanner({ metal = 'gold' }) {
  const { t } = useTranslation();
  const { status, timeText } = useQuoteStatus(metal);
  const refreshPrices = useRefreshPrices();
  if (!ICONS_BY_STATUS[status]) {
    return null;
  }
  return (
    <Banner
      icon={ICONS_BY_STATUS[status]}
      message={t(`common.quoteBanner.${status}`, { time: timeText })}
      actionLabel={t('common.retry')}
      onAction={refreshPrices}
    />
  );
}
