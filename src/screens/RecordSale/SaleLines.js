import { useTranslation } from 'react-i18next';
import { getTypeGroup } from '../../../core/itemTypes/itemTypes.js';
import { AppText } from '../../components/AppText/AppText.js';
import { ListCard } from '../../components/Card/ListCard.js';
import { QuantityField } from '../../components/Field/QuantityField.js';
import { ItemArt } from '../../components/ItemArt/ItemArt.js';
import { Column } from '../../components/Layout/Layout.js';
import { ListRow } from '../../components/ListRow/ListRow.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { SPACING } from '../../theme/tokens.js';

/** Each item with the quantity to sell and, for several items, its share of the total. */
export function SaleLines({ form, items, sales }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const isBulk = items.length > 1;
  return (
    <>
      <ListCard>
        {items.map((item, index) => (
          <Column key={item.id} style={{ paddingBottom: SPACING.lg }}>
            <ListRow
              leading={<ItemArt group={getTypeGroup(item.typeId)} />}
              title={item.name}
              subtitle={t('sale.held', { count: item.quantityRemaining })}
              value={isBulk && sales && formatAmount(sales[index].proceeds, sales[index].currency)}
            />
            <QuantityField
              label={isBulk ? undefined : t('sale.quantity')}
              aria-label={isBulk ? t('sale.quantityOf', { name: item.name }) : t('sale.quantity')}
              maximum={item.quantityRemaining}
              {...form.getInputProps(`quantities.${item.id}`)}
            />
          </Column>
        ))}
      </ListCard>
      {isBulk && (
        <AppText variant="caption" color="textMuted">
          {t('sale.splitNote')}
        </AppText>
      )}
    </>
  );
}
