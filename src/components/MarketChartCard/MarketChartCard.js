import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { findLowAndHigh } from '../../../core/charts/downsample.js';
import { listRangePoints } from '../../../core/prices/priceHistory.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { HERO_COLORS } from '../../theme/colors.js';
import { AppText } from '../AppText/AppText.js';
import { GainBadge } from '../Badge/GainBadge.js';
import { DisplayAmount } from '../DisplayAmount/DisplayAmount.js';
import { HeroCard } from '../Hero/HeroCard.js';
import { Icon } from '../Icon/Icon.js';
import { Column, Row } from '../Layout/Layout.js';
import { ExtremeValue } from '../LineChart/ExtremeValue.js';
import { LineChart } from '../LineChart/LineChart.js';
import { TimeAxis } from '../LineChart/TimeAxis.js';
import { RangeSelector } from '../RangeSelector/RangeSelector.js';
import { CHART_HEIGHT, styles } from './styles.js';

/**
 * The latest `valueKey` of a price series, above its chart and range selector.
 * `series.latestPoint` must exist. `metal` selects the line's color.
 */
export function MarketChartCard({ title, series, valueKey, metal, initialRange, formatValue }) {
  const { t } = useTranslation();
  const [range, setRange] = useState(initialRange);
  const [scrubbedPoint, setScrubbedPoint] = useState(null);
  const points = useMemo(() => listRangePoints({ ...series, range }), [series, range]);
  const { low, high } = useMemo(() => findLowAndHigh(points, valueKey), [points, valueKey]);
  const formatPointTime = usePointTimeFormatter(series);
  const firstValue = points[0][valueKey];
  const shownValue = (scrubbedPoint ?? series.latestPoint)[valueKey];

  return (
    <HeroCard>
      <AppText color="textMuted">{title}</AppText>
      <DisplayAmount cents={shownValue * 100} formatCents={() => formatValue(shownValue)} />
      {points.length < 2 ? (
        <MissingHistory />
      ) : (
        <>
          <Row style={styles.change}>
            <GainBadge gainPct={(shownValue / firstValue - 1) * 100} />
            <AppText variant="caption" color="textMuted" style={{ flex: 1 }}>
              {scrubbedPoint
                ? formatPointTime(scrubbedPoint)
                : t('marketChart.since', { time: formatPointTime(points[0]) })}
            </AppText>
          </Row>
          <Row canWrap gap="lg" style={styles.extremes}>
            <ExtremeValue label={t('marketChart.low')} amount={formatValue(low)} />
            <ExtremeValue label={t('marketChart.high')} amount={formatValue(high)} />
          </Row>
          <View style={styles.chart}>
            <LineChart
              points={points}
              series={[{ key: valueKey, color: HERO_COLORS.series[metal], hasArea: true }]}
              height={CHART_HEIGHT}
              onScrub={setScrubbedPoint}
              summary={t('marketChart.summary', {
                title,
                range: t(`common.rangeNames.${range}`),
                first: formatValue(firstValue),
                last: formatValue(series.latestPoint[valueKey]),
                low: formatValue(low),
                high: formatValue(high),
              })}
            />
          </View>
          <TimeAxis points={points} />
        </>
      )}
      <View style={styles.rangeSelector}>
        <RangeSelector value={range} onChange={setRange} />
      </View>
    </HeroCard>
  );
}

/** A daily close has a date but no time of day. */
function usePointTimeFormatter({ dailyPoints }) {
  const { formatDate, formatInstant } = useFormatters();
  return (point) =>
    dailyPoints.includes(point) ? formatDate(point.date) : formatInstant(point.timeMs);
}

function MissingHistory() {
  const { t } = useTranslation();
  return (
    <Column gap="sm" align="center" justify="center" style={styles.chartPlaceholder}>
      <Icon name="chart-line" size={32} color="textMuted" />
      <AppText color="textMuted" align="center">
        {t('marketChart.noHistory')}
      </AppText>
    </Column>
  );
}
