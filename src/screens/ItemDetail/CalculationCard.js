import { useTranslation } from 'react-i18next';
import { calculateUnitCostEur, hasKnownCost } from '../../../core/valuation/itemValue.js';
import { Banner } from '../../components/Banner/Banner.js';
import { ListCard } from '../../components/Card/ListCard.js';
import { GainRow } from '../../components/ListRow/GainRow.js';
import { ValueRow } from '../../components/ListRow/ValueRow.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useItemValue } from '../../hooks/useItemValue.js';
import { useRouteAccess } from '../../hooks/useRouteAccess.js';

export function CalculationCard({ item }) {
  const { t } = useTranslation();
  const { formatMoney, formatGrams, formatPercent, formatPricePerGram, formatQuantity } =
    useFormatters();
  const { openRoute } = useRouteAccess();
  const value = useItemValue(item);
  if (!value) {
    return null;
  }

  const quantity = formatQuantity(item.quantityRemaining);
  const costLabel = t(item.origin === 'purchase' ? 'itemDetail.paid' : 'itemDetail.received', {
    context: item.totalFees > 0 ? 'withFees' : undefined,
    quantity,
    amount: formatMoney(calculateUnitCostEur(item) * 100),
  });
  return (
    <>
      <ListCard>
        <ValueRow
          label={`${quantity} × ${formatGrams(item.fineGoldGrams, 4)} × ${formatPricePerGram(value.eurPerGram, { fractionDigits: 4 })}`}
          value={formatMoney(value.marketValueCents)}
        />
        <ValueRow
          label={t('itemDetail.sellSpread', {
            percent: formatPercent(value.sellSpreadPct, { fractionDigits: 2 }),
          })}
          value={formatMoney(value.saleValueCents - value.marketValueCents)}
        />
        <ValueRow
          label={hasKnownCost(item) ? costLabel : t('itemDetail.unknownCost')}
          value={formatMoney(-value.costCents)}
        />
        <GainRow gainCents={value.gainCents} />
      </ListCard>
      {!hasKnownCost(item) && (
        <Banner
          icon="alert-outline"
          message={t('itemForm.unknownCostWarning')}
          actionLabel={t('itemDetail.addValue')}
          onAction={() => openRoute('ItemEditor', { itemId: item.id })}
        />
      )}
    </>
  );
}
