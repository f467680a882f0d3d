import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { COMPARISON_BASE } from '../../../core/charts/comparison.js';
import { getUtcDate } from '../../../core/dates/calendarDate.js';
import { AppText } from '../../components/AppText/AppText.js';
import { Card } from '../../components/Card/Card.js';
import { Column, Row } from '../../components/Layout/Layout.js';
import { LineChart } from '../../components/LineChart/LineChart.js';
import { TimeAxis } from '../../components/LineChart/TimeAxis.js';
import { RangeSelector } from '../../components/RangeSelector/RangeSelector.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useComparison } from '../../hooks/usePortfolioHistory.js';
import { useTheme } from '../../theme/theme.js';
import { styles } from './styles.js';

const COMPARED_SERIES = ['gold', 'silver', 'bitcoin'];

/** A logarithmic scale keeps gold and silver readable beside Bitcoin over long ranges. */
function convertToLogScale({ timeMs, gold, silver, bitcoin }) {
  return {
    timeMs,
    gold: Math.log(gold),
    silver: Math.log(silver),
    bitcoin: Math.log(bitcoin),
    base: Math.log(COMPARISON_BASE),
  };
}

export const ComparisonCard = memo(function ComparisonCard() {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [range, setRange] = useState('1Y');
  const points = useComparison(range);
  const hasChart = points.length > 1;
  return (
    <Card gap="sm">
      <Column>
        <AppText role="heading" variant="heading">
          {t('dashboard.comparisonTitle')}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {hasChart
            ? t('dashboard.comparisonSubtitle', { date: formatDate(getUtcDate(points[0].timeMs)) })
            : t('dashboard.noComparison')}
        </AppText>
      </Column>
      {hasChart && <ComparisonPlot points={points} range={range} />}
      <RangeSelector value={range} onChange={setRange} />
    </Card>
  );
});

function ComparisonPlot({ points, range }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatPercent } = useFormatters();
  const drawnPoints = useMemo(() => points.map(convertToLogScale), [points]);
  const legend = COMPARED_SERIES.map((key) => ({
    key,
    color: colors.series[key],
    label: key === 'gold' ? t('dashboard.yourGold') : t(`common.series.${key}`),
    changeText: formatPercent(points.at(-1)[key] - COMPARISON_BASE, { isSigned: true }),
  }));

  return (
    <>
      <Row canWrap justify="space-between">
        {legend.map(({ key, color, label, changeText }) => (
          <Column key={key} accessible>
            <Row gap="xs">
              <View style={[styles.legendDot, { backgroundColor: color }]} />
              <AppText variant="caption" color="textMuted">
                {label}
              </AppText>
            </Row>
            <AppText weight="semibold">{changeText}</AppText>
          </Column>
        ))}
      </Row>
      <LineChart
        points={drawnPoints}
        series={[...legend, { key: 'base', color: colors.outline, isDashed: true }]}
        height={140}
        summary={t('dashboard.comparisonSummary', {
          range: t(`common.rangeNames.${range}`),
          changes: legend.map(({ label, changeText }) => `${label} ${changeText}`).join(', '),
        })}
      />
      <TimeAxis points={points} />
    </>
  );
}
