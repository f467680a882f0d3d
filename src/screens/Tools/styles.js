import { createThemedStyles } from '../../theme/theme.js';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../theme/tokens.js';

export const useStyles = createThemedStyles((colors) => ({
  quoteStatus: { maxWidth: '48%' },
  metalRow: {
    minHeight: 62,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  ratioRow: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    marginRight: -SPACING.xs,
  },
  flexible: { flex: 1 },
  tile: {
    flexGrow: 1,
    minHeight: 70,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
    paddingVertical: SPACING.md,
  },
  compactTile: { flexDirection: 'column', alignItems: 'flex-start' },
  tileText: { flexShrink: 1 },
  lock: {
    position: 'absolute',
    right: -5,
    bottom: -5,
    padding: 3,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentBackground,
  },
}));
