import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useErrorText } from '../../hooks/useErrorText.js';
import { Banner } from '../Banner/Banner.js';

const ERROR_APPEARANCE = { icon: 'alert-circle-outline', tone: 'error' };

// Keyed by outcome or error code.
const APPEARANCES = {
  subscribed: { icon: 'check-circle-outline', tone: 'success' },
  pending: { icon: 'clock-outline', tone: 'warning' },
  purchaseUnconfirmed: { icon: 'clock-outline', tone: 'warning' },
  cancelled: { icon: 'information-outline', tone: 'warning' },
  nothingToRestore: { icon: 'information-outline', tone: 'warning' },
};

/** Shows and announces how the last action of useBilling ended. */
export function BillingNotice({ outcome, error }) {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const message = outcome ? t(`plan.outcomes.${outcome}`) : getErrorText(error);

  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  if (!message) {
    return null;
  }
  return <Banner message={message} {...(APPEARANCES[outcome ?? error.code] ?? ERROR_APPEARANCE)} />;
}
