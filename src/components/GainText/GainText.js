import { useFormatters } from '../../hooks/useFormatters.js';
import { getGainColor } from '../../theme/tones.js';
import { AppText } from '../AppText/AppText.js';

/** A signed, colored gain: `gainCents`, `gainPct` or both. */
export function GainText({ gainCents = null, gainPct = null, fractionDigits, ...textProps }) {
  const { formatGain } = useFormatters();
  return (
    <AppText weight="semibold" color={getGainColor(gainCents ?? gainPct)} {...textProps}>
      {formatGain({ gainCents, gainPct }, { fractionDigits })}
    </AppText>
  );
}
