import { StyleSheet } from 'react-native';
import { DARK_COLORS } from '../../theme/colors.js';
import { SPACING } from '../../theme/tokens.js';

export const styles = StyleSheet.create({
  viewport: {
    flex: 1,
    marginTop: SPACING.xs,
    overflow: 'hidden',
    backgroundColor: DARK_COLORS.background,
  },
  fill: { flex: 1 },
  zoomedContent: { flex: 1, pointerEvents: 'none' },
  centered: { flexGrow: 1, justifyContent: 'center', padding: SPACING.gutter },
  zoomButton: { position: 'absolute', right: SPACING.gutter, bottom: SPACING.sm },
});
