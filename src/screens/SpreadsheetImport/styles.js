import { createThemedStyles } from '../../theme/theme.js';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../theme/tokens.js';

export const useStyles = createThemedStyles((colors) => ({
  stepBar: { flex: 1, height: 4, borderRadius: 2, backgroundColor: colors.border },
  reachedStepBar: { backgroundColor: colors.primary },
  sheetArt: { alignSelf: 'stretch', overflow: 'hidden', paddingHorizontal: 0, paddingVertical: 0 },
  sheetArtRow: { minHeight: 40, paddingHorizontal: SPACING.md },
  sheetArtHeader: { minHeight: 34, backgroundColor: colors.surfaceTint },
  sheetArtName: { flex: 3 },
  sheetArtQuantity: { flex: 1, textAlign: 'center' },
  sheetArtDate: { flex: 2, textAlign: 'right' },
  columnLetter: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.input,
    backgroundColor: colors.surfaceTint,
  },
  columnRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  columnField: { maxWidth: '42%' },
  shrinkable: { flexShrink: 1 },
  formatButton: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginBottom: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.input,
    backgroundColor: colors.background,
  },
  assumedFormatButton: { backgroundColor: colors.accentBackground },
  list: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.xs, paddingBottom: SPACING.xl },
  listBlock: { paddingBottom: SPACING.md },
  checkbox: {
    width: TOUCH_TARGET_SIZE,
    alignSelf: 'stretch',
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
}));
