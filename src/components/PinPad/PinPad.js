import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View, useWindowDimensions } from 'react-native';
import { MAX_PIN_LENGTH, MIN_PIN_LENGTH } from '../../../core/lock/lockPolicy.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useErrorText } from '../../hooks/useErrorText.js';
import { useServices } from '../../hooks/useServices.js';
import { AppText } from '../AppText/AppText.js';
import { Button } from '../Button/Button.js';
import { ItemArt } from '../ItemArt/ItemArt.js';
import { Column } from '../Layout/Layout.js';
import { Keypad } from './Keypad.js';
import { PinDots } from './PinDots.js';
import { useStyles } from './styles.js';

const MIN_REGULAR_HEIGHT = 800;

/**
 * Submits once `pinLength` digits are entered. Without `pinLength` it accepts any allowed length,
 * through a Continue button. `onSubmit(pin)` returns or resolves to false to reject the PIN.
 */
export function PinPad({ hasLogo, title, message, error, pinLength, extraKey, footer, onSubmit }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { haptics } = useServices();
  const getErrorText = useErrorText();
  const isCompact = useWindowDimensions().height < MIN_REGULAR_HEIGHT;
  const [pin, setPin] = useState('');
  const [rejectionCount, setRejectionCount] = useState(0);
  const submission = useAsyncAction(submitPin, { showsErrorInline: true });
  const minLength = pinLength ?? MIN_PIN_LENGTH;
  const maxLength = pinLength ?? MAX_PIN_LENGTH;
  const errorText = getErrorText(submission.error) ?? error;

  useEffect(() => {
    if (errorText) {
      AccessibilityInfo.announceForAccessibility(errorText);
    }
  }, [errorText]);

  async function submitPin(enteredPin) {
    try {
      if ((await onSubmit(enteredPin)) === false) {
        setRejectionCount((count) => count + 1);
      }
    } finally {
      setPin('');
    }
  }

  function appendDigit(digit) {
    if (submission.isRunning) {
      return;
    }
    const nextPin = pin + digit;
    haptics.playSelection();
    setPin(nextPin);
    if (nextPin.length === maxLength) {
      submission.run(nextPin);
    }
  }

  return (
    <View style={styles.pad}>
      <Column gap={isCompact ? 'sm' : 'lg'} align="center">
        {hasLogo && <ItemArt group="logo" size={isCompact ? 56 : 76} />}
        <AppText role="heading" variant="amount" align="center">
          {title}
        </AppText>
        <PinDots
          digitCount={pin.length}
          minLength={minLength}
          maxLength={maxLength}
          rejectionCount={rejectionCount}
        />
        <AppText color={errorText ? 'loss' : 'textMuted'} align="center" style={styles.message}>
          {errorText || message}
        </AppText>
      </Column>
      <Keypad
        isCompact={isCompact}
        extraKey={extraKey}
        onDigit={appendDigit}
        onBackspace={() => setPin(pin.slice(0, -1))}
      />
      <View style={styles.footer}>
        {!pinLength && pin.length >= minLength ? (
          <Button variant="gold" label={t('common.continue')} onPress={() => submission.run(pin)} />
        ) : (
          footer
        )}
      </View>
    </View>
  );
}
