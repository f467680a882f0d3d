import { createThemedStyles } from '../../theme/theme.js';
import { RADIUS, SPACING } from '../../theme/tokens.js';

export const OFFER_HEIGHT = 68;

export const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1 },
  header: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.xs },
  features: { paddingBottom: SPACING.md },
  offer: {
    minHeight: OFFER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 2,
    borderRadius: RADIUS.card,
    borderColor: 'transparent',
    backgroundColor: colors.surface,
  },
  selectedOffer: { borderColor: colors.primary },
  footerBorder: {
    position: 'absolute',
    top: 0,
    right: 0,
    left: 0,
    height: 1,
    backgroundColor: colors.border,
  },
  legalLinks: { marginTop: -SPACING.sm, marginBottom: -SPACING.md },
  successMark: {
    position: 'absolute',
    right: -SPACING.xs,
    bottom: -SPACING.xs,
    padding: 6,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.gain,
  },
}));
