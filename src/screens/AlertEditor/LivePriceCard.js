import { useTranslation } from 'react-i18next';
import { formatMarketPrice } from '../../../core/alerts/alertPrices.js';
import { AppText } from '../../components/AppText/AppText.js';
import { HeroCard } from '../../components/Hero/HeroCard.js';
import { Column } from '../../components/Layout/Layout.js';
import { QuoteStatus } from '../../components/QuoteStatus/QuoteStatus.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useMarketPrice } from '../../hooks/usePriceAlerts.js';
import { ThresholdChart } from './ThresholdChart.js';

export function LivePriceCard({ fields }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const price = useMarketPrice(fields);
  return (
    <HeroCard>
      <Column gap="sm">
        <Column accessible>
          <QuoteStatus metal={fields.metal} />
          {price === null ? (
            <AppText>{t('alertEditor.noPrice')}</AppText>
          ) : (
            <AppText variant="title">{formatMarketPrice(formatters, price, fields)}</AppText>
          )}
        </Column>
        <ThresholdChart fields={fields} />
      </Column>
    </HeroCard>
  );
}
