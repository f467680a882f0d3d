import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText/AppText.js';
import { QuoteBanner } from '../../components/QuoteStatus/QuoteBanner.js';
import { Screen } from '../../components/Screen/Screen.js';
import { SkeletonList } from '../../components/Skeleton/Skeleton.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { usePortfolioValue } from '../../hooks/usePortfolio.js';
import {
  GainSection,
  PriceSection,
  RealizedSection,
  SaleValueSection,
} from './BreakdownSections.js';

export function GainBreakdownScreen() {
  const { t } = useTranslation();
  const { displayCurrency } = useFormatters();
  const value = usePortfolioValue();
  return (
    <Screen title={t('gainBreakdown.title')}>
      <QuoteBanner />
      {value ? (
        <>
          <SaleValueSection value={value} />
          <GainSection value={value} />
          <RealizedSection />
          <PriceSection />
          <AppText variant="caption" color="textMuted">
            {t('gainBreakdown.note')} {displayCurrency === 'USD' && t('gainBreakdown.dollarNote')}
          </AppText>
        </>
      ) : (
        <SkeletonList />
      )}
    </Screen>
  );
}
