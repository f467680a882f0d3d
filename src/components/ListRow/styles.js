import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/tokens.js';

export const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  valueRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: 10 },
  label: { flex: 1 },
  value: { maxWidth: '60%' },
});
