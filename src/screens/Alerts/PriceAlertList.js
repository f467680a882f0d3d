import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner/Banner.js';
import { ListCard } from '../../components/Card/ListCard.js';
import { useIsOnline } from '../../hooks/useDevice.js';
import { usePriceAlerts } from '../../hooks/usePriceAlerts.js';
import { useRouteAccess } from '../../hooks/useRouteAccess.js';
import { AlertRow } from './AlertRow.js';
import { EmptyAlerts } from './EmptyAlerts.js';

/** The linked alert goes first, so that it is on screen however long the list is. */
export function PriceAlertList({ linkedAlertId, isEntitled }) {
  const { t } = useTranslation();
  const alerts = usePriceAlerts();
  const isOnline = useIsOnline();
  const { openRoute } = useRouteAccess();
  const linkedAlert = alerts.find(({ id }) => id === linkedAlertId);
  const otherAlerts = alerts.filter((alert) => alert !== linkedAlert);

  if (alerts.length === 0) {
    return <EmptyAlerts isEntitled={isEntitled} />;
  }
  return (
    <>
      {!isEntitled && (
        <Banner
          icon="pause-circle-outline"
          message={t('alerts.paused.message')}
          actionLabel={t('alerts.paused.action')}
          onAction={() => openRoute('Paywall', { feature: 'priceAlerts' })}
        />
      )}
      {isEntitled && !isOnline && (
        <Banner icon="cloud-off-outline" tone="neutral" message={t('alerts.offline')} />
      )}
      <ListCard>
        {linkedAlert && (
          <AlertRow key={linkedAlert.id} alert={linkedAlert} isPaused={!isEntitled} isLinked />
        )}
        {otherAlerts.map((alert) => (
          <AlertRow key={alert.id} alert={alert} isPaused={!isEntitled} />
        ))}
      </ListCard>
    </>
  );
}
