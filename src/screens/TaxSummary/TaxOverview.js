import { useTranslation } from 'react-i18next';
import { TAX_RATE_PCT } from '../../../core/tax/taxSummary.js';
import { AppText } from '../../components/AppText/AppText.js';
import { ListCard } from '../../components/Card/ListCard.js';
import { DisplayAmount } from '../../components/DisplayAmount/DisplayAmount.js';
import { HeroCard } from '../../components/Hero/HeroCard.js';
import { Column } from '../../components/Layout/Layout.js';
import { ValueRow } from '../../components/ListRow/ValueRow.js';
import { useEuroFormatter } from '../../hooks/useTaxSummary.js';
import { ProofNotice } from './ProofNotice.js';
import { styles } from './styles.js';
import { TaxResultRow } from './TaxResultRow.js';

export function TaxOverview({ summary, onAddDocument }) {
  const { t } = useTranslation();
  const formatEuros = useEuroFormatter();
  const rowWithoutProof = summary.saleRows.findLast((row) => !row.hasProofOfCost);
  return (
    <Column gap="md" style={styles.overview}>
      <EstimateCard summary={summary} />
      <ListCard>
        <ValueRow label={t('tax.purchases')} value={formatEuros(summary.purchasesCents)} />
        <ValueRow label={t('tax.sales')} value={formatEuros(summary.proceedsCents)} />
        <ValueRow label={t('tax.costBasis')} value={formatEuros(summary.costBasisCents)} />
        <TaxResultRow gainCents={summary.gainCents} />
      </ListCard>
      {rowWithoutProof && (
        <ProofNotice summary={summary} onPress={() => onAddDocument(rowWithoutProof)} />
      )}
    </Column>
  );
}

/** A null `summary` is the loading state. */
export function EstimateCard({ summary }) {
  const { t } = useTranslation();
  const formatEuros = useEuroFormatter();

  function describeBasis({ saleRows, gainCents, year }) {
    const values = { count: saleRows.length, amount: formatEuros(Math.abs(gainCents)), year };
    return t(gainCents < 0 ? 'tax.basis.loss' : 'tax.basis.gain', values);
  }

  return (
    <HeroCard>
      <AppText color="textMuted">{t('tax.estimate', { rate: TAX_RATE_PCT })}</AppText>
      <DisplayAmount cents={summary && summary.taxCents} formatCents={formatEuros} />
      {summary && (
        <AppText variant="caption" color="textMuted">
          {describeBasis(summary)}
        </AppText>
      )}
    </HeroCard>
  );
}
