import { useEffect, useEffectEvent } from 'react';
import { navigationRef } from '../navigation/navigationRef.js';

function getCurrentRouteKey() {
  return navigationRef.getCurrentRoute()?.key;
}

/** While `isEnabled`, calls `onRouteChange` when another route becomes the current one. */
export function useRouteChangeHandler(isEnabled, onRouteChange) {
  const handleRouteChange = useEffectEvent(onRouteChange);
  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    const initialRouteKey = getCurrentRouteKey();
    return navigationRef.addListener('state', () => {
      if (getCurrentRouteKey() !== initialRouteKey) {
        handleRouteChange();
      }
    });
  }, [isEnabled]);
}
