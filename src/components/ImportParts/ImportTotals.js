import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters.js';
import { Card } from '../Card/Card.js';
import { Stat, StatRow } from '../Stat/Stat.js';

/** `totals` comes from sumRows. The cost stays in EUR, so that it compares with the source. */
export function ImportTotals({ totals }) {
  const { t } = useTranslation();
  const { formatAmount, formatGrams, formatNumber } = useFormatters();
  return (
    <Card>
      <StatRow>
        <Stat label={t('imports.totals.pieces')} value={formatNumber(totals.pieceCount)} />
        <Stat label={t('imports.totals.fineGold')} value={formatGrams(totals.fineGoldGrams)} />
        <Stat
          label={t('imports.totals.paid')}
          value={formatAmount(totals.costCents / 100, 'EUR')}
        />
      </StatRow>
    </Card>
  );
}
