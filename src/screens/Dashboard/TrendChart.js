import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText.js';
import { GainText } from '../../components/GainText/GainText.js';
import { Column, Row } from '../../components/Layout/Layout.js';
import { DashedLegend } from '../../components/LineChart/DashedLegend.js';
import { ExtremeValue } from '../../components/LineChart/ExtremeValue.js';
import { LineChart } from '../../components/LineChart/LineChart.js';
import { COST_SERIES, VALUE_SERIES } from '../../components/LineChart/portfolioSeries.js';
import { RangeSelector } from '../../components/RangeSelector/RangeSelector.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useTrend } from '../../hooks/usePortfolioHistory.js';
import { usePreference } from '../../hooks/usePreferences.js';
import { TREND_CHART_HEIGHT, styles } from './styles.js';

/** A cost line far outside the period's range of values would flatten the value line. */
function canShowCostLine({ points, low, high }) {
  const marginCents = 2 * (high - low);
  return points.some(
    ({ costCents }) => costCents >= low - marginCents && costCents <= high + marginCents,
  );
}

export const TrendChart = memo(function TrendChart({ onScrub }) {
  const { t } = useTranslation();
  const [range, setRange] = usePreference('chartRange');
  const trend = useTrend(range);
  return (
    <Column gap="xs">
      {trend ? (
        <TrendPlot trend={trend} range={range} onScrub={onScrub} />
      ) : (
        <Column justify="center" style={styles.trendPlaceholder}>
          <AppText color="textMuted" align="center">
            {t('dashboard.noTrend')}
          </AppText>
        </Column>
      )}
      <RangeSelector value={range} onChange={setRange} />
    </Column>
  );
});

function TrendPlot({ trend, range, onScrub }) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();
  const [low, high] = [trend.low, trend.high].map((cents) =>
    formatMoney(cents, { fractionDigits: 0 }),
  );
  const rangeName = t(`common.rangeNames.${range}`);
  const showsCostLine = canShowCostLine(trend);
  return (
    <>
      <View style={styles.trendChart}>
        <LineChart
          points={trend.points}
          series={showsCostLine ? [VALUE_SERIES, COST_SERIES] : [VALUE_SERIES]}
          height={TREND_CHART_HEIGHT}
          summary={t('dashboard.trendSummary', { range: rangeName, low, high })}
          onScrub={onScrub}
        />
      </View>
      <Row canWrap justify="space-between" style={styles.compactRows}>
        <ExtremeValue label={t('dashboard.low')} amount={low} />
        {showsCostLine && <DashedLegend label={t('dashboard.amountPaid')} />}
        <ExtremeValue label={t('dashboard.high')} amount={high} />
      </Row>
      <AppText variant="caption" color="textMuted" align="center">
        {range === 'All' ? (
          t(trend.historyStartDate ? 'dashboard.historyStart' : 'dashboard.trendStart', {
            date: formatDate(trend.points[0].date),
          })
        ) : (
          <>
            {t('dashboard.periodGain', { range: rangeName })}{' '}
            <GainText variant="caption" gainCents={trend.periodGainCents} fractionDigits={0} />
          </>
        )}
      </AppText>
    </>
  );
}
