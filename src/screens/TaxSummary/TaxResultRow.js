import { useTranslation } from 'react-i18next';
import { getResultLabel } from '../../../core/tax/taxTexts.js';
import { ValueRow } from '../../components/ListRow/ValueRow.js';
import { useEuroFormatter } from '../../hooks/useTaxSummary.js';
import { getGainColor } from '../../theme/tones.js';

/** Unlike GainRow, this stays in EUR and uses the terms of the tax code. */
export function TaxResultRow({ gainCents }) {
  const { t } = useTranslation();
  const formatEuros = useEuroFormatter();
  return (
    <ValueRow
      label={getResultLabel(gainCents, t)}
      value={formatEuros(gainCents, { isSigned: true })}
      valueColor={getGainColor(gainCents)}
      isTotal
    />
  );
}
