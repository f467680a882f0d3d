import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen/Screen.js';
import { LegalSections } from './LegalSections.js';
import { OperatorCard } from './OperatorCard.js';

const ICONS_BY_SECTION = {
  storedData: 'database-outline',
  serverEncryption: 'cloud-lock-outline',
  deviceEncryption: 'cellphone-lock',
  localData: 'map-marker-off-outline',
  ai: 'text-recognition',
  thirdParties: 'account-network-outline',
  rights: 'scale-balance',
};

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('legal.titles.Privacy')}>
      <LegalSections documentName="privacy" iconsBySection={ICONS_BY_SECTION} />
      <OperatorCard />
    </Screen>
  );
}
