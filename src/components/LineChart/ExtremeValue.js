import { AppText } from '../AppText/AppText.js';

/** A chart's low or high, shown below it. */
export function ExtremeValue({ label, amount }) {
  return (
    <AppText variant="caption" color="textMuted">
      {label}{' '}
      <AppText variant="caption" weight="semibold">
        {amount}
      </AppText>
    </AppText>
  );
}
