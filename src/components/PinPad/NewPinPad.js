import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextButton } from '../Button/TextButton.js';
import { PinPad } from './PinPad.js';

/** Asks for a new PIN twice, then calls `onConfirm(pin)`. `footer` belongs to the first step. */
export function NewPinPad({ hasLogo, title, footer, onConfirm }) {
  const { t } = useTranslation();
  const [chosenPin, setChosenPin] = useState(null);
  const [hasMismatch, setHasMismatch] = useState(false);

  function choosePin(pin) {
    setHasMismatch(false);
    setChosenPin(pin);
  }

  async function confirmPin(pin) {
    if (pin === chosenPin) {
      await onConfirm(pin);
    } else {
      setHasMismatch(true);
      setChosenPin(null);
    }
  }

  if (chosenPin === null) {
    return (
      <PinPad
        key="choose"
        hasLogo={hasLogo}
        title={title}
        message={t('lock.chooseMessage')}
        error={hasMismatch && t('lock.mismatch')}
        footer={footer}
        onSubmit={choosePin}
      />
    );
  }
  return (
    <PinPad
      key="confirm"
      hasLogo={hasLogo}
      title={t('lock.confirmTitle')}
      message={t('lock.confirmMessage')}
      pinLength={chosenPin.length}
      footer={<TextButton label={t('lock.startAgain')} onPress={() => setChosenPin(null)} />}
      onSubmit={confirmPin}
    />
  );
}
