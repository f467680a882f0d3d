import { useEffect, useEffectEvent } from 'react';
import { useServices } from './useServices.js';

/** While `isEnabled`, Android's back button calls `onBack` and does not navigate. */
export function useBackHandler(isEnabled, onBack) {
  const { backButton } = useServices();
  const handleBack = useEffectEvent(onBack);
  useEffect(
    () => (isEnabled ? backButton.interceptPresses(() => handleBack()) : undefined),
    [backButton, isEnabled],
  );
}
