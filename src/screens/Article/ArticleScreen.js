import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/Button/IconButton.js';
import { EmbedFailure } from '../../components/EmbedFailure/EmbedFailure.js';
import { Column } from '../../components/Layout/Layout.js';
import { Screen } from '../../components/Screen/Screen.js';
import { Skeleton } from '../../components/Skeleton/Skeleton.js';
import { useEmbedStatus } from '../../hooks/useEmbedStatus.js';
import { useOpenUrl } from '../../hooks/useOpenUrl.js';
import { useServices } from '../../hooks/useServices.js';
import { useTheme } from '../../theme/theme.js';
import { RADIUS, SPACING } from '../../theme/tokens.js';

/** Route params: `url` and `source`. */
export function ArticleScreen({ route }) {
  const { url, source } = route.params;
  const { t } = useTranslation();
  const { WebPage } = useServices();
  const insets = useSafeAreaInsets();
  const openUrl = useOpenUrl();
  const embed = useEmbedStatus();

  if (!embed.isMounted) {
    return (
      <Screen title={source}>
        <EmbedFailure kind="article" embed={embed} onOpenExternally={() => openUrl(url)} />
      </Screen>
    );
  }
  return (
    <Screen
      title={source}
      isScrollable={false}
      trailing={
        <IconButton
          icon="open-in-new"
          label={t('embeddedContent.article.openExternally')}
          onPress={() => openUrl(url)}
        />
      }
    >
      <Column isFlexible style={{ paddingBottom: insets.bottom }}>
        <WebPage url={url} onOpenUrl={openUrl} {...embed.callbacks} />
      </Column>
      {embed.status === 'loading' && <ArticleSkeleton />}
    </Screen>
  );
}

function ArticleSkeleton() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Column
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      gap="md"
      style={[
        StyleSheet.absoluteFill,
        { padding: SPACING.gutter, backgroundColor: colors.background },
      ]}
    >
      <Skeleton height={24} />
      <Skeleton height={24} width="70%" />
      <Skeleton height={180} radius={RADIUS.card} />
      <Skeleton />
      <Skeleton />
      <Skeleton width="55%" />
    </Column>
  );
}
