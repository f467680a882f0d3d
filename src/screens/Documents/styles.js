import { createThemedStyles } from '../../theme/theme.js';
import { RADIUS, SPACING } from '../../theme/tokens.js';

const CELL_PADDING = SPACING.md / 2;

export const useStyles = createThemedStyles((colors) => ({
  filters: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.xs },
  grid: { paddingHorizontal: SPACING.gutter - CELL_PADDING },
  gridText: { paddingHorizontal: CELL_PADDING, paddingVertical: SPACING.xs },
  cell: { padding: CELL_PADDING },
  tile: {
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    boxShadow: `0 1px 4px ${colors.shadow}`,
  },
  caption: { paddingHorizontal: SPACING.md, paddingVertical: 10 },
  selectionOutline: {
    position: 'absolute',
    inset: 0,
    borderWidth: 2,
    borderColor: colors.primary,
    borderRadius: RADIUS.card,
  },
  checkMark: {
    position: 'absolute',
    top: SPACING.sm,
    right: SPACING.sm,
    padding: 1,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
  statusIcon: { position: 'absolute', top: SPACING.sm, left: SPACING.sm },
}));
