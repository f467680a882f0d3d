import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, useWindowDimensions } from 'react-native';
import { getVideoUrl } from '../../../core/links/webLinks.js';
import { AppText } from '../../components/AppText/AppText.js';
import { Button } from '../../components/Button/Button.js';
import { EmbedFailure } from '../../components/EmbedFailure/EmbedFailure.js';
import { Hero } from '../../components/Hero/Hero.js';
import { Column } from '../../components/Layout/Layout.js';
import { Screen } from '../../components/Screen/Screen.js';
import { useEmbedStatus } from '../../hooks/useEmbedStatus.js';
import { useOpenUrl } from '../../hooks/useOpenUrl.js';
import { useServices } from '../../hooks/useServices.js';
import { BRAND_COLORS } from '../../theme/colors.js';
import { SPACING } from '../../theme/tokens.js';

const ASPECT_RATIO = 16 / 9;
// YouTube requires an embedded player to be at least this high.
const MIN_PLAYER_HEIGHT = 200;

/** Route params: `videoId`, `title` and `byline`. */
export function VideoScreen({ route }) {
  const { videoId, title, byline } = route.params;
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const embed = useEmbedStatus();
  const openInYouTube = () => openUrl(getVideoUrl(videoId));

  return (
    <Screen title={t('news.video')}>
      {embed.isMounted ? (
        <Column gap="lg">
          <PlayerFrame videoId={videoId} embed={embed} />
          <Column gap="xs">
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            <AppText color="textMuted">{byline}</AppText>
          </Column>
          <Button
            label={t('embeddedContent.video.openExternally')}
            icon="open-in-new"
            variant="secondary"
            onPress={openInYouTube}
          />
        </Column>
      ) : (
        <EmbedFailure kind="video" embed={embed} onOpenExternally={openInYouTube} />
      )}
    </Screen>
  );
}

function PlayerFrame({ videoId, embed }) {
  const { t } = useTranslation();
  const { VideoPlayer } = useServices();
  const { width } = useWindowDimensions();
  const height = Math.max(MIN_PLAYER_HEIGHT, width / ASPECT_RATIO);
  return (
    <Hero style={{ height, marginHorizontal: -SPACING.gutter, overflow: 'hidden' }}>
      <VideoPlayer videoId={videoId} width={width} height={height} {...embed.callbacks} />
      {embed.status === 'loading' && (
        <ActivityIndicator
          accessible
          role="progressbar"
          aria-label={t('common.loading')}
          size="large"
          color={BRAND_COLORS.chartGold}
          style={[StyleSheet.absoluteFill, { backgroundColor: BRAND_COLORS.navy }]}
        />
      )}
    </Hero>
  );
}
