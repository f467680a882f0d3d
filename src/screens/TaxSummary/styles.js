import { StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '../../theme/tokens.js';

export const styles = StyleSheet.create({
  years: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.sm },
  list: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.xl },
  overview: { paddingBottom: SPACING.md },
  notice: {
    flexDirection: 'row',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.button,
  },
  noticeText: { flex: 1 },
  link: { textDecorationLine: 'underline' },
  assumptions: { paddingTop: SPACING.md },
});
