import { createThemedStyles } from '../../theme/theme.js';
import { RADIUS, TOUCH_TARGET_SIZE } from '../../theme/tokens.js';

export const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row' },
  target: { flex: 1, minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  pill: {
    minHeight: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
  },
  selected: { backgroundColor: colors.primary },
}));
