import { createThemedStyles } from '../../theme/theme.js';
import { BUTTON_HEIGHT, RADIUS, SPACING } from '../../theme/tokens.js';

export const useStyles = createThemedStyles((colors) => ({
  pad: { flexGrow: 1, justifyContent: 'space-evenly', gap: SPACING.sm },
  // Two lines are reserved, so that an error does not move the keys under the user's finger.
  message: { minHeight: 40, paddingHorizontal: SPACING.sm },
  dots: { flexDirection: 'row', gap: SPACING.lg, paddingVertical: SPACING.xs },
  dot: { width: 16, height: 16, borderRadius: RADIUS.pill, borderWidth: 1.5 },
  filledDot: { borderColor: colors.primary, backgroundColor: colors.primary },
  emptyDot: { borderColor: colors.outline, backgroundColor: colors.outline, opacity: 0.3 },
  optionalDot: { borderColor: colors.outline, opacity: 0.45 },
  key: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  digitKey: { backgroundColor: colors.surface },
  digit: { fontSize: 30, lineHeight: 42 },
  footer: { minHeight: BUTTON_HEIGHT, justifyContent: 'center' },
}));
