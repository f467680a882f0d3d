import { createThemedStyles } from '../../theme/theme.js';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../theme/tokens.js';

export const MAP_HEIGHT = 210;

export const useStyles = createThemedStyles((colors) => ({
  search: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  content: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.xl },
  listHeader: { paddingBottom: SPACING.md },
  map: {
    height: MAP_HEIGHT,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
    backgroundColor: colors.surfaceTint,
  },
  dealerCard: { marginBottom: SPACING.md, paddingBottom: 2 },
  dealerSummary: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.md,
    paddingBottom: SPACING.md,
  },
  dealerAction: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  shrinkable: { flexShrink: 1 },
}));
