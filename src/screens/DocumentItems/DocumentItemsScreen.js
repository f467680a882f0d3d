import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { sortLinkableItems } from '../../../core/attachments/documents.js';
import { getSearchText } from '../../../core/items/itemList.js';
import { createQueryMatcher } from '../../../core/text/queryMatcher.js';
import { AppText } from '../../components/AppText/AppText.js';
import { Button } from '../../components/Button/Button.js';
import { SearchField } from '../../components/Field/SearchField.js';
import { Column } from '../../components/Layout/Layout.js';
import { Screen } from '../../components/Screen/Screen.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { useDocument, useDocumentActions } from '../../hooks/useDocuments.js';
import { useItems } from '../../hooks/usePortfolio.js';
import { SPACING } from '../../theme/tokens.js';
import { DeletedDocumentScreen } from '../DocumentViewer/DeletedDocumentScreen.js';
import { ItemChecklist } from './ItemChecklist.js';

/** Chooses the items that share one file. */
export function DocumentItemsScreen({ route, navigation }) {
  const document = useDocument(route.params.attachmentId);
  return document ? (
    <LinkedItemsForm document={document} onSaved={navigation.goBack} />
  ) : (
    <DeletedDocumentScreen />
  );
}

function LinkedItemsForm({ document, onSaved }) {
  const { t } = useTranslation();
  const { setItemAttachment } = useDocumentActions();
  const items = useItems();
  const [query, setQuery] = useState('');
  const [checkedIds, setCheckedIds] = useState(document.items.map((item) => item.id));
  const visibleItems = useMatchingItems(items, document, query);
  const changedItems = useMemo(
    () => items.filter((item) => checkedIds.includes(item.id) !== document.items.includes(item)),
    [items, checkedIds, document],
  );
  const allowLeaving = useDiscardGuard(changedItems.length > 0);

  function toggleItem(itemId) {
    setCheckedIds(
      checkedIds.includes(itemId)
        ? checkedIds.filter((id) => id !== itemId)
        : [...checkedIds, itemId],
    );
  }

  const saving = useAsyncAction(async () => {
    for (const item of changedItems) {
      const attachmentId = checkedIds.includes(item.id) ? document.id : null;
      await setItemAttachment(item, { kind: document.kind, attachmentId });
    }
    allowLeaving();
    onSaved();
  });

  return (
    <Screen
      title={t('documents.linkedItems.title')}
      isScrollable={false}
      footer={<Button label={t('common.save')} isLoading={saving.isRunning} onPress={saving.run} />}
    >
      <Column gap="md" style={{ paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.md }}>
        <SearchField placeholder={t('documents.search')} value={query} onChangeText={setQuery} />
        <AppText color="textMuted">
          {t('documents.linkedItems.count', { count: checkedIds.length })}
        </AppText>
      </Column>
      <ItemChecklist
        document={document}
        items={visibleItems}
        checkedIds={checkedIds}
        onToggle={toggleItem}
      />
    </Screen>
  );
}

function useMatchingItems(items, document, query) {
  const sortedItems = useMemo(() => sortLinkableItems(items, document), [items, document]);
  return useMemo(() => {
    const matchesQuery = createQueryMatcher(query);
    return sortedItems.filter((item) => matchesQuery(getSearchText(item)));
  }, [sortedItems, query]);
}
