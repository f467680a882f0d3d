import { useNavigation } from '@react-navigation/native';
import { getIn, useFormik } from 'formik';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { hasErrors } from '../../core/items/fieldValidators.js';
import { useAsyncAction } from './useAsyncAction.js';
import { useDiscardGuard } from './useDiscardGuard.js';
import { useErrorText } from './useErrorText.js';
import { useServices } from './useServices.js';

/**
 * A Formik form for a screen that saves and closes. `validate(values)` returns error codes by field.
 * It adds `getFieldError`, `getInputProps`, `submit`, `isSaving` and `hasSubmitErrors`, and asks
 * before the screen closes with unsaved changes. `onSaved` replaces going back after a save.
 */
export function useValidatedForm({
  initialValues,
  validate,
  onSubmit,
  onSaved,
  showsErrorsInitially = false,
}) {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const getErrorText = useErrorText();
  const form = useFormik({ initialValues, validate, validateOnMount: showsErrorsInitially });
  const [showsAllErrors, setShowsAllErrors] = useState(showsErrorsInitially);
  const allowLeaving = useDiscardGuard(form.dirty);
  const leaveScreen = onSaved ?? navigation.goBack;

  const submission = useAsyncAction(async () => {
    Keyboard.dismiss();
    if (hasErrors(await form.validateForm())) {
      setShowsAllErrors(true);
      return;
    }
    await onSubmit(form.values);
    haptics.playSuccess();
    allowLeaving();
    leaveScreen();
  });

  function getFieldError(name) {
    return showsAllErrors || getIn(form.touched, name)
      ? getErrorText(getIn(form.errors, name))
      : undefined;
  }

  function getInputProps(name) {
    return {
      value: getIn(form.values, name),
      error: getFieldError(name),
      onChangeText: (text) => form.setFieldValue(name, text),
      onBlur: () => form.setFieldTouched(name),
    };
  }

  return {
    ...form,
    getFieldError,
    getInputProps,
    submit: submission.run,
    isSaving: submission.isRunning,
    hasSubmitErrors: showsAllErrors && hasErrors(form.errors),
  };
}
