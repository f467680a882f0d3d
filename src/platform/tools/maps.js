import { Platform } from 'react-native';
import MapView, { Marker } from 'react-native-maps';

/** `pins` is `[{ id, coordinate, title, description, color }]`. The map fills its parent. */
function PinMap({ initialRegion, pins, showsUserLocation, isDark, onRegionChange }) {
  return (
    <MapView
      initialRegion={initialRegion}
      onRegionChangeComplete={(region) => onRegionChange(region)}
      showsUserLocation={showsUserLocation}
      showsMyLocationButton={false}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      pitchEnabled={false}
      rotateEnabled={false}
      // Android's toolbar routes to the pin, which may be only the city's centre.
      toolbarEnabled={false}
      style={{ flex: 1 }}
    >
      {pins.map(({ id, color, ...markerProps }) => (
        <Marker key={id} pinColor={color} {...markerProps} />
      ))}
    </MapView>
  );
}

export const maps = { provider: Platform.select({ ios: 'apple', android: 'google' }), PinMap };
