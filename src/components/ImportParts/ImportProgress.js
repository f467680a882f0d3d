import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useBackHandler } from '../../hooks/useBackHandler.js';
import { useTheme } from '../../theme/theme.js';
import { Button } from '../Button/Button.js';
import { EmptyState } from '../EmptyState/EmptyState.js';
import { Column } from '../Layout/Layout.js';
import { ProgressBar } from '../ProgressBar/ProgressBar.js';
import { Screen } from '../Screen/Screen.js';
import { styles } from './styles.js';

/** The screen of a long operation. It shows a spinner until there is a `fraction` to show. */
export function ImportProgress({ screenTitle, icon, title, message, fraction, onCancel }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  useBackHandler(true, onCancel);
  return (
    <Screen
      title={screenTitle}
      onBack={onCancel}
      footer={<Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />}
    >
      <Column isFlexible justify="center">
        <EmptyState icon={icon} title={title} message={message}>
          <Column justify="center" style={styles.indicator}>
            {fraction > 0 ? (
              <ProgressBar fraction={fraction} label={title} />
            ) : (
              <ActivityIndicator color={colors.primary} aria-label={title} />
            )}
          </Column>
        </EmptyState>
      </Column>
    </Screen>
  );
}
