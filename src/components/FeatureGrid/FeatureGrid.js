import { useTranslation } from 'react-i18next';
import { PREMIUM_FEATURES } from '../../../core/plan/plan.js';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout.js';
import { AppText } from '../AppText/AppText.js';
import { Icon } from '../Icon/Icon.js';
import { Row } from '../Layout/Layout.js';

const ICONS_BY_FEATURE = {
  unlimitedItems: 'infinity',
  priceAlerts: 'bell-ring-outline',
  widget: 'widgets-outline',
  invoiceScan: 'line-scan',
  spreadsheetImport: 'file-table-outline',
  pdfExport: 'file-pdf-box',
  taxSummary: 'calculator-variant-outline',
};

/** Lists the Premium features, except `excludedFeature`. */
export function FeatureGrid({ excludedFeature }) {
  const { t } = useTranslation();
  const cellStyle = { width: useIsCompactLayout() ? '100%' : '50%' };
  return (
    <Row canWrap style={{ columnGap: 0, rowGap: 10 }}>
      {PREMIUM_FEATURES.filter((feature) => feature !== excludedFeature).map((feature) => (
        <Row key={feature} style={cellStyle}>
          <Icon name={ICONS_BY_FEATURE[feature]} size={20} color="accentText" />
          <AppText style={{ flexShrink: 1 }}>{t(`plan.features.${feature}`)}</AppText>
        </Row>
      ))}
    </Row>
  );
}
