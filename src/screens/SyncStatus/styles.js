import { createThemedStyles } from '../../theme/theme.js';
import { RADIUS, SPACING } from '../../theme/tokens.js';

export const useStyles = createThemedStyles((colors) => ({
  list: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.xs, paddingBottom: SPACING.xl },
  section: { paddingVertical: SPACING.md },
  cardSpacing: { paddingTop: SPACING.md },
  action: { flexGrow: 1 },
  details: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.input,
    backgroundColor: colors.background,
  },
  detailRow: { paddingVertical: SPACING.xs },
  detailLabel: { maxWidth: '50%' },
  detailValue: { flex: 1 },
}));
