import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Hero } from '../../components/Hero/Hero.js';
import { CurrentPinPad } from '../../components/PinPad/CurrentPinPad.js';
import { NewPinPad } from '../../components/PinPad/NewPinPad.js';
import { Screen } from '../../components/Screen/Screen.js';
import { useLockActions } from '../../hooks/useLock.js';
import { useServices } from '../../hooks/useServices.js';
import { useToast } from '../../hooks/useToast.js';

export function ChangePinScreen({ navigation }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { showToast } = useToast();
  const { verifyPin, changePin } = useLockActions();
  const [isVerified, setIsVerified] = useState(false);

  async function verifyCurrentPin(pin) {
    const isCorrect = await verifyPin(pin);
    setIsVerified(isCorrect);
    return isCorrect;
  }

  async function saveNewPin(pin) {
    await changePin(pin);
    haptics.playSuccess();
    showToast(t('security.pin.changed'));
    navigation.goBack();
  }

  return (
    <Hero style={{ flex: 1 }}>
      <Screen title={t('security.pin.title')}>
        {isVerified ? (
          <NewPinPad title={t('security.pin.newTitle')} onConfirm={saveNewPin} />
        ) : (
          <CurrentPinPad title={t('security.pin.currentTitle')} onSubmit={verifyCurrentPin} />
        )}
      </Screen>
    </Hero>
  );
}
