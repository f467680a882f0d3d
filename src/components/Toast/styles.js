import { StyleSheet } from 'react-native';
import { DARK_COLORS } from '../../theme/colors.js';
import { RADIUS, SPACING } from '../../theme/tokens.js';

export const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: SPACING.gutter,
    paddingHorizontal: SPACING.lg,
    borderWidth: 1,
    borderColor: DARK_COLORS.outline,
    borderRadius: RADIUS.button,
    backgroundColor: DARK_COLORS.surfaceTint,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.25)',
  },
  inactive: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: 14 },
});
