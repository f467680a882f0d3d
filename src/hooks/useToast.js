import { useMemo } from 'react';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { useErrorText } from './useErrorText.js';

const DEFAULT_DURATION_MS = 3000;
export const LONG_TOAST_DURATION_MS = 6000;

function showToast(message, { actionLabel, onAction, isError = false } = {}) {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    text1: message,
    props: { actionLabel, onAction, isError },
    visibilityTime: actionLabel || isError ? LONG_TOAST_DURATION_MS : DEFAULT_DURATION_MS,
  });
}

/** Returns `showToast(message, { actionLabel, onAction })` and `showError(error)`. */
export function useToast() {
  const getErrorText = useErrorText();
  return useMemo(
    () => ({ showToast, showError: (error) => showToast(getErrorText(error), { isError: true }) }),
    [getErrorText],
  );
}
