import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText.js';
import { Button } from '../../components/Button/Button.js';
import { TextButton } from '../../components/Button/TextButton.js';
import { Card } from '../../components/Card/Card.js';
import { Icon } from '../../components/Icon/Icon.js';
import { Column, Row } from '../../components/Layout/Layout.js';
import { ListRow } from '../../components/ListRow/ListRow.js';
import { ManualArticleButton } from '../../components/ManualArticleButton/ManualArticleButton.js';
import { MediaThumbnail } from '../../components/MediaThumbnail/MediaThumbnail.js';
import { Skeleton } from '../../components/Skeleton/Skeleton.js';
import { useRouteAccess } from '../../hooks/useRouteAccess.js';
import { useStyles } from './styles.js';

export function AnswerCard({ answer }) {
  const styles = useStyles();
  return (
    <Card aria-live="polite" style={styles.answer}>
      <AnswerContent answer={answer} />
    </Card>
  );
}

function AnswerContent({ answer }) {
  const { t } = useTranslation();
  const { openRoute } = useRouteAccess();
  if (!answer) {
    return (
      <Column accessible role="progressbar" aria-label={t('assistant.waiting')} gap="sm">
        <AppText variant="caption" color="textMuted">
          {t('assistant.waiting')}
        </AppText>
        <Skeleton />
        <Skeleton />
        <Skeleton width="60%" />
      </Column>
    );
  }
  if (answer.kind !== 'answer') {
    return (
      <>
        <AppText>
          {t(answer.kind === 'advice' ? 'assistant.noAdvice' : 'assistant.noMatch')}
        </AppText>
        <Button
          label={t('assistant.browseManual')}
          icon="book-open-variant"
          variant="secondary"
          onPress={() => openRoute('Manual')}
        />
      </>
    );
  }

  const { source, text, article, relatedArticles, videoId } = answer;
  return (
    <>
      <SourceLabel source={source} />
      <Column gap="xs">
        {source !== 'model' && (
          <AppText role="heading" variant="row" weight="semibold">
            {article.title}
          </AppText>
        )}
        <AppText selectable>{text}</AppText>
      </Column>
      {videoId && <VideoRow videoId={videoId} title={article.title} />}
      <ManualArticleButton articleId={article.id} />
      {source !== 'model' && <RelatedArticles articles={relatedArticles} />}
    </>
  );
}

function SourceLabel({ source }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row align="flex-start">
      <Icon
        name={source === 'model' ? 'creation' : 'book-open-variant'}
        size={16}
        color="accentText"
      />
      <AppText variant="caption" weight="medium" color="accentText" style={styles.flexible}>
        {t(`assistant.sources.${source}`)}
      </AppText>
    </Row>
  );
}

function VideoRow({ videoId, title }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { openRoute } = useRouteAccess();
  return (
    <ListRow
      leading={<MediaThumbnail isVideo iconSize={18} style={styles.videoThumbnail} />}
      title={t('assistant.watchVideo')}
      subtitle={title}
      onPress={() => openRoute('Video', { videoId, title, byline: t('assistant.manual') })}
    />
  );
}

/** Word matching can miss an indirect question, so the other articles stay one tap away. */
function RelatedArticles({ articles }) {
  const { t } = useTranslation();
  const { openRoute } = useRouteAccess();
  return (
    <View>
      <AppText variant="caption" color="textMuted">
        {t('assistant.related')}
      </AppText>
      {articles.map(({ id, title }) => (
        <ManualLink
          key={id}
          label={title}
          onPress={() => openRoute('ManualArticle', { articleId: id })}
        />
      ))}
      <ManualLink label={t('assistant.browseManual')} onPress={() => openRoute('Manual')} />
    </View>
  );
}

function ManualLink(buttonProps) {
  const styles = useStyles();
  return (
    <TextButton
      weight="medium"
      trailingIcon="chevron-right"
      style={styles.relatedLink}
      {...buttonProps}
    />
  );
}
