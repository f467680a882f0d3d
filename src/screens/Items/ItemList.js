import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useEffect, useRef } from 'react';
import { ListCardSegment } from '../../components/Card/ListCard.js';
import { FreeItemMeter } from '../../components/FreeItemMeter/FreeItemMeter.js';
import { Column } from '../../components/Layout/Layout.js';
import { PortfolioNotices } from '../../components/PortfolioNotices/PortfolioNotices.js';
import { PullToRefresh } from '../../components/Screen/PullToRefresh.js';
import { useRefreshPrices } from '../../hooks/usePrices.js';
import { ItemRow } from './ItemRow.js';
import { styles } from './styles.js';

export function ItemList({
  items,
  totals,
  sortKey,
  filters,
  selection: { selectedIds, toggleItem },
  emptyState,
}) {
  const navigation = useNavigation();
  const refreshPrices = useRefreshPrices();
  const listRef = useRef(null);
  const openItem = useCallback(
    (itemId) => navigation.navigate('ItemDetail', { itemId }),
    [navigation],
  );

  useEffect(() => {
    listRef.current.scrollToTop({ animated: false });
  }, [filters, sortKey]);

  function renderItem({ item, index }) {
    return (
      <ListCardSegment isFirst={index === 0} isLast={index === items.length - 1}>
        <ItemRow
          item={item}
          isSelecting={selectedIds !== null}
          isSelected={Boolean(selectedIds?.has(item.id))}
          onOpen={openItem}
          onToggle={toggleItem}
        />
      </ListCardSegment>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.id}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.list}
      refreshControl={<PullToRefresh onRefresh={refreshPrices} />}
      ListHeaderComponent={
        <Column gap="sm" style={styles.listHeader}>
          <PortfolioNotices />
          {items.length > 0 && totals}
        </Column>
      }
      ListEmptyComponent={emptyState}
      ListFooterComponent={items.length > 0 ? <FreeItemMeter /> : null}
      ListFooterComponentStyle={styles.listFooter}
    />
  );
}
