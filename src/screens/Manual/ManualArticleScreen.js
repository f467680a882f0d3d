import { useTranslation } from 'react-i18next';
import { getArticle } from '../../../core/manual/manual.js';
import { AppText } from '../../components/AppText/AppText.js';
import { Card } from '../../components/Card/Card.js';
import { ManualArticleButton } from '../../components/ManualArticleButton/ManualArticleButton.js';
import { Screen } from '../../components/Screen/Screen.js';
import { useFormatters } from '../../hooks/useFormatters.js';

/** Route params: `articleId`. */
export function ManualArticleScreen({ route }) {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const { id, title, body } = getArticle(language, route.params.articleId);
  return (
    <Screen title={t('assistant.manual')}>
      <Card gap="lg">
        <AppText role="heading" variant="amount">
          {title}
        </AppText>
        <AppText selectable variant="row" weight="regular" style={{ lineHeight: 25 }}>
          {body}
        </AppText>
        <ManualArticleButton articleId={id} />
      </Card>
    </Screen>
  );
}
