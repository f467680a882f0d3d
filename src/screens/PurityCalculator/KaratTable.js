import { convertKaratsToPurity } from '../../../core/units/purity.js';
import { COMMON_KARATS, formatFineness } from '../../../core/valuation/alloyValue.js';
import { ListCard } from '../../components/Card/ListCard.js';
import { ValueRow } from '../../components/ListRow/ValueRow.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useKaratLabel } from './useKaratLabel.js';

export function KaratTable({ eurPerGram }) {
  const { decimalSeparator, formatPricePerGram } = useFormatters();
  const getKaratLabel = useKaratLabel();
  return (
    <ListCard>
      {COMMON_KARATS.map((karats) => {
        const purity = convertKaratsToPurity(karats);
        return (
          <ValueRow
            key={karats}
            label={`${getKaratLabel(karats)} · ${formatFineness(purity, decimalSeparator)}‰`}
            value={formatPricePerGram(eurPerGram * purity)}
          />
        );
      })}
    </ListCard>
  );
}
