import { SPACING } from '../../theme/tokens.js';
import { AppText } from '../AppText/AppText.js';

const STYLE = {
  marginTop: SPACING.sm,
  marginBottom: -SPACING.xs,
  marginLeft: SPACING.xs,
  letterSpacing: 0.6,
  textTransform: 'uppercase',
};

export function SectionTitle({ children }) {
  return (
    <AppText role="heading" variant="caption" weight="semibold" color="textMuted" style={STYLE}>
      {children}
    </AppText>
  );
}
