import { createThemedStyles } from '../../theme/theme.js';
import { RADIUS, SPACING } from '../../theme/tokens.js';

export const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: RADIUS.button,
    backgroundColor: colors.surfaceTint,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 40,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.input,
  },
  selected: { backgroundColor: colors.surface },
}));
