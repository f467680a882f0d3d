import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen/Screen.js';
import { AccountSection } from './AccountSection.js';
import { LockSection } from './LockSection.js';
import { ProtectionSummary } from './ProtectionSummary.js';

export function SecurityScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('security.title')}>
      <ProtectionSummary />
      <LockSection />
      <AccountSection />
    </Screen>
  );
}
