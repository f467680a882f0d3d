import { useTranslation } from 'react-i18next';
import { getArticle, listSiblingArticleIds } from '../../../core/manual/manual.js';
import { AppText } from '../../components/AppText/AppText.js';
import { Card } from '../../components/Card/Card.js';
import { IconTile } from '../../components/Icon/IconTile.js';
import { ManualArticleButton } from '../../components/ManualArticleButton/ManualArticleButton.js';
import { Screen } from '../../components/Screen/Screen.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { ICONS_BY_ARTICLE_ID } from './articleIcons.js';
import { ArticleList } from './ArticleList.js';

/** Route params: `articleId`. */
export function ManualArticleScreen({ route }) {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const { id, title, body } = getArticle(language, route.params.articleId);
  return (
    <Screen title={t('assistant.manual')}>
      <Card>
        <IconTile name={ICONS_BY_ARTICLE_ID[id]} size={48} />
        <AppText role="heading" variant="amount">
          {title}
        </AppText>
        <AppText selectable variant="row" weight="regular" style={{ lineHeight: 23 }}>
          {body}
        </AppText>
        <ManualArticleButton articleId={id} />
      </Card>
      <ArticleList title={t('assistant.sameSection')} articleIds={listSiblingArticleIds(id)} />
    </Screen>
  );
}
