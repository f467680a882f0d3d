import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText/AppText.js';
import { Card } from '../../components/Card/Card.js';
import { Hero } from '../../components/Hero/Hero.js';
import { IconTile } from '../../components/Icon/IconTile.js';
import { Row } from '../../components/Layout/Layout.js';
import { styles } from './styles.js';

/** Shows the summary of `legal.<documentName>`, then a card per key of `iconsBySection`. */
export function LegalSections({ documentName, iconsBySection }) {
  const { t } = useTranslation(undefined, { keyPrefix: `legal.${documentName}` });
  return (
    <>
      <Hero style={styles.summary}>
        <AppText variant="amount">{t('summary.title')}</AppText>
        <AppText color="textMuted">{t('summary.text')}</AppText>
      </Hero>
      {Object.entries(iconsBySection).map(([sectionName, icon]) => (
        <Card key={sectionName}>
          <Row gap="md">
            <IconTile name={icon} />
            <AppText role="heading" variant="row" weight="semibold" style={styles.sectionTitle}>
              {t(`${sectionName}.title`)}
            </AppText>
          </Row>
          <AppText color="textMuted">{t(`${sectionName}.text`)}</AppText>
        </Card>
      ))}
    </>
  );
}
