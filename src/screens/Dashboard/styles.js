import { StyleSheet } from 'react-native';
import { SPACING, TOUCH_TARGET_SIZE } from '../../theme/tokens.js';

export const TREND_CHART_HEIGHT = 140;
export const DONUT_SIZE = 136;

export const styles = StyleSheet.create({
  flexible: { flex: 1 },
  topBar: { minHeight: 60, paddingHorizontal: SPACING.gutter },
  hero: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  heroWithoutTrend: { paddingBottom: SPACING.gutter },
  gainLine: { minHeight: 26 },
  trendChart: { marginHorizontal: -SPACING.gutter },
  trendPlaceholder: { height: TREND_CHART_HEIGHT },
  compactRows: { rowGap: 2 },
  priceCard: { paddingVertical: SPACING.md },
  donut: { width: DONUT_SIZE, height: DONUT_SIZE },
  donutLayer: {
    position: 'absolute',
    width: DONUT_SIZE,
    height: DONUT_SIZE,
    pointerEvents: 'none',
  },
  legend: { flexGrow: 1, flexBasis: 160 },
  legendRow: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  legendDot: { width: 10, height: 10, borderRadius: 5 },
});
