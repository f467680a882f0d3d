import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner/Banner.js';
import { Button } from '../../components/Button/Button.js';
import { ListCard } from '../../components/Card/ListCard.js';
import { EmptyState } from '../../components/EmptyState/EmptyState.js';
import { ListRow } from '../../components/ListRow/ListRow.js';
import { Screen } from '../../components/Screen/Screen.js';
import { useErrorText } from '../../hooks/useErrorText.js';
import { useRouteAccess } from '../../hooks/useRouteAccess.js';
import { useShareTemplate } from '../../hooks/useSpreadsheetDraft.js';
import { SheetArt } from './SheetArt.js';
import { StepIndicator } from './StepIndicator.js';

export function FileStep({ task, onChooseFile }) {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const shareTemplate = useShareTemplate();
  const { openRoute } = useRouteAccess();
  const footer = (
    <Button
      icon="file-table-outline"
      label={t('spreadsheet.file.choose')}
      isLoading={task.name === 'picking'}
      onPress={onChooseFile}
    />
  );
  return (
    <Screen title={t('spreadsheet.title')} footer={footer}>
      <StepIndicator stepNumber={1} />
      {task.error && (
        <Banner
          icon="alert-circle-outline"
          tone="error"
          title={t('spreadsheet.file.failed')}
          message={getErrorText(task.error)}
        />
      )}
      <EmptyState
        illustration={<SheetArt />}
        title={t('spreadsheet.file.title')}
        message={t('spreadsheet.file.message')}
      />
      <ListCard>
        <ListRow
          icon="file-download-outline"
          title={t('spreadsheet.file.template')}
          subtitle={t('spreadsheet.file.templateHint')}
          onPress={shareTemplate.run}
        />
        <ListRow
          icon="history"
          title={t('importHistory.title')}
          subtitle={t('spreadsheet.file.historyHint')}
          onPress={() => openRoute('ImportHistory')}
        />
      </ListCard>
    </Screen>
  );
}
