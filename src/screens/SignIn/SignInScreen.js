import { useTranslation } from 'react-i18next';
import { SIGN_IN_SCHEMA } from '../../../core/account/credentialSchemas.js';
import { AuthScreen } from '../../components/AuthScreen/AuthScreen.js';
import { TextButton } from '../../components/Button/TextButton.js';
import { CredentialFields } from '../../components/CredentialFields/CredentialFields.js';
import { SubmitFooter } from '../../components/CredentialFields/SubmitFooter.js';
import { useCredentialForm } from '../../hooks/useCredentialForm.js';
import { useSession, useSessionActions } from '../../hooks/useSession.js';

export function SignInScreen({ navigation }) {
  const { t } = useTranslation();
  const { endReason } = useSession();
  const { signIn } = useSessionActions();
  const form = useCredentialForm({
    schema: SIGN_IN_SCHEMA,
    initialValues: { email: '', password: '' },
    onSubmit: signIn,
  });

  return (
    <AuthScreen
      heading={t([`auth.endReasons.${endReason}.heading`, 'auth.signIn.heading'])}
      message={t([`auth.endReasons.${endReason}.message`, 'auth.signIn.message'])}
      // After a session ends this is the only screen in the stack, so there is none to go back to.
      onBack={() => navigation.popTo('Welcome')}
      footer={<SubmitFooter form={form} variant="gold" label={t('auth.signIn.submit')} />}
    >
      <CredentialFields form={form} />
      <TextButton
        label={t('auth.signIn.forgotPassword')}
        onPress={() => navigation.navigate('PasswordReset', { email: form.values.email })}
      />
    </AuthScreen>
  );
}
