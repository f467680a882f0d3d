import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../theme/theme.js';
import { SPACING } from '../../theme/tokens.js';
import { Button } from '../Button/Button.js';
import { EmptyState } from '../EmptyState/EmptyState.js';

const CONTENT_STYLE = { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SPACING.gutter };

export function ErrorFallback({ onReset }) {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <ScrollView contentContainerStyle={[CONTENT_STYLE, { paddingTop: top, paddingBottom: bottom }]}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <EmptyState
        icon="alert-circle-outline"
        tone="warning"
        title={t('errorBoundary.title')}
        message={t('errorBoundary.message')}
      >
        <Button label={t('errorBoundary.reset')} icon="refresh" onPress={onReset} />
      </EmptyState>
    </ScrollView>
  );
}
