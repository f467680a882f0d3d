import { useRef } from 'react';
import { EmailField } from './EmailField.js';
import { PasswordField } from './PasswordField.js';

/** The `email` and `password` fields of a useCredentialForm form. */
export function CredentialFields({ form, isNewPassword = false }) {
  const passwordRef = useRef(null);
  return (
    <>
      <EmailField
        {...form.getFieldProps('email')}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordRef.current.focus()}
      />
      <PasswordField
        {...form.getFieldProps('password')}
        ref={passwordRef}
        isNew={isNewPassword}
        onSubmitEditing={form.submit}
      />
    </>
  );
}
