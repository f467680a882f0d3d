import { useTranslation } from 'react-i18next';
import { SIGN_UP_SCHEMA } from '../../../core/account/credentialSchemas.js';
import { AppText } from '../../components/AppText/AppText.js';
import { AuthScreen } from '../../components/AuthScreen/AuthScreen.js';
import { LegalLinks } from '../../components/AuthScreen/LegalLinks.js';
import { CredentialFields } from '../../components/CredentialFields/CredentialFields.js';
import { SubmitFooter } from '../../components/CredentialFields/SubmitFooter.js';
import { Column } from '../../components/Layout/Layout.js';
import { useCredentialForm } from '../../hooks/useCredentialForm.js';
import { useSessionActions } from '../../hooks/useSession.js';

export function SignUpScreen() {
  const { t } = useTranslation();
  const { signUp } = useSessionActions();
  const form = useCredentialForm({
    schema: SIGN_UP_SCHEMA,
    initialValues: { email: '', password: '' },
    fieldNamesByErrorCode: { emailInUse: 'email', invalidEmail: 'email', weakPassword: 'password' },
    onSubmit: signUp,
  });

  return (
    <AuthScreen
      heading={t('auth.signUp.heading')}
      message={t('auth.signUp.message')}
      footer={<SubmitFooter form={form} variant="gold" label={t('auth.signUp.submit')} />}
    >
      <CredentialFields form={form} isNewPassword />
      <Column justify="flex-end" style={{ flexGrow: 1 }}>
        <AppText variant="caption" color="textMuted" align="center">
          {t('auth.signUp.agreement')}
        </AppText>
        <LegalLinks routeNames={['Terms', 'Privacy']} />
      </Column>
    </AuthScreen>
  );
}
