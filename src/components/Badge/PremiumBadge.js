import { useTranslation } from 'react-i18next';
import { Badge } from './Badge.js';

export function PremiumBadge() {
  const { t } = useTranslation();
  return <Badge label={t('common.premium')} icon="lock" tone="warning" />;
}
