import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextButton } from '../../components/Button/TextButton.js';
import { BIOMETRIC_ICONS } from '../../components/PinPad/biometricIcons.js';
import { NewPinPad } from '../../components/PinPad/NewPinPad.js';
import { useLock, useLockActions } from '../../hooks/useLock.js';
import { useSessionActions } from '../../hooks/useSession.js';
import { LockPrompt } from './LockPrompt.js';

export function SetupStep() {
  const { t } = useTranslation();
  const { biometricType } = useLock();
  const { setUpLock, requestBiometricCheck } = useLockActions();
  const { endSession } = useSessionActions();
  const [confirmedPin, setConfirmedPin] = useState(null);

  const finishWithPinOnly = (pin) => setUpLock({ pin, isBiometricEnabled: false });

  async function finishWithBiometrics() {
    if (await requestBiometricCheck()) {
      await setUpLock({ pin: confirmedPin, isBiometricEnabled: true });
    }
  }

  if (confirmedPin && biometricType) {
    return (
      <LockPrompt
        icon={BIOMETRIC_ICONS[biometricType]}
        title={t('lock.offer.title')}
        message={t('lock.offer.message')}
        confirmLabel={t(`lock.biometrics.${biometricType}`)}
        cancelLabel={t('lock.offer.cancel')}
        onConfirm={finishWithBiometrics}
        onCancel={() => finishWithPinOnly(confirmedPin)}
      />
    );
  }
  return (
    <NewPinPad
      hasLogo
      title={t('lock.chooseTitle')}
      onConfirm={biometricType ? setConfirmedPin : finishWithPinOnly}
      footer={
        <TextButton
          label={t('lock.useAnotherAccount')}
          color="textMuted"
          weight="regular"
          onPress={() => endSession('signInCancelled')}
        />
      }
    />
  );
}
