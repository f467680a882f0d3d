import { useTranslation } from 'react-i18next';
import { PREMIUM_FEATURES } from '../../../core/plan/plan.js';
import { AppText } from '../../components/AppText/AppText.js';
import { Icon } from '../../components/Icon/Icon.js';
import { Column, Row } from '../../components/Layout/Layout.js';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout.js';
import { ICONS_BY_FEATURE } from '../../theme/featureIcons.js';

const SHRINKABLE_STYLE = { flexShrink: 1 };

/** Lists the Premium features, except `excludedFeature`, in two columns where they fit. */
export function FeatureGrid({ excludedFeature }) {
  const features = PREMIUM_FEATURES.filter((feature) => feature !== excludedFeature);
  const isCompact = useIsCompactLayout();
  const rowCount = isCompact ? features.length : Math.ceil(features.length / 2);
  return (
    <Row align="flex-start" justify="space-around">
      <FeatureColumn features={features.slice(0, rowCount)} />
      {!isCompact && <FeatureColumn features={features.slice(rowCount)} />}
    </Row>
  );
}

function FeatureColumn({ features }) {
  const { t } = useTranslation();
  return (
    <Column gap="md" style={SHRINKABLE_STYLE}>
      {features.map((feature) => (
        <Row key={feature}>
          <Icon name={ICONS_BY_FEATURE[feature]} size={20} color="accentText" />
          <AppText style={SHRINKABLE_STYLE}>{t(`plan.features.${feature}`)}</AppText>
        </Row>
      ))}
    </Column>
  );
}
