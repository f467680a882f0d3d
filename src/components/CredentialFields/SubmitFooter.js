import { Banner } from '../Banner/Banner.js';
import { Button } from '../Button/Button.js';

/** The footer of a useCredentialForm screen. The error is here so that the keyboard never hides it. */
export function SubmitFooter({ form, ...buttonProps }) {
  return (
    <>
      {form.errorText && (
        <Banner tone="error" icon="alert-circle-outline" message={form.errorText} />
      )}
      <Button isLoading={form.isSubmitting} onPress={form.submit} {...buttonProps} />
    </>
  );
}
