import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ITEM_SORT_KEYS } from '../../../core/items/itemList.js';
import { IconButton } from '../../components/Button/IconButton.js';
import { ListRow } from '../../components/ListRow/ListRow.js';
import { RouteRow } from '../../components/RouteRow/RouteRow.js';
import { OptionSheet } from '../../components/Sheet/OptionSheet.js';
import { Sheet } from '../../components/Sheet/Sheet.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useItemActions } from '../../hooks/useItemActions.js';
import { usePreference } from '../../hooks/usePreferences.js';

/** The header's sort button and menu. The menu exports the `items` that the list shows. */
export function ListActions({ items, onStartSelection }) {
  const { t } = useTranslation();
  const [sortKey, setSortKey] = usePreference('itemSortKey');
  const sortSheet = useDisclosure();
  const menu = useDisclosure();

  function startSelection() {
    menu.close();
    onStartSelection();
  }

  return (
    <>
      <IconButton icon="sort-variant" label={t('items.sort')} onPress={sortSheet.open} />
      <IconButton
        icon="dots-horizontal"
        label={t('common.moreActions')}
        isDisabled={items.length === 0}
        onPress={menu.open}
      />
      <OptionSheet
        isOpen={sortSheet.isOpen}
        title={t('items.sort')}
        options={ITEM_SORT_KEYS.map((value) => ({ value, label: t(`items.sortKeys.${value}`) }))}
        value={sortKey}
        onSelect={setSortKey}
        onClose={sortSheet.close}
      />
      <Sheet isOpen={menu.isOpen} title={t('common.tabs.items')} onClose={menu.close}>
        <View>
          <ListRow
            icon="checkbox-multiple-marked-circle-outline"
            title={t('items.select')}
            onPress={startSelection}
          />
          <ExportRows items={items} onClose={menu.close} />
        </View>
      </Sheet>
    </>
  );
}

export function ExportRows({ items, onClose }) {
  const { t } = useTranslation();
  const { exportItemsAsCsv } = useItemActions();
  const csvExport = useAsyncAction(() => {
    onClose();
    return exportItemsAsCsv(items);
  });
  return (
    <View>
      <ListRow icon="file-table-outline" title={t('items.exportCsv')} onPress={csvExport.run} />
      <RouteRow
        icon="file-pdf-box"
        title={t('items.exportPdf')}
        routeName="Report"
        params={{ itemIds: items.map((item) => item.id) }}
        onBeforeOpen={onClose}
      />
    </View>
  );
}
