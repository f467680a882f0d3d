import { useEffect, useEffectEvent, useState } from 'react';
import {
  CODE_RESEND_INTERVAL_SECONDS,
  isVerificationCode,
} from '../../core/account/verificationCode.js';
import { useAsyncAction } from './useAsyncAction.js';
import { useCountdown } from './useCountdown.js';
import { useErrorText } from './useErrorText.js';

/** Sends a code on mount, and verifies the entered code as soon as it is complete. */
export function useCodeEntry({ sendCode, verifyCode }) {
  const getErrorText = useErrorText();
  const [code, setCode] = useState('');
  const { remainingSeconds, startCountdown } = useCountdown();
  const sending = useAsyncAction(sendAndStartCountdown, { showsErrorInline: true });
  const verification = useAsyncAction(verifyOrClearCode, { showsErrorInline: true });

  async function sendAndStartCountdown() {
    try {
      await sendCode();
      startCountdown(CODE_RESEND_INTERVAL_SECONDS);
    } catch (error) {
      startCountdown(error.details?.retryAfterSeconds ?? 0);
      throw error;
    }
  }

  async function verifyOrClearCode(enteredCode) {
    try {
      await verifyCode(enteredCode);
    } catch (error) {
      setCode('');
      throw error;
    }
  }

  function changeCode(nextCode) {
    if (verification.isRunning) {
      return;
    }
    setCode(nextCode);
    if (isVerificationCode(nextCode)) {
      verification.run(nextCode);
    }
  }

  const sendFirstCode = useEffectEvent(sending.run);
  useEffect(() => {
    sendFirstCode();
  }, []);

  return {
    code,
    changeCode,
    isVerifying: verification.isRunning,
    codeErrorText: code === '' ? getErrorText(verification.error) : undefined,
    resendCode: sending.run,
    isSending: sending.isRunning,
    resendDelaySeconds: remainingSeconds,
    sendErrorText: getErrorText(sending.error),
  };
}
