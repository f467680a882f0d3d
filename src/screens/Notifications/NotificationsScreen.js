import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner/Banner.js';
import { Button } from '../../components/Button/Button.js';
import { IconButton } from '../../components/Button/IconButton.js';
import { EmptyState } from '../../components/EmptyState/EmptyState.js';
import { Screen } from '../../components/Screen/Screen.js';
import { SkeletonList } from '../../components/Skeleton/Skeleton.js';
import { useIsOnline } from '../../hooks/useDevice.js';
import { useMarkNotificationsRead, useNotifications } from '../../hooks/useNotifications.js';
import { useIsPortfolioLoaded } from '../../hooks/usePortfolio.js';
import { NotificationList } from './NotificationList.js';

export function NotificationsScreen({ navigation }) {
  const { t } = useTranslation();
  const notifications = useNotifications();
  const isLoaded = useIsPortfolioLoaded();
  const isOnline = useIsOnline();
  const openAlerts = () => navigation.navigate('Alerts');
  useMarkNotificationsRead();

  return (
    <Screen
      title={t('notifications.title')}
      trailing={
        <IconButton icon="tune-variant" label={t('notifications.manage')} onPress={openAlerts} />
      }
    >
      {!isOnline && (
        <Banner icon="cloud-off-outline" tone="neutral" message={t('notifications.offline')} />
      )}
      {!isLoaded && <SkeletonList />}
      {isLoaded && notifications.length > 0 && <NotificationList notifications={notifications} />}
      {isLoaded && notifications.length === 0 && (
        <EmptyState
          icon="bell-outline"
          title={t('notifications.empty.title')}
          message={t('notifications.empty.message')}
        >
          <Button
            label={t('notifications.empty.action')}
            variant="secondary"
            onPress={openAlerts}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
