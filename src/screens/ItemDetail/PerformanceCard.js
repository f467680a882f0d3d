import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { listPricesSince } from '../../../core/charts/trend.js';
import {
  calculatePremiumOverSpotPct,
  calculateYearlyReturnPct,
} from '../../../core/valuation/itemPerformance.js';
import { calculateBreakEvenPrice, hasKnownCost } from '../../../core/valuation/itemValue.js';
import { Card } from '../../components/Card/Card.js';
import { Divider } from '../../components/Layout/Layout.js';
import { Stat, StatRow } from '../../components/Stat/Stat.js';
import { useToday } from '../../hooks/useDevice.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useItemValue, useReplacementCostCents } from '../../hooks/useItemValue.js';
import { usePriceSeries } from '../../hooks/usePrices.js';
import { getGainColor } from '../../theme/tones.js';
import { PriceChart } from './PriceChart.js';

export function PerformanceCard({ item }) {
  const { t } = useTranslation();
  const { formatMoney, formatPercent, formatPricePerGram } = useFormatters();
  const today = useToday();
  const priceSeries = usePriceSeries('gold');
  const prices = useMemo(
    () => listPricesSince(priceSeries, item.purchaseDate),
    [priceSeries, item.purchaseDate],
  );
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
  const breakEvenPrice = hasKnownCost(item)
    ? calculateBreakEvenPrice(item, value.sellSpreadPct)
    : null;
  const hasChart = prices.length > 1;
  return (
    <Card>
      {hasChart && (
        <>
          <PriceChart prices={prices} breakEvenPrice={breakEvenPrice} />
          <Divider />
        </>
      )}
      <StatRow>
        {!hasChart && breakEvenPrice !== null && (
          <Stat label={t('dashboard.breakEven')} value={formatPricePerGram(breakEvenPrice)} />
        )}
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
