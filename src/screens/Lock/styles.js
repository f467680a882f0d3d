import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/tokens.js';

export const styles = StyleSheet.create({
  app: { flex: 1 },
  cover: { alignItems: 'center', justifyContent: 'center' },
  content: { flexGrow: 1, paddingHorizontal: SPACING.gutter },
});
