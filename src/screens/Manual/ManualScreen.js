import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { ARTICLE_IDS_BY_SECTION, getArticle } from '../../../core/manual/manual.js';
import { ListCard } from '../../components/Card/ListCard.js';
import { ListRow } from '../../components/ListRow/ListRow.js';
import { Screen } from '../../components/Screen/Screen.js';
import { SectionTitle } from '../../components/SectionTitle/SectionTitle.js';
import { useFormatters } from '../../hooks/useFormatters.js';

export function ManualScreen({ navigation }) {
  const { t } = useTranslation();
  const { language } = useFormatters();
  return (
    <Screen title={t('assistant.manual')}>
      {Object.entries(ARTICLE_IDS_BY_SECTION).map(([section, articleIds]) => (
        <Fragment key={section}>
          <SectionTitle>{t(`assistant.manualSections.${section}`)}</SectionTitle>
          <ListCard>
            {articleIds.map((articleId) => (
              <ListRow
                key={articleId}
                title={getArticle(language, articleId).title}
                onPress={() => navigation.navigate('ManualArticle', { articleId })}
              />
            ))}
          </ListCard>
        </Fragment>
      ))}
    </Screen>
  );
}
