import { createThemedStyles } from '../../theme/theme.js';
import { SPACING, TOUCH_TARGET_SIZE } from '../../theme/tokens.js';

export const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.xs,
  },
  title: { flex: 1 },
  headerTrailing: { minWidth: TOUCH_TARGET_SIZE },
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.xxl,
  },
  footer: { gap: 10, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.md },
  footerSurface: {
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
