import { useTranslation } from 'react-i18next';
import { FREE_ITEM_LIMIT } from '../../../core/plan/plan.js';
import { AppText } from '../../components/AppText/AppText.js';
import { Column } from '../../components/Layout/Layout.js';
import { FeatureGrid } from './FeatureGrid.js';
import { useStyles } from './styles.js';

export function Features({ feature }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column gap="md" style={styles.features}>
      <AppText color="textMuted" align="center">
        {t(`paywall.introductions.${feature ?? 'general'}`, { limit: FREE_ITEM_LIMIT })}
      </AppText>
      <FeatureGrid excludedFeature={feature} />
    </Column>
  );
}
