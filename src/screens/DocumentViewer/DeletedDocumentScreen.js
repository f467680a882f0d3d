import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button/Button.js';
import { EmptyState } from '../../components/EmptyState/EmptyState.js';
import { Screen } from '../../components/Screen/Screen.js';

export function DeletedDocumentScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t('documents.title')}>
      <EmptyState
        icon="file-remove-outline"
        title={t('documents.deletion.done')}
        message={t('documents.deletion.goneMessage')}
      >
        <Button label={t('common.back')} variant="secondary" onPress={navigation.goBack} />
      </EmptyState>
    </Screen>
  );
}
