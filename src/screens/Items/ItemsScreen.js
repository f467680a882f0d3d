import { useTranslation } from 'react-i18next';
import { TabScreen } from '../../components/Screen/TabScreen.js';
import { useBackHandler } from '../../hooks/useBackHandler.js';
import { useSelection } from '../../hooks/useSelection.js';
import { ItemFilters } from './ItemFilters.js';
import { ItemList } from './ItemList.js';
import { ItemsPlaceholder } from './ItemsPlaceholder.js';
import { ListActions } from './ListActions.js';
import { ListTotals } from './ListTotals.js';
import { SelectionActions, SelectionHeader } from './SelectionControls.js';
import { useItemList } from './useItemList.js';

export function ItemsScreen({ initialFilters, isActive }) {
  const { t } = useTranslation();
  const { itemIndex, matches, items, hasAnyItem, sortKey, filters, updateFilters } =
    useItemList(initialFilters);
  const selection = useSelection(items);
  useBackHandler(isActive && selection.isSelecting, selection.endSelection);

  return (
    <TabScreen
      title={t('common.tabs.items')}
      isScrollable={false}
      actions={
        hasAnyItem && <ListActions items={items} onStartSelection={selection.startSelection} />
      }
      header={selection.isSelecting ? <SelectionHeader selection={selection} /> : undefined}
    >
      {hasAnyItem && <ItemFilters filters={filters} onChange={updateFilters} />}
      <ItemList
        items={items}
        totals={<ListTotals itemIndex={itemIndex} matches={matches} />}
        sortKey={sortKey}
        filters={filters}
        selection={selection}
        emptyState={<ItemsPlaceholder hasAnyItem={hasAnyItem} onChangeFilters={updateFilters} />}
      />
      {selection.isSelecting && <SelectionActions selection={selection} />}
    </TabScreen>
  );
}
