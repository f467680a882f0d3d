import { StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '../../theme/tokens.js';

export const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.md, borderRadius: RADIUS.button },
  text: { paddingVertical: SPACING.md },
  actionBeside: { maxWidth: '35%', justifyContent: 'flex-end' },
  actionBelow: { alignSelf: 'flex-start', justifyContent: 'flex-start', marginTop: -SPACING.lg },
});
