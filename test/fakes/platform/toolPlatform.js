/*
 * Scenario keys:
 *   locationPermission   'undetermined' (default), 'granted' or 'denied'
 *   isLocationRejected   true denies the permission prompt
 *   position             { latitude, longitude } (default: Florence), 'pending' or 'failed'
 *   mapProvider          'apple' (default) or 'google'
 *   embedStatus          'ready' (default), 'pending' or 'failed', for web pages and videos
 */
import { useEffect, useEffectEvent } from 'react';
import { Text, View } from 'react-native';

const FLORENCE = { latitude: 43.7731, longitude: 11.256 };

function createFakeLocation({
  locationPermission = 'undetermined',
  isLocationRejected = false,
  position = FLORENCE,
}) {
  const location = {
    permissionStatus: locationPermission,
    position,
    getPermissionStatus: async () => location.permissionStatus,

    async requestPermission() {
      if (location.permissionStatus === 'undetermined') {
        location.permissionStatus = isLocationRejected ? 'denied' : 'granted';
      }
      return location.permissionStatus;
    },

    async getPosition() {
      if (location.position === 'failed') {
        throw new Error('the fake location provider is unavailable');
      }
      return location.position === 'pending' ? new Promise(() => {}) : location.position;
    },
  };
  return location;
}

function FakePinMap({ pins, onRegionChange }) {
  return (
    <View aria-label="Map" onRegionChange={onRegionChange}>
      {pins.map(({ id, title, description }) => (
        <View key={id} accessible role="img" aria-label={`${title}: ${description}`} />
      ))}
    </View>
  );
}

/** Reports `embeds.status` once mounted, as a WebView reports the result of its load. */
export function FakeEmbed({ embeds, onReady, onError, children }) {
  const reportStatus = useEffectEvent(() =>
    ({ ready: onReady, failed: onError })[embeds.status]?.(),
  );
  useEffect(() => {
    reportStatus();
  }, []);
  return children;
}

export function createFakeToolPlatform(scenario) {
  const embeds = { status: scenario.embedStatus ?? 'ready' };
  return {
    embeds,
    location: createFakeLocation(scenario),
    maps: { provider: scenario.mapProvider ?? 'apple', PinMap: FakePinMap },
    WebPage: ({ url, ...callbacks }) => (
      <FakeEmbed embeds={embeds} {...callbacks}>
        <Text>Web page {url}</Text>
      </FakeEmbed>
    ),
    VideoPlayer: ({ videoId, ...callbacks }) => (
      <FakeEmbed embeds={embeds} {...callbacks}>
        <Text>Video {videoId}</Text>
      </FakeEmbed>
    ),
  };
}
