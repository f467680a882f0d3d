import { useTranslation } from 'react-i18next';
import { CodeEntry } from '../../components/CodeEntry/CodeEntry.js';
import { Hero } from '../../components/Hero/Hero.js';
import { useBackHandler } from '../../hooks/useBackHandler.js';
import { useSession, useSessionActions } from '../../hooks/useSession.js';

export function SignInCodeScreen() {
  const { t } = useTranslation();
  const { email } = useSession();
  const { sendSignInCode, verifySignInCode, endSession } = useSessionActions();
  const cancelSignIn = () => endSession('signInCancelled');
  useBackHandler(true, cancelSignIn);

  return (
    <Hero style={{ flex: 1 }}>
      <CodeEntry
        title={t('verification.title')}
        message={t('verification.messages.signIn', { email })}
        sendCode={sendSignInCode}
        verifyCode={verifySignInCode}
        onBack={cancelSignIn}
      />
    </Hero>
  );
}
