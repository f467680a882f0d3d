import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/tokens.js';

export const styles = StyleSheet.create({
  screen: { flex: 1 },
  wordmark: { paddingTop: SPACING.md, letterSpacing: 5, textTransform: 'uppercase' },
  introduction: { flexGrow: 1, marginBottom: -SPACING.gutter },
  satellite: { position: 'absolute' },
});
