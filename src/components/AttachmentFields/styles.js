import { createThemedStyles } from '../../theme/theme.js';
import { RADIUS, SPACING } from '../../theme/tokens.js';

export const useStyles = createThemedStyles((colors) => ({
  tile: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: 10,
    borderWidth: 1,
    borderRadius: RADIUS.input,
  },
  halfWidth: { flex: 1 },
  empty: { borderStyle: 'dashed', borderColor: colors.outline },
  filled: { borderColor: colors.border, backgroundColor: colors.surface },
  label: { flexShrink: 1 },
}));
