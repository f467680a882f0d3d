import { useTranslation } from 'react-i18next';
import { PREMIUM_FEATURES } from '../../../core/plan/plan.js';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout.js';
import { AppText } from '../AppText/AppText.js';
import { Icon } from '../Icon/Icon.js';
import { Column, Row } from '../Layout/Layout.js';

const SHRINKABLE_STYLE = { flexShrink: 1 };

const ICONS_BY_FEATURE = {
  unlimitedItems: 'infinity',
  priceAlerts: 'bell-ring-outline',
  widget: 'widgets-outline',
  invoiceScan: 'line-scan',
  spreadsheetImport: 'file-table-outline',
  pdfExport: 'file-pdf-box',
  taxSummary: 'calculator-variant-outline',
};

/** Lists the Premium features, except `excludedFeature`, in two columns where they fit. */
export function FeatureGrid({ excludedFeature }) {
  const features = PREMIUM_FEATURES.filter((feature) => feature !== excludedFeature);
  if (useIsCompactLayout()) {
    return <FeatureColumn features={features} />;
  }
  const rowCount = Math.ceil(features.length / 2);
  return (
    <Row align="flex-start" justify="space-around">
      <FeatureColumn features={features.slice(0, rowCount)} />
      <FeatureColumn features={features.slice(rowCount)} />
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
