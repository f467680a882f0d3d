import { useTranslation } from 'react-i18next';
import { getYear } from '../../../core/dates/calendarDate.js';
import { calculateTaxCents } from '../../../core/tax/taxSummary.js';
import { calculateSaleGain } from '../../../core/valuation/saleGain.js';
import { useEntitlement } from '../../hooks/useEntitlement.js';
import { useEuroFormatter, useTaxSummary } from '../../hooks/useTaxSummary.js';
import { Banner } from '../Banner/Banner.js';

const MESSAGE_KEYS_BY_SIGN = { 1: 'increase', 0: 'unchanged', '-1': 'decrease' };

/** Shows how the valid, unsaved `sale` would change its year's tax estimate. It needs Premium. */
export function SaleTaxEffect({ item, sale }) {
  const { isEntitledTo } = useEntitlement();
  return sale && isEntitledTo('taxSummary') ? <TaxEffectBanner item={item} sale={sale} /> : null;
}

function TaxEffectBanner({ item, sale }) {
  const { t } = useTranslation();
  const formatEuros = useEuroFormatter();
  const year = getYear(sale.date);
  const summary = useTaxSummary(year);
  const taxCents = calculateTaxCents(summary.gainCents + calculateSaleGain(sale, item).gainCents);
  const changeCents = taxCents - summary.taxCents;
  const messageKey = MESSAGE_KEYS_BY_SIGN[Math.sign(changeCents)];
  return (
    <Banner
      icon="calculator-variant-outline"
      tone="neutral"
      title={t(`tax.saleEffect.${messageKey}`, { amount: formatEuros(Math.abs(changeCents)) })}
      message={t('tax.saleEffect.total', { year, amount: formatEuros(taxCents) })}
    />
  );
}
