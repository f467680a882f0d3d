import { StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '../../theme/tokens.js';

export const styles = StyleSheet.create({
  priceCard: { gap: SPACING.sm, padding: SPACING.lg, borderRadius: RADIUS.card },
  chartCaption: { rowGap: 0 },
  presets: { rowGap: 0 },
});
