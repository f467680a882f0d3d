import { useTranslation } from 'react-i18next';
import { useRouteAccess } from '../../hooks/useRouteAccess.js';
import { ROUTES_BY_ARTICLE_ID } from '../../navigation/manualRoutes.js';
import { Button } from '../Button/Button.js';

/** Opens the screen that a manual article describes. It renders nothing if there is none. */
export function ManualArticleButton({ articleId }) {
  const { t } = useTranslation();
  const { openRoute, getMissingFeature } = useRouteAccess();
  if (!ROUTES_BY_ARTICLE_ID[articleId]) {
    return null;
  }
  const { name, params } = ROUTES_BY_ARTICLE_ID[articleId];
  return (
    <Button
      label={t(`assistant.openRoute.${params?.tab ?? name}`)}
      icon={getMissingFeature(name, params) ? 'lock-outline' : 'arrow-right'}
      variant="secondary"
      onPress={() => openRoute(name, params)}
    />
  );
}
