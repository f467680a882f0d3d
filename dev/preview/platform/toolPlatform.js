import { View } from 'react-native';
import { EmptyState } from '../../../src/components/EmptyState/EmptyState.js';
import { FakeEmbed } from '../../../test/fakes/platform/toolPlatform.js';
import { PreviewPinMap } from './PreviewPinMap.js';

export function createPreviewToolPlatform(scenario, { embeds, maps }) {
  function PreviewEmbed({ icon, title, message, ...callbacks }) {
    return (
      <FakeEmbed embeds={embeds} {...callbacks}>
        <View style={{ flex: 1, justifyContent: 'center' }}>
          <EmptyState icon={icon} title={title} message={message} />
        </View>
      </FakeEmbed>
    );
  }

  return {
    maps: { ...maps, PinMap: PreviewPinMap },
    WebPage: ({ url, ...callbacks }) => (
      <PreviewEmbed icon="web" title="Web view preview" message={url} {...callbacks} />
    ),
    VideoPlayer: ({ videoId, ...callbacks }) => (
      <PreviewEmbed icon="play" title="Player preview" message={videoId} {...callbacks} />
    ),
  };
}
