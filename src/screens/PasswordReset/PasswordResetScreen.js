import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PASSWORD_RESET_SCHEMA } from '../../../core/account/credentialSchemas.js';
import { AuthScreen } from '../../components/AuthScreen/AuthScreen.js';
import { EmailField } from '../../components/CredentialFields/EmailField.js';
import { SubmitFooter } from '../../components/CredentialFields/SubmitFooter.js';
import { useCredentialForm } from '../../hooks/useCredentialForm.js';
import { useSessionActions } from '../../hooks/useSession.js';
import { ResetLinkSent } from './ResetLinkSent.js';

/** Route params: `email`, the initial value of the field. */
export function PasswordResetScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { sendPasswordReset } = useSessionActions();
  const [recipient, setRecipient] = useState(null);
  const form = useCredentialForm({
    schema: PASSWORD_RESET_SCHEMA,
    initialValues: { email: route.params?.email ?? '' },
    fieldNamesByErrorCode: { invalidEmail: 'email' },
    async onSubmit({ email }) {
      await sendPasswordReset({ email });
      setRecipient(email);
    },
  });

  if (recipient) {
    return (
      <ResetLinkSent
        email={recipient}
        onRetry={() => setRecipient(null)}
        onDone={navigation.goBack}
      />
    );
  }
  return (
    <AuthScreen
      heading={t('auth.reset.heading')}
      message={t('auth.reset.message')}
      footer={<SubmitFooter form={form} variant="gold" label={t('auth.reset.submit')} />}
    >
      <EmailField
        {...form.getFieldProps('email')}
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
    </AuthScreen>
  );
}
