import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText/AppText.js';
import { Card } from '../../components/Card/Card.js';
import { HeroCard } from '../../components/Hero/HeroCard.js';
import { IconTile } from '../../components/Icon/IconTile.js';
import { Column, Row } from '../../components/Layout/Layout.js';

/** Shows the summary of `legal.<documentName>`, then a card per key of `iconsBySection`. */
export function LegalSections({ documentName, iconsBySection }) {
  const { t } = useTranslation(undefined, { keyPrefix: `legal.${documentName}` });
  return (
    <>
      <HeroCard>
        <Column gap="xs">
          <AppText variant="amount">{t('summary.title')}</AppText>
          <AppText color="textMuted">{t('summary.text')}</AppText>
        </Column>
      </HeroCard>
      {Object.entries(iconsBySection).map(([sectionName, icon]) => (
        <Card key={sectionName}>
          <Row gap="md">
            <IconTile name={icon} />
            <AppText role="heading" variant="row" weight="semibold" style={{ flex: 1 }}>
              {t(`${sectionName}.title`)}
            </AppText>
          </Row>
          <AppText color="textMuted">{t(`${sectionName}.text`)}</AppText>
        </Card>
      ))}
    </>
  );
}
