import { useTranslation } from 'react-i18next';
import { ImportProgress } from '../../components/ImportParts/ImportProgress.js';
import { useSpreadsheetDraft } from '../../hooks/useSpreadsheetDraft.js';
import { FileStep } from './FileStep.js';
import { MappingStep } from './MappingStep.js';
import { PreviewStep } from './PreviewStep.js';

export function SpreadsheetImportScreen() {
  const { t } = useTranslation();
  const { task, draft, preview, ...actions } = useSpreadsheetDraft();

  if (task.name === 'reading' || task.name === 'checking') {
    return (
      <ImportProgress
        screenTitle={t('spreadsheet.title')}
        icon="table-search"
        title={t(`spreadsheet.progress.${task.name}`)}
        message={t('spreadsheet.progress.message')}
        fraction={task.fraction}
        onCancel={task.cancel}
      />
    );
  }
  if (!draft) {
    return <FileStep task={task} onChooseFile={actions.chooseFile} />;
  }
  if (!preview) {
    return <MappingStep task={task} draft={draft} actions={actions} />;
  }
  return <PreviewStep preview={preview} fileName={draft.fileName} onClose={actions.closePreview} />;
}
