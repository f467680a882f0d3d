import { useTranslation } from 'react-i18next';
import { describeElapsedTime } from '../../../core/dates/elapsedTime.js';
import { AppText } from '../../components/AppText/AppText.js';
import { Card } from '../../components/Card/Card.js';
import { Column } from '../../components/Layout/Layout.js';
import { MediaThumbnail } from '../../components/MediaThumbnail/MediaThumbnail.js';
import { Touchable } from '../../components/Touchable/Touchable.js';
import { useNowMs } from '../../hooks/useDevice.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useRouteAccess } from '../../hooks/useRouteAccess.js';
import { styles } from './styles.js';

/** The first entry of the list is shown large if it has an image. */
export function NewsCard({ entry, isFirst }) {
  const { t } = useTranslation();
  const { openRoute } = useRouteAccess();
  const { title, source, url, imageUrl, videoId, publishedAt } = entry;
  const byline = [source, useAgeText(publishedAt)].filter(Boolean).join(' · ');
  const mediaProps = { imageUrl, isVideo: Boolean(videoId) };

  function openEntry() {
    if (videoId) {
      openRoute('Video', { videoId, title, byline });
    } else {
      openRoute('Article', { url, source });
    }
  }

  return (
    <Touchable
      aria-label={[videoId && t('news.video'), title, byline].filter(Boolean).join(', ')}
      onPress={openEntry}
    >
      {isFirst && imageUrl ? (
        <Card style={styles.card}>
          <MediaThumbnail {...mediaProps} iconSize={40} style={styles.featuredImage} />
          <Headline title={title} byline={byline} variant="heading" />
        </Card>
      ) : (
        <Card style={[styles.card, styles.rowCard]}>
          <Column isFlexible>
            <Headline title={title} byline={byline} variant="row" />
          </Column>
          {Boolean(imageUrl ?? videoId) && (
            <MediaThumbnail {...mediaProps} style={styles.thumbnail} />
          )}
        </Card>
      )}
    </Touchable>
  );
}

function Headline({ title, byline, variant }) {
  return (
    <Column gap="xs">
      <AppText variant={variant} numberOfLines={4}>
        {title}
      </AppText>
      <AppText variant="caption" color="textMuted">
        {byline}
      </AppText>
    </Column>
  );
}

function useAgeText(publishedAt) {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  const nowMs = useNowMs();
  if (publishedAt === null) {
    return null;
  }
  const age = describeElapsedTime(nowMs - publishedAt);
  return age
    ? t(`news.age.${age.unit}`, { count: age.count })
    : formatInstant(publishedAt, 'medium');
}
