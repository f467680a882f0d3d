import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeEntry } from '../../components/CodeEntry/CodeEntry.js';
import { useAccountSecurity } from '../../hooks/useAccountSecurity.js';
import { useConfirmation } from '../../hooks/useConfirmation.js';
import { useSession, useSessionActions } from '../../hooks/useSession.js';
import { useToast } from '../../hooks/useToast.js';
import { PasswordForm } from './PasswordForm.js';

export function ChangePasswordScreen({ navigation }) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { email } = useSession();
  const { changePassword } = useAccountSecurity();
  const { sendSignInCode, verifySignInCode } = useSessionActions();
  const [step, setStep] = useState('password');
  useIncompleteChangeGuard(step);

  useEffect(() => {
    if (step === 'done') {
      navigation.goBack();
    }
  }, [navigation, step]);

  function finishChange() {
    showToast(t('security.password.changed'));
    setStep('done');
  }

  async function submitPasswords(passwords) {
    const { isCodeRequired } = await changePassword(passwords);
    if (isCodeRequired) {
      setStep('code');
    } else {
      finishChange();
    }
  }

  if (step === 'code') {
    return (
      <CodeEntry
        title={t('security.password.title')}
        message={t('verification.messages.passwordChanged', { email })}
        sendCode={sendSignInCode}
        verifyCode={(code) => verifySignInCode(code).then(finishChange)}
      />
    );
  }
  return (
    <PasswordForm
      onSubmit={submitPasswords}
      onForgotPassword={() => navigation.navigate('PasswordReset', { email })}
    />
  );
}

/** Keeps the screen open until the session is valid again. Leaving the code step signs out. */
function useIncompleteChangeGuard(step) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const { isCheckSuspended } = useSession();
  const { endSession } = useSessionActions();

  usePreventRemove(isCheckSuspended, async () => {
    const isSignOutConfirmed =
      step === 'code' &&
      (await requestConfirmation({
        title: t('security.password.leave.title'),
        message: t('security.password.leave.message'),
        confirmLabel: t('signOut.title'),
        isDestructive: true,
      }));
    if (isSignOutConfirmed) {
      await endSession('secondFactorRequired');
    }
  });
}
