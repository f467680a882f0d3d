import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText/AppText.js';
import { Banner } from '../../components/Banner/Banner.js';
import { ListCard } from '../../components/Card/ListCard.js';
import { HeroCard } from '../../components/Hero/HeroCard.js';
import { Column } from '../../components/Layout/Layout.js';
import { ListRow } from '../../components/ListRow/ListRow.js';
import { LogoRosette } from '../../components/Rosette/LogoRosette.js';
import { Screen } from '../../components/Screen/Screen.js';
import { SectionTitle } from '../../components/SectionTitle/SectionTitle.js';
import { useServices } from '../../hooks/useServices.js';
import { OperatorCard } from './OperatorCard.js';

const ICONS_BY_CREDIT = {
  coins: 'circle-multiple-outline',
  cityNames: 'city-variant-outline',
  coordinates: 'earth',
  dealers: 'storefront-outline',
  referencePrices: 'chart-line',
  design: 'format-font',
};

export function AboutScreen() {
  const { t } = useTranslation();
  const { build } = useServices();
  return (
    <Screen title={t('legal.titles.About')}>
      <HeroCard>
        <Column gap="xs" align="center">
          <LogoRosette size={170} />
          <AppText variant="title">Zecchino</AppText>
          <AppText variant="caption" weight="medium" color="primary">
            {t('legal.about.version', { version: build.version })}
          </AppText>
          <AppText color="textMuted" align="center">
            {t('legal.about.description')}
          </AppText>
        </Column>
      </HeroCard>
      <Banner tone="neutral" message={t('legal.about.disclaimer')} />
      <OperatorCard />
      <SectionTitle>{t('legal.about.creditsSection')}</SectionTitle>
      <ListCard>
        {Object.entries(ICONS_BY_CREDIT).map(([creditName, icon]) => (
          <ListRow
            key={creditName}
            icon={icon}
            title={t(`legal.about.credits.${creditName}.title`)}
            subtitle={t(`legal.about.credits.${creditName}.text`)}
          />
        ))}
      </ListCard>
    </Screen>
  );
}
