import { useTranslation } from 'react-i18next';
import { listAssumptions } from '../../../core/tax/taxTexts.js';
import { AppText } from '../../components/AppText/AppText.js';
import { Card } from '../../components/Card/Card.js';
import { Column, Divider } from '../../components/Layout/Layout.js';
import { SectionTitle } from '../../components/SectionTitle/SectionTitle.js';
import { styles } from './styles.js';

export function TaxAssumptions() {
  const { t } = useTranslation();
  return (
    <Column gap="md" style={styles.assumptions}>
      <SectionTitle>{t('tax.assumptions.title')}</SectionTitle>
      <Card>
        {listAssumptions(t).map(({ title, text }) => (
          <Column key={title} accessible>
            <AppText weight="medium">{title}</AppText>
            <AppText color="textMuted">{text}</AppText>
          </Column>
        ))}
        <Divider />
        <AppText variant="caption" color="textMuted">
          {t('tax.legalSource')}
        </AppText>
      </Card>
    </Column>
  );
}
