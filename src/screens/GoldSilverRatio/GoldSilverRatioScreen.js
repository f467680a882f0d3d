import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText/AppText.js';
import { Card } from '../../components/Card/Card.js';
import { Row } from '../../components/Layout/Layout.js';
import { MarketChartCard } from '../../components/MarketChartCard/MarketChartCard.js';
import { MissingQuote } from '../../components/MarketChartCard/MissingQuote.js';
import { QuoteBanner } from '../../components/QuoteStatus/QuoteBanner.js';
import { QuoteStatus } from '../../components/QuoteStatus/QuoteStatus.js';
import { PullToRefresh } from '../../components/Screen/PullToRefresh.js';
import { Screen } from '../../components/Screen/Screen.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useRatioSeries } from '../../hooks/useGoldSilverRatio.js';
import { useMetalPrice, useRefreshPrices } from '../../hooks/usePrices.js';

export function GoldSilverRatioScreen() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const refreshPrices = useRefreshPrices();
  const series = useRatioSeries();

  return (
    <Screen
      title={t('goldSilverRatio.title')}
      refreshControl={<PullToRefresh onRefresh={refreshPrices} />}
    >
      {series.latestPoint ? (
        <>
          <QuoteBanner />
          <MarketChartCard
            title={t('goldSilverRatio.label')}
            series={series}
            valueKey="ratio"
            metal="gold"
            initialRange="1Y"
            formatValue={(ratio) => formatNumber(ratio, 1, 1)}
          />
          <Card>
            <QuoteRow metal="gold" />
            <QuoteRow metal="silver" />
          </Card>
          <Card gap="xs">
            <AppText role="heading" variant="heading">
              {t('goldSilverRatio.explanationTitle')}
            </AppText>
            <AppText color="textMuted">{t('goldSilverRatio.explanation')}</AppText>
          </Card>
        </>
      ) : (
        <MissingQuote />
      )}
    </Screen>
  );
}

function QuoteRow({ metal }) {
  const { formatPrice } = useFormatters();
  const { usdPerOz } = useMetalPrice(metal);
  return (
    <Row accessible canWrap justify="space-between">
      <QuoteStatus metal={metal} />
      <AppText weight="medium">{formatPrice(usdPerOz, 'USD')}/oz</AppText>
    </Row>
  );
}
