import { useTranslation } from 'react-i18next';
import { CodeEntry } from '../../components/CodeEntry/CodeEntry.js';
import { useAccountSecurity } from '../../hooks/useAccountSecurity.js';
import { useServices } from '../../hooks/useServices.js';
import { useSession } from '../../hooks/useSession.js';
import { useToast } from '../../hooks/useToast.js';

/** Route params: `isEnabled`, the state that the code confirms. */
export function TwoFactorScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { showToast } = useToast();
  const { email } = useSession();
  const { sendTwoFactorChangeCode, enableTwoFactor, disableTwoFactor } = useAccountSecurity();
  const { isEnabled } = route.params;

  async function applyChange(code) {
    await (isEnabled ? enableTwoFactor(code) : disableTwoFactor(code));
    haptics.playSuccess();
    showToast(t(isEnabled ? 'security.twoFactor.enabled' : 'security.twoFactor.disabled'));
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <CodeEntry
      title={t('verification.title')}
      message={t(`verification.messages.${isEnabled ? 'enable' : 'disable'}`, { email })}
      sendCode={() => sendTwoFactorChangeCode(isEnabled)}
      verifyCode={applyChange}
    />
  );
}
