import { useTranslation } from 'react-i18next';
import { GRAMS_PER_TROY_OUNCE } from '../../../core/units/weight.js';
import { calculateSpreadBreakdown } from '../../../core/valuation/spreadBreakdown.js';
import { TextButton } from '../../components/Button/TextButton.js';
import { ListCard } from '../../components/Card/ListCard.js';
import { GainRow } from '../../components/ListRow/GainRow.js';
import { ValueRow } from '../../components/ListRow/ValueRow.js';
import { QuoteStatus } from '../../components/QuoteStatus/QuoteStatus.js';
import { SectionTitle } from '../../components/SectionTitle/SectionTitle.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useActiveItems } from '../../hooks/usePortfolio.js';
import { useSalesTotal } from '../../hooks/usePortfolioHistory.js';
import { useGoldEurPerGram, useMetalPrice } from '../../hooks/usePrices.js';
import { useRouteAccess } from '../../hooks/useRouteAccess.js';
import { useSettings } from '../../hooks/useSettings.js';

export function SaleValueSection({ value }) {
  const { t } = useTranslation();
  const { formatHeldGrams, formatMoney, formatPercent, formatPricePerGram } = useFormatters();
  const { openRoute } = useRouteAccess();
  const { settings } = useSettings();
  const eurPerGram = useGoldEurPerGram();
  const spreads = calculateSpreadBreakdown(useActiveItems(), { eurPerGram, settings });
  return (
    <>
      <SectionTitle>{t('gainBreakdown.saleSection')}</SectionTitle>
      <ListCard>
        <ValueRow
          label={`${formatHeldGrams(value.fineGoldGrams, 4)} × ${formatPricePerGram(eurPerGram, { fractionDigits: 4 })}`}
          value={formatMoney(value.marketValueCents)}
        />
        {spreads.map(({ sellSpreadPct, marketValueCents, spreadCents }) => (
          <ValueRow
            key={sellSpreadPct}
            label={t('gainBreakdown.spread', {
              percent: formatPercent(sellSpreadPct, { fractionDigits: 2 }),
              amount: formatMoney(marketValueCents),
            })}
            value={formatMoney(-spreadCents)}
          />
        ))}
        <ValueRow
          isTotal
          label={t('dashboard.saleValue')}
          value={formatMoney(value.saleValueCents)}
        />
        <TextButton label={t('gainBreakdown.changeSpreads')} onPress={() => openRoute('Spreads')} />
      </ListCard>
    </>
  );
}

export function GainSection({ value }) {
  const { t } = useTranslation();
  const { formatMoney, formatPercent, formatPricePerGram } = useFormatters();
  const hasCost = value.costCents > 0;
  return (
    <>
      <SectionTitle>{t('gainBreakdown.gainSection')}</SectionTitle>
      <ListCard>
        <ValueRow label={t('dashboard.saleValue')} value={formatMoney(value.saleValueCents)} />
        <ValueRow label={t('gainBreakdown.paid')} value={formatMoney(-value.costCents)} />
        <GainRow gainCents={value.gainCents} />
        {value.unknownCostGainCents > 0 && (
          <ValueRow
            label={t('gainBreakdown.unknownCostGain')}
            value={formatMoney(value.unknownCostGainCents)}
          />
        )}
        {hasCost && (
          <ValueRow
            label={t('gainBreakdown.percentage', {
              gain: formatMoney(value.gainCents - value.unknownCostGainCents),
              cost: formatMoney(value.costCents),
            })}
            value={formatPercent(value.gainPct, { isSigned: true })}
          />
        )}
        {hasCost && (
          <ValueRow
            label={t('gainBreakdown.breakEven')}
            value={formatPricePerGram(value.breakEvenEurPerGram)}
          />
        )}
      </ListCard>
    </>
  );
}

export function RealizedSection() {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const salesTotal = useSalesTotal();
  return (
    salesTotal && (
      <>
        <SectionTitle>{t('gainBreakdown.realizedSection')}</SectionTitle>
        <ListCard>
          <ValueRow label={t('sale.proceeds')} value={formatMoney(salesTotal.proceedsCents)} />
          <ValueRow label={t('itemDetail.saleCost')} value={formatMoney(-salesTotal.costCents)} />
          <GainRow label={t('dashboard.realizedGain')} gainCents={salesTotal.gainCents} />
        </ListCard>
      </>
    )
  );
}

export function PriceSection() {
  const { t } = useTranslation();
  const { formatNumber, formatPrice } = useFormatters();
  const { usdPerOz, eurUsd, eurPerGram } = useMetalPrice('gold');
  return (
    <>
      <SectionTitle>{t('gainBreakdown.priceSection')}</SectionTitle>
      <ListCard>
        <ValueRow label={t('gainBreakdown.ouncePrice')} value={formatPrice(usdPerOz, 'USD')} />
        <ValueRow
          label={t('gainBreakdown.gramsPerOunce')}
          value={`÷ ${formatNumber(GRAMS_PER_TROY_OUNCE, 4)}`}
        />
        <ValueRow
          label={t('gainBreakdown.dollarsPerEuro')}
          value={`÷ ${formatNumber(eurUsd, 5)}`}
        />
        <ValueRow
          isTotal
          label={t('gainBreakdown.gramPrice')}
          value={formatPrice(eurPerGram, 'EUR', { fractionDigits: 4 })}
        />
      </ListCard>
      <QuoteStatus />
    </>
  );
}
