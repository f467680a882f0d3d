import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeElapsedTime } from '../../../core/dates/elapsedTime.js';
import { AppText } from '../../components/AppText/AppText.js';
import { Card } from '../../components/Card/Card.js';
import { Column } from '../../components/Layout/Layout.js';
import { MediaThumbnail } from '../../components/MediaThumbnail/MediaThumbnail.js';
import { Skeleton } from '../../components/Skeleton/Skeleton.js';
import { Touchable } from '../../components/Touchable/Touchable.js';
import { useNowMs } from '../../hooks/useDevice.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useRouteAccess } from '../../hooks/useRouteAccess.js';
import { RADIUS } from '../../theme/tokens.js';
import { styles } from './styles.js';

const SKELETON_CARD_COUNT = 5;

export function NewsCard({ entry, isFeatured }) {
  const { t } = useTranslation();
  const { openRoute } = useRouteAccess();
  const { title, source, url, imageUrl, videoId, publishedAt } = entry;
  const byline = [source, useAgeText(publishedAt)].filter(Boolean).join(' · ');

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
      <Card style={[styles.card, !isFeatured && styles.rowCard]}>
        <MediaThumbnail
          imageUrl={imageUrl}
          isVideo={Boolean(videoId)}
          iconSize={isFeatured ? 40 : 24}
          style={isFeatured ? styles.featuredImage : styles.thumbnail}
        />
        <Column isFlexible={!isFeatured} gap="xs">
          <AppText
            variant={isFeatured ? 'heading' : 'body'}
            weight={isFeatured ? 'semibold' : 'medium'}
            numberOfLines={3}
          >
            {title}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {byline}
          </AppText>
        </Column>
      </Card>
    </Touchable>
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

export function NewsSkeleton() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: SKELETON_CARD_COUNT }, (_, index) => (
        <Card key={index} style={[styles.card, styles.rowCard]}>
          <Skeleton radius={RADIUS.button} style={styles.thumbnail} />
          <Column isFlexible gap="sm">
            <Skeleton />
            <Skeleton width="70%" />
            <Skeleton width="40%" height={10} />
          </Column>
        </Card>
      ))}
    </View>
  );
}
