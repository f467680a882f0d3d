import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getQuantitySold } from '../../../core/items/item.js';
import { ItemForm } from '../../components/ItemForm/ItemForm.js';
import { useToday } from '../../hooks/useDevice.js';
import { useItemActions } from '../../hooks/useItemActions.js';
import { useOpenItemList } from '../../hooks/useOpenItemList.js';
import { useItem, useItemSales } from '../../hooks/usePortfolio.js';
import { useToast } from '../../hooks/useToast.js';

/** Route params: `itemId` edits an item; `copyFromItemId` adds a new purchase of the same type. */
export function ItemEditorScreen({ route }) {
  const { itemId, copyFromItemId } = route.params ?? {};
  // A change that syncs while the form is open must not count as the user's own edit.
  const [openedItem] = useState(useItem(itemId));
  return openedItem ? (
    <ExistingItemForm item={openedItem} />
  ) : (
    <NewItemForm templateItemId={copyFromItemId} />
  );
}

function NewItemForm({ templateItemId }) {
  const { t } = useTranslation();
  const openItemList = useOpenItemList();
  const today = useToday();
  const { addItem } = useItemActions();
  const { showToast } = useToast();
  const { typeId, name, grossWeightGrams, purity, fineGoldGrams, seller, storageLocation } =
    useItem(templateItemId) ?? {};

  async function saveItem(fields) {
    await addItem(fields);
    showToast(t('itemForm.added'));
  }

  return (
    <ItemForm
      title={t('itemForm.addTitle')}
      submitLabel={t('itemForm.save')}
      initialFields={{
        typeId,
        name,
        grossWeightGrams,
        purity,
        fineGoldGrams,
        seller,
        storageLocation,
        quantity: 1,
        purchaseDate: today,
      }}
      onSubmit={saveItem}
      onSaved={openItemList}
    />
  );
}

function ExistingItemForm({ item }) {
  const { t } = useTranslation();
  const { updateItem } = useItemActions();
  const sales = useItemSales(item.id);
  return (
    <ItemForm
      title={t('itemForm.editTitle')}
      submitLabel={t('itemForm.save')}
      initialFields={item}
      quantitySold={getQuantitySold(item)}
      firstSaleDate={sales.at(-1)?.date}
      onSubmit={(fields) => updateItem(item, fields)}
    />
  );
}
