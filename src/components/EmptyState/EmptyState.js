import { SPACING } from '../../theme/tokens.js';
import { AppText } from '../AppText/AppText.js';
import { IconTile } from '../Icon/IconTile.js';
import { Column } from '../Layout/Layout.js';

/** An empty, error, offline or permission state. `children` are its actions. */
export function EmptyState({ icon, tone, illustration, title, message, children }) {
  return (
    <Column gap="gutter" style={{ paddingTop: SPACING.xl, paddingBottom: SPACING.sm }}>
      <Column align="center">
        {illustration ?? <IconTile name={icon} tone={tone} size={72} />}
      </Column>
      <Column gap="xs" style={{ paddingHorizontal: SPACING.sm }}>
        <AppText role="heading" variant="amount" align="center">
          {title}
        </AppText>
        <AppText color="textMuted" align="center">
          {message}
        </AppText>
      </Column>
      {children && <Column gap="md">{children}</Column>}
    </Column>
  );
}
