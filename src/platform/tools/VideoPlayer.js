import Constants from 'expo-constants';
import { Platform } from 'react-native';
import YoutubePlayer from 'react-native-youtube-iframe';

const { ios, android } = Constants.expoConfig;
const appId = Platform.select({ ios: ios.bundleIdentifier, android: android.package });

export function VideoPlayer({ videoId, width, height, onReady, onError }) {
  return (
    <YoutubePlayer
      videoId={videoId}
      width={width}
      height={height}
      // By default the player's page is loaded from the library author's site.
      useLocalHTML
      // YouTube rejects an embed that has no Referer, with error 153.
      baseUrlOverride={`https://${appId.toLowerCase()}`}
      onReady={onReady}
      onError={() => onError()}
    />
  );
}
