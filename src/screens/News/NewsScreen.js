import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '../../components/Banner/Banner.js';
import { Button } from '../../components/Button/Button.js';
import { EmptyState } from '../../components/EmptyState/EmptyState.js';
import { Column } from '../../components/Layout/Layout.js';
import { PullToRefresh } from '../../components/Screen/PullToRefresh.js';
import { Screen } from '../../components/Screen/Screen.js';
import { SegmentedControl } from '../../components/SegmentedControl/SegmentedControl.js';
import { useIsOnline } from '../../hooks/useDevice.js';
import { useErrorText } from '../../hooks/useErrorText.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useNews } from '../../hooks/useNews.js';
import { SPACING } from '../../theme/tokens.js';
import { NewsCard } from './NewsCard.js';
import { NewsSkeleton } from './NewsSkeleton.js';
import { styles } from './styles.js';

const ENTRY_FILTERS = {
  all: () => true,
  articles: ({ videoId }) => !videoId,
  videos: ({ videoId }) => Boolean(videoId),
};

export function NewsScreen() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { newsList, error, refresh } = useNews();
  const [filterName, setFilterName] = useState('all');

  const header = newsList && (
    <Column gap="md" style={styles.header}>
      {(error || newsList.isStale) && (
        <OutdatedBanner fetchedAt={newsList.fetchedAt} onRetry={refresh} />
      )}
      <SegmentedControl
        label={t('news.filter')}
        options={Object.keys(ENTRY_FILTERS).map((value) => ({
          value,
          label: t(`news.filters.${value}`),
        }))}
        value={filterName}
        onChange={setFilterName}
      />
    </Column>
  );

  const placeholder = newsList ? (
    <EmptyState
      icon="newspaper-variant-outline"
      title={t(`news.emptyTitles.${filterName}`)}
      message={t('news.emptyMessage')}
    />
  ) : (
    <MissingList error={error} onRetry={refresh} />
  );

  return (
    <Screen title={t('news.title')} isScrollable={false}>
      <FlashList
        data={newsList?.entries.filter(ENTRY_FILTERS[filterName]) ?? []}
        keyExtractor={({ url }) => url}
        renderItem={({ item, index }) => <NewsCard entry={item} isFirst={index === 0} />}
        // Otherwise new entries are inserted above the viewport, out of sight.
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={header}
        ListEmptyComponent={placeholder}
        refreshControl={<PullToRefresh onRefresh={refresh} />}
        contentContainerStyle={{
          paddingHorizontal: SPACING.gutter,
          paddingBottom: insets.bottom + SPACING.md,
        }}
      />
    </Screen>
  );
}

function OutdatedBanner({ fetchedAt, onRetry }) {
  const { t } = useTranslation();
  const time = useFormatters().formatInstant(fetchedAt);
  if (!useIsOnline()) {
    return <Banner icon="cloud-off-outline" message={t('news.offlineBanner', { time })} />;
  }
  return (
    <Banner
      icon="cloud-alert-outline"
      message={t('news.failedBanner', { time })}
      actionLabel={t('common.retry')}
      onAction={onRetry}
    />
  );
}

function MissingList({ error, onRetry }) {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const isOnline = useIsOnline();
  if (!error) {
    return <NewsSkeleton />;
  }
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title={t('news.offlineTitle')}
        message={t('news.offlineMessage')}
      />
    );
  }
  if (error.code === 'newsNotConfigured') {
    return (
      <EmptyState
        icon="newspaper-remove"
        title={t('news.unavailableTitle')}
        message={getErrorText(error)}
      />
    );
  }
  return (
    <EmptyState
      icon="cloud-alert-outline"
      tone="warning"
      title={t('news.failedTitle')}
      message={getErrorText(error)}
    >
      <Button label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}
