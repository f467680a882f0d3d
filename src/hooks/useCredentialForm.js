import { useFormik } from 'formik';
import { Keyboard } from 'react-native';
import { useAsyncAction } from './useAsyncAction.js';
import { useErrorText } from './useErrorText.js';

/**
 * A Formik form of text fields whose Yup `schema` has error codes as messages. A server error shows
 * beside the field that `fieldNamesByErrorCode` names, and otherwise as `errorText`.
 */
export function useCredentialForm({ schema, initialValues, fieldNamesByErrorCode = {}, onSubmit }) {
  const getErrorText = useErrorText();
  const submission = useAsyncAction(submitValues, { showsErrorInline: true });
  const formik = useFormik({
    initialValues,
    validationSchema: schema,
    validateOnBlur: false,
    onSubmit: submission.run,
  });

  async function submitValues(values, { setFieldError }) {
    Keyboard.dismiss();
    try {
      await onSubmit(schema.cast(values));
    } catch (error) {
      if (!fieldNamesByErrorCode[error.code]) {
        throw error;
      }
      setFieldError(fieldNamesByErrorCode[error.code], error.code);
    }
  }

  function getFieldProps(name) {
    return {
      value: formik.values[name],
      error: formik.touched[name] ? getErrorText(formik.errors[name]) : undefined,
      onChangeText: (text) => formik.setFieldValue(name, text),
      onBlur: () => formik.values[name] !== '' && formik.setFieldTouched(name),
    };
  }

  return {
    values: formik.values,
    getFieldProps,
    submit: formik.submitForm,
    isSubmitting: submission.isRunning,
    errorText: getErrorText(submission.error),
  };
}
