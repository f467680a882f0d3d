import { useTranslation } from 'react-i18next';
import { formatMarketPrice, getFractionDigits } from '../../../core/alerts/alertPrices.js';
import { findLowAndHigh } from '../../../core/charts/downsample.js';
import { Row } from '../../components/Layout/Layout.js';
import { DashedLegend } from '../../components/LineChart/DashedLegend.js';
import { ExtremeValue } from '../../components/LineChart/ExtremeValue.js';
import { LineChart } from '../../components/LineChart/LineChart.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useRangePoints } from '../../hooks/usePrices.js';
import { useTheme } from '../../theme/theme.js';
import { styles } from './styles.js';

const CHART_HEIGHT = 84;

// A threshold further than this from the month's range, as a half-typed one is, would flatten the line.
const MAX_THRESHOLD_RATIO = 1.25;

/** The past month's prices, with the threshold as a dashed line. */
export function ThresholdChart({ fields }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatters = useFormatters();
  const { metal, unit, threshold } = fields;
  const points = useRangePoints(metal, '1M').map(({ timeMs, eurPerGram, usdValue }) => ({
    timeMs,
    price: unit === 'eur_g' ? eurPerGram : usdValue,
    threshold,
  }));
  if (points.length < 2) {
    return null;
  }

  const { low, high } = findLowAndHigh(points, 'price');
  const summary = t('alertEditor.chartSummary', {
    low: formatMarketPrice(formatters, low, fields),
    high: formatMarketPrice(formatters, high, fields),
  });
  const digitCount = getFractionDigits(fields);
  const rangeText = [low, high]
    .map((price) => formatters.formatNumber(price, digitCount, digitCount))
    .join(' – ');
  const showsThreshold =
    threshold > low / MAX_THRESHOLD_RATIO && threshold < high * MAX_THRESHOLD_RATIO;
  const series = [{ key: 'price', color: colors.series[metal], hasArea: true }];
  if (showsThreshold) {
    series.push({ key: 'threshold', color: colors.text, isDashed: true });
  }

  return (
    <>
      <LineChart points={points} series={series} height={CHART_HEIGHT} summary={summary} />
      <Row canWrap justify="space-between" aria-hidden style={styles.chartCaption}>
        <ExtremeValue label={t('common.rangeNames.1M')} amount={rangeText} />
        {showsThreshold && <DashedLegend label={t('alertEditor.thresholdLegend')} />}
      </Row>
    </>
  );
}
