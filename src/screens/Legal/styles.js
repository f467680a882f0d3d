import { StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '../../theme/tokens.js';

export const styles = StyleSheet.create({
  summary: { gap: SPACING.xs, padding: SPACING.gutter, borderRadius: RADIUS.card },
  identity: { alignItems: 'center', paddingTop: SPACING.md },
  sectionTitle: { flex: 1 },
});
