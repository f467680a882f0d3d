import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_PIN_ATTEMPTS } from '../../../core/lock/lockPolicy.js';
import { TextButton } from '../../components/Button/TextButton.js';
import { BIOMETRIC_ICONS } from '../../components/PinPad/biometricIcons.js';
import { CurrentPinPad } from '../../components/PinPad/CurrentPinPad.js';
import { RosetteMessage } from '../../components/Rosette/RosetteMessage.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useBackHandler } from '../../hooks/useBackHandler.js';
import { useLock, useLockActions } from '../../hooks/useLock.js';
import { useSessionActions } from '../../hooks/useSession.js';
import { LockPrompt } from './LockPrompt.js';

export function UnlockStep() {
  const { t } = useTranslation();
  const { failedAttemptCount } = useLock();
  const { unlockWithPin } = useLockActions();
  const biometricKey = useBiometricKey();
  const [isPinForgotten, setIsPinForgotten] = useState(false);

  if (failedAttemptCount >= MAX_PIN_ATTEMPTS) {
    return (
      <RosetteMessage
        icon="lock-alert-outline"
        title={t('lock.signingOut')}
        message={t('auth.endReasons.pinAttemptsExceeded.heading')}
      />
    );
  }
  if (isPinForgotten) {
    return <ForgottenPinPrompt onCancel={() => setIsPinForgotten(false)} />;
  }
  return (
    <CurrentPinPad
      hasLogo
      title={t('lock.enterTitle')}
      extraKey={biometricKey}
      onSubmit={unlockWithPin}
      footer={
        <TextButton
          label={t('lock.forgotten.title')}
          color="textMuted"
          weight="regular"
          onPress={() => setIsPinForgotten(true)}
        />
      }
    />
  );
}

/** Prompts once per lock, as soon as the app is active. Returns the key that prompts again. */
function useBiometricKey() {
  const { t } = useTranslation();
  const { biometricType, isBiometricEnabled, isAppActive } = useLock();
  const unlock = useAsyncAction(useLockActions().unlockWithBiometrics);
  const hasPromptedRef = useRef(false);
  const isAvailable = isBiometricEnabled && biometricType !== null;

  const showPrompt = useEffectEvent(unlock.run);
  useEffect(() => {
    if (isAvailable && isAppActive && !hasPromptedRef.current) {
      hasPromptedRef.current = true;
      showPrompt();
    }
  }, [isAvailable, isAppActive]);

  return (
    isAvailable && {
      icon: BIOMETRIC_ICONS[biometricType],
      label: t(`lock.biometrics.${biometricType}`),
      onPress: unlock.run,
    }
  );
}

function ForgottenPinPrompt({ onCancel }) {
  const { t } = useTranslation();
  const { endSession } = useSessionActions();
  useBackHandler(true, onCancel);
  return (
    <LockPrompt
      icon="lock-reset"
      title={t('lock.forgotten.title')}
      message={t('lock.forgotten.message')}
      confirmLabel={t('lock.forgotten.confirm')}
      cancelLabel={t('lock.forgotten.cancel')}
      onConfirm={() => endSession('pinForgotten')}
      onCancel={onCancel}
    />
  );
}
