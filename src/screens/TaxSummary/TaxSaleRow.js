import { useTranslation } from 'react-i18next';
import { describeProofOfCost } from '../../../core/tax/taxTexts.js';
import { AppText } from '../../components/AppText/AppText.js';
import { ListRow } from '../../components/ListRow/ListRow.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useEuroFormatter } from '../../hooks/useTaxSummary.js';
import { getGainColor } from '../../theme/tones.js';

export function TaxSaleRow({ row, onPress }) {
  const { t } = useTranslation();
  const { formatDate, formatQuantity } = useFormatters();
  const formatEuros = useEuroFormatter();
  const title = `${formatQuantity(row.sale.quantity)} × ${row.item.name}`;
  const subtitle = `${formatDate(row.date, 'dayMonth')} · ${formatEuros(row.proceedsCents)}`;
  const gainText = formatEuros(row.gainCents, { isSigned: true });
  return (
    <ListRow
      aria-label={[title, subtitle, gainText, describeProofOfCost(row.item, t)].join(', ')}
      icon={row.hasProofOfCost ? 'file-check-outline' : 'file-alert-outline'}
      tone={row.hasProofOfCost ? 'neutral' : 'warning'}
      title={title}
      subtitle={subtitle}
      value={
        <AppText weight="semibold" color={getGainColor(row.gainCents)}>
          {gainText}
        </AppText>
      }
      trailing={false}
      onPress={onPress}
    />
  );
}
