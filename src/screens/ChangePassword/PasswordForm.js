import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { PASSWORD_CHANGE_SCHEMA } from '../../../core/account/credentialSchemas.js';
import { Banner } from '../../components/Banner/Banner.js';
import { TextButton } from '../../components/Button/TextButton.js';
import { PasswordField } from '../../components/CredentialFields/PasswordField.js';
import { SubmitFooter } from '../../components/CredentialFields/SubmitFooter.js';
import { Screen } from '../../components/Screen/Screen.js';
import { useCredentialForm } from '../../hooks/useCredentialForm.js';

export function PasswordForm({ onSubmit, onForgotPassword }) {
  const { t } = useTranslation();
  const newPasswordRef = useRef(null);
  const form = useCredentialForm({
    schema: PASSWORD_CHANGE_SCHEMA,
    initialValues: { currentPassword: '', newPassword: '' },
    fieldNamesByErrorCode: { wrongPassword: 'currentPassword', weakPassword: 'newPassword' },
    onSubmit,
  });

  return (
    <Screen
      title={t('security.password.title')}
      footer={<SubmitFooter form={form} label={t('security.password.submit')} />}
    >
      <Banner tone="neutral" icon="cellphone-lock" message={t('security.password.notice')} />
      <PasswordField
        {...form.getFieldProps('currentPassword')}
        label={t('security.password.current')}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => newPasswordRef.current.focus()}
      />
      <PasswordField
        isNew
        {...form.getFieldProps('newPassword')}
        ref={newPasswordRef}
        label={t('security.password.new')}
        onSubmitEditing={form.submit}
      />
      <TextButton label={t('auth.signIn.forgotPassword')} onPress={onForgotPassword} />
    </Screen>
  );
}
