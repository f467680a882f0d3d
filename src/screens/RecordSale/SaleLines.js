import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { getTypeGroup } from '../../../core/itemTypes/itemTypes.js';
import { calculateUnitCostEur, hasKnownCost } from '../../../core/valuation/itemValue.js';
import { AppText } from '../../components/AppText/AppText.js';
import { ListCard } from '../../components/Card/ListCard.js';
import { FieldPair } from '../../components/Field/Field.js';
import { QuantityField } from '../../components/Field/QuantityField.js';
import { ItemArt } from '../../components/ItemArt/ItemArt.js';
import { Column } from '../../components/Layout/Layout.js';
import { ListRow } from '../../components/ListRow/ListRow.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { INPUT_HEIGHT, SPACING } from '../../theme/tokens.js';

/** Each item with the quantity to sell and, for several items, its share of the total. */
export function SaleLines({ form, items, sales }) {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormatters();
  const isBulk = items.length > 1;

  function getQuantityLabel({ name, purchaseDate }) {
    return isBulk
      ? t('sale.quantityOf', { name, date: formatDate(purchaseDate) })
      : t('sale.quantity');
  }

  return (
    <ListCard>
      {items.map((item, index) => (
        <Column key={item.id} style={{ paddingBottom: SPACING.md }}>
          <LotRow item={item} />
          <FieldPair>
            <Column justify="center" style={{ minHeight: INPUT_HEIGHT }}>
              <AppText weight="medium">
                {isBulk && sales
                  ? formatAmount(sales[index].proceeds, sales[index].currency)
                  : t('sale.quantity')}
              </AppText>
              <AppText variant="caption" color="textMuted">
                {t('sale.held', { count: item.quantityRemaining })}
              </AppText>
            </Column>
            <QuantityField
              aria-label={getQuantityLabel(item)}
              maximum={item.quantityRemaining}
              {...form.getInputProps(`quantities.${item.id}`)}
            />
          </FieldPair>
        </Column>
      ))}
    </ListCard>
  );
}

/** The date and cost distinguish lots that share a name. */
const LotRow = memo(function LotRow({ item }) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();
  const costText = hasKnownCost(item)
    ? t('sale.unitCost', { amount: formatMoney(calculateUnitCostEur(item) * 100) })
    : t('itemDetail.unknownCost');
  return (
    <ListRow
      leading={<ItemArt group={getTypeGroup(item.typeId)} />}
      title={item.name}
      subtitle={`${formatDate(item.purchaseDate)} · ${costText}`}
    />
  );
});
