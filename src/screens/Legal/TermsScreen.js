import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen/Screen.js';
import { LegalSections } from './LegalSections.js';
import { OperatorCard } from './OperatorCard.js';

const ICONS_BY_SECTION = {
  estimates: 'chart-line',
  tax: 'calculator-variant-outline',
  account: 'account-outline',
  subscription: 'crown-outline',
  availability: 'cloud-check-outline',
};

export function TermsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('legal.titles.Terms')}>
      <LegalSections documentName="terms" iconsBySection={ICONS_BY_SECTION} />
      <OperatorCard />
    </Screen>
  );
}
