import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button/Button.js';
import { Screen } from '../../components/Screen/Screen.js';
import { SectionTitle } from '../../components/SectionTitle/SectionTitle.js';
import { SkeletonList } from '../../components/Skeleton/Skeleton.js';
import { useEntitlement } from '../../hooks/useEntitlement.js';
import { useIsPortfolioLoaded } from '../../hooks/usePortfolio.js';
import { usePushPermission } from '../../hooks/usePushPermission.js';
import { useRouteAccess } from '../../hooks/useRouteAccess.js';
import { NotificationSettings } from './NotificationSettings.js';
import { PermissionBanner } from './PermissionBanner.js';
import { PriceAlertList } from './PriceAlertList.js';

/** `route.params.alertId` is the alert of a tapped notification. */
export function AlertsScreen({ route }) {
  const { t } = useTranslation();
  const isLoaded = useIsPortfolioLoaded();
  const isEntitled = useEntitlement().isEntitledTo('priceAlerts');
  const { permission, isUnavailable, requestPermission } = usePushPermission();
  const { openRoute } = useRouteAccess();

  return (
    <Screen
      title={t('alerts.title')}
      footer={
        <Button
          label={t('alerts.newAlert')}
          icon={isLoaded && !isEntitled ? 'lock-outline' : 'plus'}
          isDisabled={!isLoaded}
          onPress={() => openRoute('AlertEditor')}
        />
      }
    >
      <PermissionBanner
        permission={permission}
        isUnavailable={isUnavailable}
        onRequestPermission={requestPermission}
      />

      <SectionTitle>{t('alerts.priceAlerts')}</SectionTitle>
      {isLoaded ? (
        <PriceAlertList linkedAlertId={route.params?.alertId} isEntitled={isEntitled} />
      ) : (
        <SkeletonList rowCount={3} />
      )}

      <SectionTitle>{t('alerts.allPhones')}</SectionTitle>
      {isLoaded ? (
        <NotificationSettings onEnableNotice={requestPermission} />
      ) : (
        <SkeletonList rowCount={2} />
      )}
    </Screen>
  );
}
