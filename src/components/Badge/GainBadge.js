import { useFormatters } from '../../hooks/useFormatters.js';
import { Badge } from './Badge.js';

/** Shows `gainCents`, `gainPct` or both. */
export function GainBadge({ gainCents = null, gainPct = null }) {
  const { formatGain } = useFormatters();
  const isLoss = (gainCents ?? gainPct) < 0;
  return (
    <Badge
      label={formatGain({ gainCents, gainPct })}
      icon={isLoss ? 'triangle-down' : 'triangle'}
      iconSize={10}
      tone={isLoss ? 'error' : 'success'}
    />
  );
}
