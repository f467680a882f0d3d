import { createThemedStyles } from '../../theme/theme.js';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../theme/tokens.js';

const BUBBLE_TAIL_RADIUS = 4;

export const useStyles = createThemedStyles((colors) => ({
  question: {
    maxWidth: '85%',
    alignSelf: 'flex-end',
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
    borderRadius: RADIUS.card,
    borderBottomRightRadius: BUBBLE_TAIL_RADIUS,
    backgroundColor: colors.primary,
  },
  answer: { marginRight: SPACING.lg, borderTopLeftRadius: BUBBLE_TAIL_RADIUS },
  videoThumbnail: { width: 68, height: 48 },
  relatedLink: { justifyContent: 'space-between' },
  input: { minHeight: TOUCH_TARGET_SIZE },
  flexible: { flex: 1 },
}));
