import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters.js';
import { getGainColor } from '../../theme/tones.js';
import { ValueRow } from './ValueRow.js';

/** The last line of a calculation. `label` defaults to "Gain" or "Loss". */
export function GainRow({ gainCents, label }) {
  const { t } = useTranslation();
  const { formatGain } = useFormatters();
  return (
    <ValueRow
      isTotal
      label={label ?? t(gainCents < 0 ? 'itemDetail.loss' : 'itemDetail.gain')}
      value={formatGain({ gainCents })}
      valueColor={getGainColor(gainCents)}
    />
  );
}
