import { StyleSheet } from 'react-native';
import { SPACING, TOUCH_TARGET_SIZE } from '../../theme/tokens.js';

export const styles = StyleSheet.create({
  form: { flex: 1 },
  hiddenForm: { display: 'none' },
  search: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.md },
  list: { paddingHorizontal: SPACING.gutter, paddingBottom: 2 * SPACING.xxl },
  groupTitle: { paddingVertical: SPACING.md },
  noResults: { padding: SPACING.xl },
  checkbox: {
    minHeight: TOUCH_TARGET_SIZE,
    marginVertical: -SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  checkboxLabel: { flex: 1 },
});
