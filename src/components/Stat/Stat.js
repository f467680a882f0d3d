import { AppText } from '../AppText/AppText.js';
import { Column, Row } from '../Layout/Layout.js';

const STAT_STYLE = { flexGrow: 1, minWidth: '28%' };

/** Lays Stat children out in up to three columns, wrapping when they do not fit. */
export function StatRow({ children }) {
  return (
    <Row canWrap gap="md" align="flex-start">
      {children}
    </Row>
  );
}

export function Stat({ label, value, valueColor }) {
  return (
    <Column accessible style={STAT_STYLE}>
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
      <AppText weight="semibold" color={valueColor}>
        {value}
      </AppText>
    </Column>
  );
}
