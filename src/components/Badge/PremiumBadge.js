import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconTile } from '../Icon/IconTile.js';
import { Badge } from './Badge.js';

export function PremiumBadge({ isIconOnly = false }) {
  const { t } = useTranslation();
  if (isIconOnly) {
    return (
      <View accessible role="img" aria-label={t('common.premium')}>
        <IconTile name="lock" tone="warning" size={28} />
      </View>
    );
  }
  return <Badge label={t('common.premium')} icon="lock" tone="warning" />;
}
