import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/tokens.js';

export const styles = StyleSheet.create({
  years: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.sm },
  list: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.xl },
  overview: { paddingBottom: SPACING.md },
  gain: { maxWidth: '42%' },
  assumptions: { paddingTop: SPACING.md },
});
