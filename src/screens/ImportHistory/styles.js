import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/tokens.js';

export const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.xs },
  batch: { paddingBottom: SPACING.md },
  statusRow: { minHeight: 52, paddingVertical: SPACING.xs },
  undoButton: { flexShrink: 1 },
});
