import { StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '../../theme/tokens.js';

export const styles = StyleSheet.create({
  background: {
    borderRadius: 0,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.gutter },
  title: { flex: 1 },
});
