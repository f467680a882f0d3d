import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button/Button.js';
import { TextButton } from '../../components/Button/TextButton.js';
import { EmptyState } from '../../components/EmptyState/EmptyState.js';
import { Screen } from '../../components/Screen/Screen.js';
import { useErrorText } from '../../hooks/useErrorText.js';
import { useRouteAccess } from '../../hooks/useRouteAccess.js';

export function FailureStep({ error, onRetry, onRetake }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getErrorText = useErrorText();
  const { openRoute } = useRouteAccess();

  function enterManually() {
    navigation.goBack();
    openRoute('ItemEditor');
  }

  return (
    <Screen title={t('invoiceScan.title')}>
      <EmptyState
        icon="file-alert-outline"
        tone="error"
        title={t('invoiceScan.failure.title')}
        message={getErrorText(error)}
      >
        <Button label={t('common.retry')} onPress={onRetry} />
        <Button
          variant="secondary"
          label={t('invoiceScan.failure.enterManually')}
          onPress={enterManually}
        />
        <TextButton label={t('invoiceScan.failure.retake')} onPress={onRetake} />
      </EmptyState>
    </Screen>
  );
}
