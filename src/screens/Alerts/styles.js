import { createThemedStyles } from '../../theme/theme.js';
import { RADIUS, SPACING } from '../../theme/tokens.js';

export const useStyles = createThemedStyles((colors) => ({
  emptyCard: { paddingVertical: SPACING.xl },
  linkedRow: {
    marginHorizontal: -SPACING.sm,
    marginVertical: 6,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.button,
    backgroundColor: colors.accentBackground,
  },
  timeFields: { paddingTop: SPACING.md, paddingBottom: SPACING.lg },
}));
