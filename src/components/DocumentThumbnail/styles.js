import { createThemedStyles } from '../../theme/theme.js';

export const useStyles = createThemedStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.surfaceTint,
  },
  small: { width: 40, height: 40, borderRadius: 12 },
  large: { aspectRatio: 1.2 },
  image: { width: '100%', height: '100%' },
}));
