import { useIsCompactLayout } from '../../hooks/useIsCompactLayout.js';
import { AppText } from '../AppText/AppText.js';
import { Column, Row } from '../Layout/Layout.js';
import { useStyles } from './styles.js';

/** A label above a control, with its error or hint below. */
export function Field({ label, error, hint, children }) {
  const styles = useStyles();
  return (
    <Column style={styles.field}>
      {Boolean(label) && (
        <AppText variant="caption" weight="medium" color="textMuted" aria-hidden>
          {label}
        </AppText>
      )}
      {children}
      {Boolean(error) && (
        <AppText role="alert" aria-live="polite" variant="caption" color="loss">
          {error}
        </AppText>
      )}
      {!error && Boolean(hint) && (
        <AppText variant="caption" color="textMuted">
          {hint}
        </AppText>
      )}
    </Column>
  );
}

/** Places two fields side by side, or one above the other on a narrow screen or with large text. */
export function FieldPair({ children }) {
  if (useIsCompactLayout()) {
    return children;
  }
  return (
    <Row gap="md" align="flex-start">
      <Column isFlexible>{children[0]}</Column>
      <Column isFlexible>{children[1]}</Column>
    </Row>
  );
}
