import { createThemedStyles } from '../../theme/theme.js';
import { RADIUS, SPACING } from '../../theme/tokens.js';

const ADD_BUTTON_SIZE = 56;

export const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1 },
  panel: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, zIndex: 1 },
  inactivePanel: { zIndex: 0, opacity: 0, pointerEvents: 'none' },
  bar: {
    zIndex: 2,
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tabPair: { flex: 1, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: SPACING.sm },
  addButton: {
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    marginTop: -14,
    borderRadius: RADIUS.pill,
    boxShadow: '0 6px 14px rgba(212, 175, 55, 0.35)',
  },
  addGradient: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: ADD_BUTTON_SIZE / 2,
  },
}));
