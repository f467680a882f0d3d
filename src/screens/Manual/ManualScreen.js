import { useTranslation } from 'react-i18next';
import { ARTICLE_IDS_BY_SECTION } from '../../../core/manual/manual.js';
import { Screen } from '../../components/Screen/Screen.js';
import { ArticleList } from './ArticleList.js';

export function ManualScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('assistant.manual')}>
      {Object.entries(ARTICLE_IDS_BY_SECTION).map(([section, articleIds]) => (
        <ArticleList
          key={section}
          title={t(`assistant.manualSections.${section}`)}
          articleIds={articleIds}
        />
      ))}
    </Screen>
  );
}
