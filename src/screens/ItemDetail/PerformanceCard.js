import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listPricesSince } from '../../../core/charts/trend.js';
import {
  calculatePremiumOverSpotPct,
  calculateYearlyReturnPct,
} from '../../../core/valuation/itemPerformance.js';
import { calculateBreakEvenPrice, hasKnownCost } from '../../../core/valuation/itemValue.js';
import { AppText } from '../../components/AppText/AppText.js';
import { Card } from '../../components/Card/Card.js';
import { Row } from '../../components/Layout/Layout.js';
import { DashedLegend } from '../../components/LineChart/DashedLegend.js';
import { LineChart } from '../../components/LineChart/LineChart.js';
import { Stat, StatRow } from '../../components/Stat/Stat.js';
import { useToday } from '../../hooks/useDevice.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useItemValue, useReplacementCostCents } from '../../hooks/useItemValue.js';
import { usePriceSeries } from '../../hooks/usePrices.js';
import { useTheme } from '../../theme/theme.js';
import { getGainColor } from '../../theme/tones.js';

export function PerformanceCard({ item }) {
  const { t } = useTranslation();
  const { formatMoney, formatPercent } = useFormatters();
  const today = useToday();
  const priceSeries = usePriceSeries('gold');
  const value = useItemValue(item);
  const replacementCostCents = useReplacementCostCents(item);
  if (!value) {
    return null;
  }

  const premiumPct = calculatePremiumOverSpotPct(item, priceSeries.dailyPoints);
  const yearlyReturnPct = calculateYearlyReturnPct(value, {
    purchaseDate: item.purchaseDate,
    today,
  });
  return (
    <Card>
      <PriceSincePurchase
        priceSeries={priceSeries}
        purchaseDate={item.purchaseDate}
        breakEvenPrice={
          hasKnownCost(item) ? calculateBreakEvenPrice(item, value.sellSpreadPct) : null
        }
      />
      <StatRow>
        {premiumPct !== null && (
          <Stat
            label={t('itemDetail.premiumPaid')}
            value={t('itemDetail.approximately', {
              value: formatPercent(premiumPct, { fractionDigits: 0 }),
            })}
          />
        )}
        {yearlyReturnPct !== null && (
          <Stat
            label={t('itemDetail.yearlyReturn')}
            value={formatPercent(yearlyReturnPct, { isSigned: true })}
            valueColor={getGainColor(yearlyReturnPct)}
          />
        )}
        <Stat
          label={t('itemDetail.replacementCost')}
          value={formatMoney(replacementCostCents, { fractionDigits: 0 })}
        />
      </StatRow>
    </Card>
  );
}

function PriceSincePurchase({ priceSeries, purchaseDate, breakEvenPrice }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate, formatPricePerGram } = useFormatters();
  const [scrubbedPoint, setScrubbedPoint] = useState(null);
  const points = useMemo(
    () => listPricesSince(priceSeries, purchaseDate).map((point) => ({ ...point, breakEvenPrice })),
    [priceSeries, purchaseDate, breakEvenPrice],
  );
  const date = formatDate(points[0].date, 'monthYear');
  const series = [{ key: 'eurPerGram', color: colors.series.gold, hasArea: true }];
  if (breakEvenPrice !== null) {
    series.push({ key: 'breakEvenPrice', color: colors.textMuted, isDashed: true });
  }

  return (
    <>
      <Row canWrap justify="space-between">
        <AppText variant="row" weight="semibold">
          {scrubbedPoint ? formatDate(scrubbedPoint.date) : t('itemDetail.priceSince', { date })}
        </AppText>
        {scrubbedPoint && (
          <AppText variant="row">{formatPricePerGram(scrubbedPoint.eurPerGram)}</AppText>
        )}
        {!scrubbedPoint && breakEvenPrice !== null && (
          <DashedLegend
            label={t('itemDetail.breakEven', { price: formatPricePerGram(breakEvenPrice) })}
          />
        )}
      </Row>
      {points.length > 1 && (
        <LineChart
          points={points}
          series={series}
          height={96}
          onScrub={setScrubbedPoint}
          summary={t('itemDetail.chartSummary', {
            date,
            start: formatPricePerGram(points[0].eurPerGram),
            end: formatPricePerGram(points.at(-1).eurPerGram),
          })}
        />
      )}
    </>
  );
}
