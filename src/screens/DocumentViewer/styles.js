import { createThemedStyles } from '../../theme/theme.js';
import { SPACING } from '../../theme/tokens.js';

export const useStyles = createThemedStyles(() => ({
  viewport: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
  centered: { flexGrow: 1, justifyContent: 'center', padding: SPACING.gutter },
  zoomButton: { position: 'absolute', top: SPACING.md, right: SPACING.gutter },
}));
