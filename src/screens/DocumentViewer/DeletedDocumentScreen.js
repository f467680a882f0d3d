import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState/EmptyState.js';
import { Screen } from '../../components/Screen/Screen.js';

export function DeletedDocumentScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('documents.title')}>
      <EmptyState
        icon="file-remove-outline"
        title={t('documents.deletion.done')}
        message={t('documents.deletion.goneMessage')}
      />
    </Screen>
  );
}
