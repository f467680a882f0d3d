import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSession, useSessionActions } from '../../hooks/useSession.js';
import { useTheme } from '../../theme/theme.js';
import { SPACING } from '../../theme/tokens.js';
import { Button } from '../Button/Button.js';
import { EmptyState } from '../EmptyState/EmptyState.js';

const CONTENT_STYLE = { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SPACING.gutter };

export function ErrorFallback({ onReset }) {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const { status } = useSession();
  const { endSession } = useSessionActions();

  // For an error that a reset repeats: this discards the local replica and keeps unsynced edits.
  async function signOutAndReset() {
    await endSession('signedOut');
    onReset();
  }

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
        {status === 'signedIn' && (
          <Button
            variant="secondary"
            label={t('errorBoundary.signInAgain')}
            onPress={signOutAndReset}
          />
        )}
      </EmptyState>
    </ScrollView>
  );
}
