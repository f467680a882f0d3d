import { AppText } from '../AppText/AppText.js';
import { Row } from '../Layout/Layout.js';

/** Names a chart's dashed line. */
export function DashedLegend({ label }) {
  return (
    <Row gap="xs">
      <AppText aria-hidden variant="caption" color="textMuted">
        - -
      </AppText>
      <AppText variant="caption" color="textMuted" style={{ flexShrink: 1 }}>
        {label}
      </AppText>
    </Row>
  );
}
