import { useTranslation } from 'react-i18next';
import { formatMarketPrice } from '../../../core/alerts/alertPrices.js';
import { findLowAndHigh } from '../../../core/charts/downsample.js';
import { AppText } from '../../components/AppText/AppText.js';
import { Row } from '../../components/Layout/Layout.js';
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
  const range = {
    low: formatMarketPrice(formatters, low, fields),
    high: formatMarketPrice(formatters, high, fields),
  };
  const series = [{ key: 'price', color: colors.series[metal], hasArea: true }];
  if (threshold > low / MAX_THRESHOLD_RATIO && threshold < high * MAX_THRESHOLD_RATIO) {
    series.push({ key: 'threshold', color: colors.text, isDashed: true });
  }

  return (
    <>
      <LineChart
        points={points}
        series={series}
        height={CHART_HEIGHT}
        summary={t('alertEditor.chartSummary', range)}
      />
      <Row canWrap justify="space-between" aria-hidden style={styles.chartCaption}>
        <AppText variant="caption" color="textMuted">
          {t('common.rangeNames.1M')}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {range.low} – {range.high}
        </AppText>
      </Row>
    </>
  );
}
