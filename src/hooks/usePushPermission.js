import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { requestPushPermission } from '../services/notifications/alertActions.js';
import { registerDevice } from '../services/notifications/deviceRegistration.js';
import { selectIsForeground } from '../store/deviceSlice.js';
import { useServices } from './useServices.js';

/**
 * `permission` is null until it is read, and is read again on return from the system's settings.
 * `isUnavailable` means that this device or the server has no push service.
 */
export function usePushPermission() {
  const services = useServices();
  const isFocused = useIsFocused();
  const isForeground = useSelector(selectIsForeground);
  const [permission, setPermission] = useState(null);
  const [isUnavailable, setIsUnavailable] = useState(false);

  useEffect(() => {
    if (isFocused && isForeground) {
      services.pushNotifications.getPermission().then(setPermission, services.reportError);
    }
  }, [isFocused, isForeground, services]);

  useEffect(() => {
    if (permission === 'granted') {
      registerDevice(services).then((result) => setIsUnavailable(result === 'unavailable'));
    }
  }, [permission, services]);

  return {
    permission,
    isUnavailable,
    requestPermission: () =>
      requestPushPermission(services).then(setPermission, services.reportError),
  };
}
