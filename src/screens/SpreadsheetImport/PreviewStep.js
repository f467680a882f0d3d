import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText/AppText.js';
import { Banner } from '../../components/Banner/Banner.js';
import { Button } from '../../components/Button/Button.js';
import { EmptyState } from '../../components/EmptyState/EmptyState.js';
import { ImportDone } from '../../components/ImportParts/ImportDone.js';
import { ImportTotals } from '../../components/ImportParts/ImportTotals.js';
import { Column } from '../../components/Layout/Layout.js';
import { Screen } from '../../components/Screen/Screen.js';
import { SegmentedControl } from '../../components/SegmentedControl/SegmentedControl.js';
import { useBackHandler } from '../../hooks/useBackHandler.js';
import { useConfirmation } from '../../hooks/useConfirmation.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { useSpreadsheetReview } from '../../hooks/useSpreadsheetReview.js';
import { PreviewRow } from './PreviewRow.js';
import { StepIndicator } from './StepIndicator.js';
import { useStyles } from './styles.js';

const EMPTY_ICONS = { valid: 'table-alert', invalid: 'check', skipped: 'check' };

export function PreviewStep({ preview, fileName, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const requestConfirmation = useConfirmation();
  const review = useSpreadsheetReview(preview, fileName);
  const { rowsByStatus, submission } = review;
  const invalidRowCount = rowsByStatus.invalid.length;
  const [chosenStatus, setChosenStatus] = useState(null);
  const status = chosenStatus ?? (invalidRowCount > 0 ? 'invalid' : 'valid');
  const rows = rowsByStatus[status];
  useDiscardGuard(review.hasEdits && !submission.batch);
  useBackHandler(useIsFocused() && !submission.batch, returnToMapping);

  async function returnToMapping() {
    const confirmation = {
      title: t('spreadsheet.preview.discardTitle'),
      message: t('spreadsheet.preview.discardMessage'),
      confirmLabel: t('common.discard.confirm'),
      isDestructive: true,
    };
    if (!review.hasEdits || (await requestConfirmation(confirmation))) {
      review.clearEdits();
      onClose();
    }
  }

  if (submission.batch) {
    return (
      <ImportDone submission={submission}>
        <ImportTotals totals={review.totals} />
        {invalidRowCount > 0 && (
          <Banner message={t('spreadsheet.preview.wereLeftOut', { count: invalidRowCount })} />
        )}
      </ImportDone>
    );
  }
  return (
    <Screen
      title={t('spreadsheet.preview.title')}
      isScrollable={false}
      onBack={returnToMapping}
      footer={<PreviewFooter review={review} />}
    >
      <FlashList
        data={rows}
        keyExtractor={({ rowNumber }) => String(rowNumber)}
        getItemType={(row) => row.status}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <Column gap="md" style={styles.listBlock}>
            <StepIndicator stepNumber={3} fileName={fileName} />
            <ImportTotals totals={review.totals} />
            <StatusTabs rowsByStatus={rowsByStatus} status={status} onChange={setChosenStatus} />
            {status === 'valid' && (
              <DuplicatesBanner count={preview.duplicateRowNumbers.size} review={review} />
            )}
          </Column>
        }
        ListEmptyComponent={
          <EmptyState
            icon={EMPTY_ICONS[status]}
            title={t(`spreadsheet.preview.empty.${status}.title`)}
            message={t(`spreadsheet.preview.empty.${status}.message`)}
          />
        }
        renderItem={({ item: row, index }) => (
          <PreviewRow
            row={row}
            review={review}
            isDuplicate={preview.duplicateRowNumbers.has(row.rowNumber)}
            isFirst={index === 0}
            isLast={index === rows.length - 1}
          />
        )}
      />
    </Screen>
  );
}

function StatusTabs({ rowsByStatus, status, onChange }) {
  const { t } = useTranslation();
  const options = Object.entries(rowsByStatus).map(([value, rows]) => ({
    value,
    label: t(`spreadsheet.preview.tabs.${value}`, { rowCount: rows.length }),
  }));
  return (
    <SegmentedControl
      label={t('spreadsheet.preview.tabsLabel')}
      options={options}
      value={status}
      onChange={onChange}
    />
  );
}

function DuplicatesBanner({ count, review }) {
  const { t } = useTranslation();
  if (count === 0 || review.excludedRowNumbers.size === 0) {
    return null;
  }
  return (
    <Banner
      icon="content-duplicate"
      message={t('spreadsheet.preview.duplicates', { count })}
      actionLabel={t('spreadsheet.preview.selectAll')}
      onAction={review.selectAllRows}
    />
  );
}

function PreviewFooter({ review: { rowsByStatus, selectedRowCount, submission } }) {
  const { t } = useTranslation();
  const invalidRowCount = rowsByStatus.invalid.length;
  return (
    <>
      <AppText variant="caption" color="textMuted" align="center">
        {invalidRowCount > 0
          ? t('spreadsheet.preview.willBeLeftOut', { count: invalidRowCount })
          : t('spreadsheet.preview.canUndo')}
      </AppText>
      <Button
        label={t('spreadsheet.preview.import', { count: selectedRowCount })}
        isDisabled={selectedRowCount === 0}
        isLoading={submission.submit.isRunning}
        onPress={submission.submit.run}
      />
    </>
  );
}
