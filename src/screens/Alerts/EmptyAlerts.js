import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText/AppText.js';
import { PremiumBadge } from '../../components/Badge/PremiumBadge.js';
import { Card } from '../../components/Card/Card.js';
import { IconTile } from '../../components/Icon/IconTile.js';
import { Column } from '../../components/Layout/Layout.js';
import { useStyles } from './styles.js';

export function EmptyAlerts({ isEntitled }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card align="center" style={styles.emptyCard}>
      <IconTile name="bell-ring-outline" size={56} />
      <Column gap="xs">
        <AppText role="heading" variant="heading" align="center">
          {t('alerts.empty.title')}
        </AppText>
        <AppText color="textMuted" align="center">
          {t('alerts.empty.message')}
        </AppText>
      </Column>
      {!isEntitled && <PremiumBadge />}
    </Card>
  );
}
