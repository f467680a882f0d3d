import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { getAttachmentField } from '../../../core/attachments/attachment.js';
import { getTypeGroup } from '../../../core/itemTypes/itemTypes.js';
import { ListCardSegment } from '../../components/Card/ListCard.js';
import { EmptyState } from '../../components/EmptyState/EmptyState.js';
import { ItemArt } from '../../components/ItemArt/ItemArt.js';
import { ListRow } from '../../components/ListRow/ListRow.js';
import { CheckMark } from '../../components/Toggle/CheckMark.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { SPACING } from '../../theme/tokens.js';

export function ItemChecklist({ document, items, checkedIds, onToggle }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();

  function getSubtitle(item) {
    const currentId = item[getAttachmentField(document.kind)];
    const hasOtherFile = currentId && currentId !== document.id;
    const details = [formatDate(item.purchaseDate), item.seller].filter(Boolean).join(' · ');
    return hasOtherFile ? `${details}\n${t('documents.linkedItems.hasOtherFile')}` : details;
  }

  return (
    <FlashList
      data={items}
      extraData={checkedIds}
      keyExtractor={(item) => item.id}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.lg }}
      ListEmptyComponent={
        <EmptyState
          icon="magnify"
          title={t('documents.linkedItems.noMatchTitle')}
          message={t('documents.linkedItems.noMatchMessage')}
        />
      }
      renderItem={({ item, index }) => (
        <ListCardSegment isFirst={index === 0} isLast={index === items.length - 1}>
          <ListRow
            role="checkbox"
            aria-checked={checkedIds.includes(item.id)}
            leading={<ItemArt group={getTypeGroup(item.typeId)} size={40} />}
            title={item.name}
            subtitle={getSubtitle(item)}
            trailing={<CheckMark isChecked={checkedIds.includes(item.id)} />}
            onPress={() => onToggle(item.id)}
          />
        </ListCardSegment>
      )}
    />
  );
}
