import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/tokens.js';

export const CHART_HEIGHT = 160;

export const styles = StyleSheet.create({
  change: { minHeight: 26 },
  chart: { marginHorizontal: -SPACING.gutter, marginVertical: SPACING.sm },
  extremes: { marginTop: SPACING.sm },
  chartPlaceholder: { minHeight: CHART_HEIGHT + 60, paddingHorizontal: SPACING.lg },
  rangeSelector: { marginBottom: -SPACING.md },
  chartSkeleton: { marginVertical: SPACING.md },
});
