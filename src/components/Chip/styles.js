import { createThemedStyles } from '../../theme/theme.js';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../theme/tokens.js';

export const useStyles = createThemedStyles((colors) => ({
  target: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.gutter },
  rowContent: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter },
}));
