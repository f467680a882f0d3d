import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button/Button.js';
import { EmptyState } from '../../components/EmptyState/EmptyState.js';
import { Screen } from '../../components/Screen/Screen.js';
import { SkeletonList } from '../../components/Skeleton/Skeleton.js';
import { useConfirmation } from '../../hooks/useConfirmation.js';
import { useImportBatches, useUndoImport } from '../../hooks/useImportBatches.js';
import { useIsPortfolioLoaded } from '../../hooks/usePortfolio.js';
import { useRouteAccess } from '../../hooks/useRouteAccess.js';
import { BatchCard } from './BatchCard.js';
import { styles } from './styles.js';

export function ImportHistoryScreen() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const batches = useImportBatches();
  const isLoaded = useIsPortfolioLoaded();
  const requestConfirmation = useConfirmation();
  const undo = useUndoImport();

  async function confirmUndo(batch) {
    const isConfirmed = await requestConfirmation({
      title: t('importHistory.confirmTitle'),
      message: t('importHistory.confirmMessage'),
      confirmLabel: t('imports.undo.action'),
      cancelLabel: t('importHistory.keep'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await undo.run(batch.id);
    }
  }

  return (
    <Screen title={t('importHistory.title')} isScrollable={false}>
      <FlashList
        data={batches}
        keyExtractor={({ id }) => id}
        contentContainerStyle={{ ...styles.list, paddingBottom: insets.bottom }}
        ListEmptyComponent={isLoaded ? <NoImports /> : <SkeletonList rowCount={3} />}
        renderItem={({ item: batch }) => (
          <BatchCard batch={batch} onUndo={() => confirmUndo(batch)} />
        )}
      />
    </Screen>
  );
}

function NoImports() {
  const { t } = useTranslation();
  const { openRoute } = useRouteAccess();
  return (
    <EmptyState
      icon="history"
      title={t('importHistory.emptyTitle')}
      message={t('importHistory.emptyMessage')}
    >
      <Button
        label={t('common.addActions.importSpreadsheet.title')}
        onPress={() => openRoute('SpreadsheetImport')}
      />
      <Button
        variant="secondary"
        label={t('common.addActions.scanInvoice.title')}
        onPress={() => openRoute('InvoiceScan')}
      />
    </EmptyState>
  );
}
