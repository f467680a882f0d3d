import { useTranslation } from 'react-i18next';
import { convertGramsToTroyOunces } from '../../../core/units/weight.js';
import { ListCard } from '../../components/Card/ListCard.js';
import { ListRow } from '../../components/ListRow/ListRow.js';
import { ValueRow } from '../../components/ListRow/ValueRow.js';
import { useFormatters } from '../../hooks/useFormatters.js';

/** The item as it was entered. Blank fields are left out. */
export function DetailsCard({ item }) {
  const { t } = useTranslation();
  const { formatAmount, formatDate, formatGrams, formatNumber, formatQuantity } = useFormatters();
  const wording = item.origin === 'purchase' ? 'purchase' : 'receipt';
  const troyOunces = formatNumber(convertGramsToTroyOunces(item.fineGoldGrams), 4);

  const valuesByLabelKey = {
    'itemDetail.remaining': t('itemDetail.remainingOf', {
      remaining: formatQuantity(item.quantityRemaining),
      quantity: formatQuantity(item.quantity),
    }),
    [`common.origins.${item.origin}`]: formatDate(item.purchaseDate, 'long'),
    [`itemFields.${wording}.unitPrice`]:
      item.unitPrice && formatAmount(item.unitPrice, item.currency),
    'itemFields.totalFees': item.totalFees && formatAmount(item.totalFees, item.currency),
    'money.exchangeRate': item.currency !== 'EUR' && formatNumber(item.currencyUnitsPerEur, 4),
    'itemDetail.fineGold': `${formatGrams(item.fineGoldGrams, 4)} · ${troyOunces} oz`,
    'itemFields.grossWeight': formatGrams(item.grossWeightGrams, 3),
    'itemFields.purity': `${formatNumber(item.purity * 1000, 1)}‰`,
    [`itemFields.${wording}.seller`]: item.seller,
    [`itemFields.${wording}.invoiceNumber`]: item.invoiceNumber,
    'itemFields.storageLocation': item.storageLocation,
  };

  return (
    <ListCard>
      {Object.entries(valuesByLabelKey)
        .filter(([, value]) => value)
        .map(([labelKey, value]) => (
          <ValueRow key={labelKey} label={t(labelKey)} value={value} />
        ))}
      {Boolean(item.notes) && <ListRow title={t('itemFields.notes')} subtitle={item.notes} />}
    </ListCard>
  );
}
