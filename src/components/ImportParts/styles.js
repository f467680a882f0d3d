import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/tokens.js';

export const styles = StyleSheet.create({
  indicator: { height: SPACING.xl, paddingHorizontal: SPACING.xxl },
  problemCard: { paddingBottom: SPACING.xs },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
});
