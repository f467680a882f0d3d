import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner/Banner.js';
import { useServices } from '../../hooks/useServices.js';

/** Explains why pushes cannot reach this device. It renders nothing when they can. */
export function PermissionBanner({ permission, isUnavailable, onRequestPermission }) {
  const { t } = useTranslation();
  const { links } = useServices();
  if (permission === 'denied' || permission === 'undetermined') {
    return (
      <Banner
        icon="bell-off-outline"
        message={t(`alerts.permission.${permission}`)}
        actionLabel={t('alerts.permission.turnOn')}
        onAction={permission === 'denied' ? links.openSystemSettings : onRequestPermission}
      />
    );
  }
  return (
    isUnavailable && <Banner icon="bell-off-outline" message={t('alerts.permission.unavailable')} />
  );
}
