import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  describeCostConversion,
  describeProceedsConversion,
  describeProofOfCost,
  formatUnitCost,
} from '../../../core/tax/taxTexts.js';
import { hasKnownCost } from '../../../core/valuation/itemValue.js';
import { Banner } from '../../components/Banner/Banner.js';
import { Button } from '../../components/Button/Button.js';
import { Divider } from '../../components/Layout/Layout.js';
import { ValueRow } from '../../components/ListRow/ValueRow.js';
import { RouteRow } from '../../components/RouteRow/RouteRow.js';
import { Sheet } from '../../components/Sheet/Sheet.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useEuroFormatter } from '../../hooks/useTaxSummary.js';
import { TaxResultRow } from './TaxResultRow.js';

export function SaleCalculationSheet({ row, isOpen, onAddDocument, onClose }) {
  const { t } = useTranslation();
  const { formatDate, formatQuantity } = useFormatters();
  const { sale, item } = row;
  return (
    <Sheet
      isOpen={isOpen}
      title={`${formatQuantity(sale.quantity)} × ${item.name}`}
      onClose={onClose}
    >
      <View>
        <Calculation row={row} />
        <Divider />
        <RouteRow
          routeName="ItemDetail"
          params={{ itemId: item.id }}
          icon="gold"
          title={`${t(`common.origins.${item.origin}`)}, ${formatDate(item.purchaseDate)}`}
          subtitle={describeProofOfCost(item, t)}
          onBeforeOpen={onClose}
        />
      </View>
      {!hasKnownCost(item) && <Banner message={t('tax.calculation.unknownCost')} />}
      {!row.hasProofOfCost && (
        <Button label={t('tax.withoutProof.action')} icon="paperclip" onPress={onAddDocument} />
      )}
    </Sheet>
  );
}

function Calculation({ row: { sale, item, proceedsCents, costCents, gainCents } }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const formatEuros = useEuroFormatter();
  const proceedsLines = [
    t('tax.calculation.proceeds', { date: formatters.formatDate(sale.date) }),
    describeProceedsConversion(sale, formatters),
  ];
  const costLines = [
    t(item.totalFees > 0 ? 'tax.calculation.costWithFees' : 'tax.calculation.cost', {
      quantity: formatters.formatQuantity(sale.quantity),
      unitCost: formatUnitCost(item, sale.quantity, formatters),
    }),
    describeCostConversion(item, sale.quantity, formatters),
  ];
  return (
    <>
      <ValueRow label={joinLines(proceedsLines)} value={formatEuros(proceedsCents)} />
      <ValueRow label={joinLines(costLines)} value={formatEuros(-costCents)} />
      <Divider />
      <TaxResultRow gainCents={gainCents} />
    </>
  );
}

function joinLines(lines) {
  return lines.filter(Boolean).join('\n');
}
