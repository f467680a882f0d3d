import * as Location from 'expo-location';
import { MINUTE_MS } from '../../../core/dates/calendarDate.js';

const MAX_POSITION_AGE_MS = 10 * MINUTE_MS;

/** A permission status is 'granted', 'denied' or 'undetermined'. */
export const location = {
  getPermissionStatus: async () => (await Location.getForegroundPermissionsAsync()).status,
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,

  /** Rejects when location services are off. Indoors it may never settle. */
  async getPosition() {
    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
      (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced }));
    return { latitude: coords.latitude, longitude: coords.longitude };
  },
};
