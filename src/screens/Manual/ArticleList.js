import { getArticle } from '../../../core/manual/manual.js';
import { ListCard } from '../../components/Card/ListCard.js';
import { ListRow } from '../../components/ListRow/ListRow.js';
import { SectionTitle } from '../../components/SectionTitle/SectionTitle.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useRouteAccess } from '../../hooks/useRouteAccess.js';
import { ICONS_BY_ARTICLE_ID } from './articleIcons.js';

export function ArticleList({ title, articleIds }) {
  const { openRoute } = useRouteAccess();
  const { language } = useFormatters();
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <ListCard>
        {articleIds.map((articleId) => (
          <ListRow
            key={articleId}
            icon={ICONS_BY_ARTICLE_ID[articleId]}
            title={getArticle(language, articleId).title}
            onPress={() => openRoute('ManualArticle', { articleId })}
          />
        ))}
      </ListCard>
    </>
  );
}
