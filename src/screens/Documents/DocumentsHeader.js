import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/Button/IconButton.js';
import { TextButton } from '../../components/Button/TextButton.js';
import { ScreenHeader } from '../../components/Screen/ScreenHeader.js';

export function DocumentsHeader({ selection }) {
  const { t } = useTranslation();
  const { isSelecting, areAllSelected, startSelection, selectAll, endSelection } = selection;
  if (!isSelecting) {
    return (
      <ScreenHeader
        title={t('documents.title')}
        trailing={
          <IconButton
            icon="checkbox-multiple-marked-circle-outline"
            label={t('documents.selection.start')}
            onPress={startSelection}
          />
        }
      />
    );
  }
  return (
    <ScreenHeader
      isModal
      title={t('documents.selection.count', { count: selection.selectedItems.length })}
      onBack={endSelection}
      trailing={
        <TextButton
          label={t(areAllSelected ? 'documents.selection.none' : 'documents.selection.all')}
          onPress={areAllSelected ? startSelection : selectAll}
        />
      }
    />
  );
}
