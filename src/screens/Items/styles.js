import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/tokens.js';

export const styles = StyleSheet.create({
  flexible: { flex: 1 },
  filters: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.xs },
  list: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.xxl },
  listHeader: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  listFooter: { paddingTop: SPACING.md },
  totals: { paddingHorizontal: SPACING.lg },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  nameRow: { rowGap: 0 },
  name: { flexGrow: 1, flexShrink: 1 },
  selectionActions: {
    borderTopWidth: 1,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xl,
  },
});
