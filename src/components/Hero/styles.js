import { BRAND_COLORS } from '../../theme/colors.js';
import { createThemedStyles } from '../../theme/theme.js';
import { RADIUS, SPACING } from '../../theme/tokens.js';

const OVERSCROLL_HEIGHT = 1000;

export const useStyles = createThemedStyles((colors) => ({
  scrollView: { flex: 1, backgroundColor: colors.background },
  overscrollFill: {
    position: 'absolute',
    top: -OVERSCROLL_HEIGHT,
    right: 0,
    left: 0,
    height: OVERSCROLL_HEIGHT,
    backgroundColor: BRAND_COLORS.navy,
  },
  header: {
    paddingHorizontal: SPACING.gutter,
    borderBottomLeftRadius: RADIUS.header,
    borderBottomRightRadius: RADIUS.header,
    overflow: 'hidden',
  },
  content: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xxl,
  },
  card: { gap: 2, padding: SPACING.gutter, borderRadius: RADIUS.card },
}));
