import { useTranslation } from 'react-i18next';
import { CODE_LIFETIME_MINUTES } from '../../../core/account/verificationCode.js';
import { useCodeEntry } from '../../hooks/useCodeEntry.js';
import { AppText } from '../AppText/AppText.js';
import { Banner } from '../Banner/Banner.js';
import { Button } from '../Button/Button.js';
import { EmptyState } from '../EmptyState/EmptyState.js';
import { Screen } from '../Screen/Screen.js';
import { CodeInput } from './CodeInput.js';
import { useStyles } from './styles.js';

/** A whole screen that calls `sendCode()` when it opens, and `verifyCode(code)` on the last digit. */
export function CodeEntry({ title, message, sendCode, verifyCode, onBack }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const entry = useCodeEntry({ sendCode, verifyCode });
  const statusText = entry.isVerifying
    ? t('verification.checking')
    : t('verification.validity', { minutes: CODE_LIFETIME_MINUTES });

  return (
    <Screen title={title} onBack={onBack}>
      <EmptyState icon="email-lock-outline" title={t('verification.heading')} message={message} />
      <CodeInput
        value={entry.code}
        isInvalid={Boolean(entry.codeErrorText)}
        onChange={entry.changeCode}
      />
      <AppText
        aria-live="polite"
        color={entry.codeErrorText ? 'loss' : 'textMuted'}
        align="center"
        style={styles.status}
      >
        {entry.codeErrorText ?? statusText}
      </AppText>
      {entry.sendErrorText && <Banner icon="email-alert-outline" message={entry.sendErrorText} />}
      <ResendControl entry={entry} />
    </Screen>
  );
}

function ResendControl({ entry: { isSending, resendDelaySeconds, resendCode } }) {
  const { t } = useTranslation();
  if (resendDelaySeconds > 0) {
    return (
      <AppText variant="caption" color="textMuted" align="center">
        {t('verification.resendIn', { seconds: resendDelaySeconds })}
      </AppText>
    );
  }
  return (
    <Button
      variant="secondary"
      label={t(isSending ? 'verification.sending' : 'verification.resend')}
      isLoading={isSending}
      onPress={resendCode}
    />
  );
}
