import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/Card/ListCard.js';
import { ListRow } from '../../components/ListRow/ListRow.js';
import { BIOMETRIC_ICONS } from '../../components/PinPad/biometricIcons.js';
import { RouteRow } from '../../components/RouteRow/RouteRow.js';
import { SectionTitle } from '../../components/SectionTitle/SectionTitle.js';
import { ToggleRow } from '../../components/Toggle/ToggleRow.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useLock, useLockActions } from '../../hooks/useLock.js';

export function LockSection() {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle>{t('security.deviceSection')}</SectionTitle>
      <ListCard>
        <RouteRow
          routeName="ChangePin"
          icon="dialpad"
          title={t('security.pin.title')}
          subtitle={t('security.pin.subtitle')}
        />
        <BiometricRow />
      </ListCard>
    </>
  );
}

function BiometricRow() {
  const { t } = useTranslation();
  const { biometricType, isBiometricEnabled } = useLock();
  const change = useAsyncAction(useLockActions().setBiometricEnabled);

  if (!biometricType) {
    return (
      <ListRow
        icon="fingerprint-off"
        title={t('security.biometrics.unavailableTitle')}
        subtitle={t('security.biometrics.unavailableSubtitle')}
      />
    );
  }
  return (
    <ToggleRow
      icon={BIOMETRIC_ICONS[biometricType]}
      title={t(`lock.biometrics.${biometricType}`)}
      subtitle={t('security.biometrics.subtitle')}
      value={isBiometricEnabled}
      onChange={change.run}
    />
  );
}
