import { useTranslation } from 'react-i18next';
import { exportItemsAsCsv } from '../services/portfolio/exportItems.js';
import {
  addItem,
  deleteItem,
  deleteItems,
  deleteSale,
  recordSales,
  updateItem,
} from '../services/portfolio/portfolioActions.js';
import { useServiceAction } from './useServices.js';
import { LONG_TOAST_DURATION_MS, useToast } from './useToast.js';

// The deletion outlasts the toast, so that Undo works for as long as it is on screen.
const UNDO_TIMEOUT_MS = LONG_TOAST_DURATION_MS + 1500;

export function useItemActions() {
  const { t } = useTranslation();
  const { showToast, showError } = useToast();
  const enqueueDeletion = useServiceAction(deleteItem);

  async function deleteItemWithUndo(item) {
    const undoDeletion = await enqueueDeletion(item.id, { undoTimeoutMs: UNDO_TIMEOUT_MS });
    showToast(t('items.deleted', { count: 1 }), {
      actionLabel: t('common.undo'),
      onAction: () => undoDeletion().catch(showError),
    });
  }

  return {
    addItem: useServiceAction(addItem),
    updateItem: useServiceAction(updateItem),
    deleteItemWithUndo,
    deleteItems: useServiceAction(deleteItems),
    recordSales: useServiceAction(recordSales),
    deleteSale: useServiceAction(deleteSale),
    exportItemsAsCsv: useServiceAction(exportItemsAsCsv),
  };
}
