import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/tokens.js';

export const styles = StyleSheet.create({
  header: { paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  card: { marginBottom: SPACING.md },
  rowCard: { flexDirection: 'row', alignItems: 'center' },
  thumbnail: { width: 84, height: 72 },
  featuredImage: { aspectRatio: 2 },
});
