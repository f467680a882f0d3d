import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText/AppText.js';
import { Column, Row } from '../../components/Layout/Layout.js';
import { DashedLegend } from '../../components/LineChart/DashedLegend.js';
import { LineChart } from '../../components/LineChart/LineChart.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useTheme } from '../../theme/theme.js';

/** The gold price since the purchase. `breakEvenPrice` is null for an item with no known cost. */
export function PriceChart({ prices, breakEvenPrice }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate, formatPricePerGram } = useFormatters();
  const [scrubbedPoint, setScrubbedPoint] = useState(null);
  const points = useMemo(
    () => prices.map((point) => ({ ...point, breakEvenPrice })),
    [prices, breakEvenPrice],
  );
  const date = formatDate(points[0].date, 'monthYear');
  const series = [{ key: 'eurPerGram', color: colors.series.gold, hasArea: true }];
  if (breakEvenPrice !== null) {
    series.push({ key: 'breakEvenPrice', color: colors.textMuted, isDashed: true });
  }

  return (
    <Column gap="xs">
      <Row>
        <AppText variant="row" weight="semibold" style={{ flex: 1 }}>
          {scrubbedPoint ? formatDate(scrubbedPoint.date) : t('itemDetail.priceSince', { date })}
        </AppText>
        <AppText weight="medium">
          {formatPricePerGram((scrubbedPoint ?? points.at(-1)).eurPerGram)}
        </AppText>
      </Row>
      <LineChart
        points={points}
        series={series}
        height={104}
        onScrub={setScrubbedPoint}
        summary={t('itemDetail.chartSummary', {
          date,
          start: formatPricePerGram(points[0].eurPerGram),
          end: formatPricePerGram(points.at(-1).eurPerGram),
        })}
      />
      {breakEvenPrice !== null && (
        <DashedLegend
          label={t('itemDetail.breakEven', { price: formatPricePerGram(breakEvenPrice) })}
        />
      )}
    </Column>
  );
}
