import { useTranslation } from 'react-i18next';
import { MAX_PIN_ATTEMPTS } from '../../../core/lock/lockPolicy.js';
import { useLock } from '../../hooks/useLock.js';
import { PinPad } from './PinPad.js';

/** A PinPad for the stored PIN. After a failure it shows the remaining attempts. */
export function CurrentPinPad(padProps) {
  const { t } = useTranslation();
  const { pinLength, failedAttemptCount } = useLock();
  const remainingAttemptCount = MAX_PIN_ATTEMPTS - failedAttemptCount;
  const failureText =
    remainingAttemptCount > 0
      ? t('lock.wrongPin', { count: remainingAttemptCount })
      : t('lock.signingOut');
  return (
    <PinPad pinLength={pinLength} error={failedAttemptCount > 0 && failureText} {...padProps} />
  );
}
