import { SPACING } from '../../theme/tokens.js';
import { AppText } from '../AppText/AppText.js';

const STYLE = {
  marginTop: SPACING.sm,
  marginBottom: -SPACING.xs,
  marginLeft: SPACING.xs,
  letterSpacing: 0.6,
  textTransform: 'uppercase',
};
const HINT_STYLE = { marginHorizontal: SPACING.xs };

export function SectionTitle({ hint, children }) {
  return (
    <>
      <AppText role="heading" variant="caption" weight="semibold" color="textMuted" style={STYLE}>
        {children}
      </AppText>
      {Boolean(hint) && (
        <AppText variant="caption" color="textMuted" style={HINT_STYLE}>
          {hint}
        </AppText>
      )}
    </>
  );
}
