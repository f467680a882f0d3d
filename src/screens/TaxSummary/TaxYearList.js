import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getDocumentKind } from '../../../core/attachments/attachment.js';
import { ItemAttachmentSheet } from '../../components/AttachmentSheet/ItemAttachmentSheet.js';
import { ListCard, ListCardSegment } from '../../components/Card/ListCard.js';
import { ListRow } from '../../components/ListRow/ListRow.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { SaleCalculationSheet } from './SaleCalculationSheet.js';
import { styles } from './styles.js';
import { TaxAssumptions } from './TaxAssumptions.js';
import { TaxOverview } from './TaxOverview.js';
import { TaxSaleRow } from './TaxSaleRow.js';

export function TaxYearList({ summary }) {
  const { t } = useTranslation();
  const calculationSheet = useDisclosure();
  const documentSheet = useDisclosure();
  const [selectedRow, setSelectedRow] = useState(null);
  const rows = useMemo(() => [...summary.saleRows].reverse(), [summary]);

  function openCalculation(row) {
    setSelectedRow(row);
    calculationSheet.open();
  }

  function addDocument(row) {
    setSelectedRow(row);
    calculationSheet.close();
    documentSheet.open();
  }

  return (
    <>
      <FlashList
        data={rows}
        keyExtractor={(row) => row.sale.id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListHeaderComponent={<TaxOverview summary={summary} onAddDocument={addDocument} />}
        ListEmptyComponent={
          <ListCard>
            <ListRow
              icon="hand-coin-outline"
              title={t('tax.noSales.title')}
              subtitle={t('tax.noSales.message')}
            />
          </ListCard>
        }
        ListFooterComponent={<TaxAssumptions />}
        renderItem={({ item: row, index }) => (
          <ListCardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
            <TaxSaleRow row={row} onPress={() => openCalculation(row)} />
          </ListCardSegment>
        )}
      />
      {selectedRow && (
        <>
          <SaleCalculationSheet
            row={selectedRow}
            isOpen={calculationSheet.isOpen}
            onAddDocument={() => addDocument(selectedRow)}
            onClose={calculationSheet.close}
          />
          <ItemAttachmentSheet
            item={selectedRow.item}
            kind={getDocumentKind(selectedRow.item.origin)}
            isOpen={documentSheet.isOpen}
            onClose={documentSheet.close}
          />
        </>
      )}
    </>
  );
}
