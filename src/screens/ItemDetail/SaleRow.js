import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { calculateSaleGain } from '../../../core/valuation/saleGain.js';
import { AppText } from '../../components/AppText/AppText.js';
import { Button } from '../../components/Button/Button.js';
import { GainText } from '../../components/GainText/GainText.js';
import { GainRow } from '../../components/ListRow/GainRow.js';
import { ListRow } from '../../components/ListRow/ListRow.js';
import { ValueRow } from '../../components/ListRow/ValueRow.js';
import { Sheet } from '../../components/Sheet/Sheet.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useItemActions } from '../../hooks/useItemActions.js';
import { useToast } from '../../hooks/useToast.js';

/** One sale of the history. It opens a sheet with the sale's calculation and its delete button. */
export function SaleRow({ sale, item }) {
  const { t } = useTranslation();
  const { formatAmount, formatDate, formatMoney, formatQuantity } = useFormatters();
  const { deleteSale } = useItemActions();
  const { showToast } = useToast();
  const sheet = useDisclosure();
  const { proceedsCents, costCents, gainCents } = calculateSaleGain(sale, item);
  const title = t('itemDetail.sold', {
    count: sale.quantity,
    quantity: formatQuantity(sale.quantity),
    amount: formatAmount(sale.proceeds, sale.currency),
  });

  const deletion = useAsyncAction(async () => {
    sheet.close();
    await deleteSale(sale);
    showToast(t('itemDetail.saleDeleted'));
  });

  return (
    <>
      <ListRow
        icon="hand-coin-outline"
        title={title}
        subtitle={[formatDate(sale.date), sale.buyer].filter(Boolean).join(' · ')}
        trailing={<GainText gainCents={gainCents} fractionDigits={0} />}
        onPress={sheet.open}
      />
      <Sheet isOpen={sheet.isOpen} title={title} onClose={sheet.close}>
        <View>
          <ValueRow label={t('sale.proceeds')} value={formatMoney(proceedsCents)} />
          <ValueRow label={t('itemDetail.saleCost')} value={formatMoney(-costCents)} />
          <GainRow gainCents={gainCents} />
        </View>
        <AppText variant="caption" color="textMuted">
          {t('itemDetail.deleteSaleNote')}
        </AppText>
        <Button label={t('itemDetail.deleteSale')} variant="destructive" onPress={deletion.run} />
      </Sheet>
    </>
  );
}
