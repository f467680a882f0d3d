import { useTranslation } from 'react-i18next';
import { MAX_BULK_SALE_ITEM_COUNT } from '../../../core/items/bulkSale.js';
import { isActiveItem } from '../../../core/items/item.js';
import { Button } from '../../components/Button/Button.js';
import { IconButton } from '../../components/Button/IconButton.js';
import { TextButton } from '../../components/Button/TextButton.js';
import { Row } from '../../components/Layout/Layout.js';
import { ScreenHeader } from '../../components/Screen/ScreenHeader.js';
import { Sheet } from '../../components/Sheet/Sheet.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useConfirmation } from '../../hooks/useConfirmation.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useItemActions } from '../../hooks/useItemActions.js';
import { useRouteAccess } from '../../hooks/useRouteAccess.js';
import { useToast } from '../../hooks/useToast.js';
import { useTheme } from '../../theme/theme.js';
import { ExportRows } from './ListActions.js';
import { styles } from './styles.js';

export function SelectionHeader({ selection }) {
  const { t } = useTranslation();
  return (
    <ScreenHeader
      isModal
      title={t('items.selected', { count: selection.selectedItems.length })}
      onBack={selection.endSelection}
      trailing={<TextButton label={t('items.selectAll')} onPress={selection.selectAll} />}
    />
  );
}

export function SelectionActions({ selection: { selectedItems, endSelection } }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { openRoute } = useRouteAccess();
  const { deleteItems } = useItemActions();
  const requestConfirmation = useConfirmation();
  const { showToast, showError } = useToast();
  const exportSheet = useDisclosure();
  const isDisabled = selectedItems.length === 0;

  function sellItems() {
    const itemIds = selectedItems.filter(isActiveItem).map((item) => item.id);
    if (itemIds.length === 0) {
      showError('nothingToSell');
    } else if (itemIds.length > MAX_BULK_SALE_ITEM_COUNT) {
      showError({ code: 'tooManySaleItems', details: { maxCount: MAX_BULK_SALE_ITEM_COUNT } });
    } else {
      openRoute('RecordSale', { itemIds });
    }
  }

  const deletion = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('items.deleteQuestion', { count: selectedItems.length }),
      message: t('items.deleteWarning'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      const { deletedCount, keptCount } = await deleteItems(selectedItems);
      const keptText = keptCount > 0 ? ` ${t('items.kept', { count: keptCount })}` : '';
      showToast(t('items.deleted', { count: deletedCount }) + keptText);
      endSelection();
    }
  });

  return (
    <Row
      style={[
        styles.selectionActions,
        { borderTopColor: colors.border, backgroundColor: colors.surface },
      ]}
    >
      <IconButton
        icon="trash-can-outline"
        label={t('common.delete')}
        isDisabled={isDisabled}
        onPress={deletion.run}
      />
      <Button
        label={t('items.export')}
        variant="secondary"
        isDisabled={isDisabled}
        onPress={exportSheet.open}
        style={styles.flexible}
      />
      <Button
        label={t('items.sell')}
        isDisabled={isDisabled}
        onPress={sellItems}
        style={styles.flexible}
      />
      <Sheet isOpen={exportSheet.isOpen} title={t('items.export')} onClose={exportSheet.close}>
        <ExportRows items={selectedItems} onClose={exportSheet.close} />
      </Sheet>
    </Row>
  );
}
