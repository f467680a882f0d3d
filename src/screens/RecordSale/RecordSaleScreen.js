import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../components/Field/DateField.js';
import { FieldPair } from '../../components/Field/Field.js';
import { MoneyFields } from '../../components/Field/MoneyFields.js';
import { TextField } from '../../components/Field/TextField.js';
import { FormFooter } from '../../components/FormFooter/FormFooter.js';
import { SaleTaxEffect } from '../../components/SaleTaxEffect/SaleTaxEffect.js';
import { Screen } from '../../components/Screen/Screen.js';
import { useExchangeRatePrefill } from '../../hooks/useExchangeRatePrefill.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useItems } from '../../hooks/usePortfolio.js';
import { SaleLines } from './SaleLines.js';
import { useSaleForm } from './useSaleForm.js';

/** Route params: `itemId`, or `itemIds` for one payment that covers several items. */
export function RecordSaleScreen({ route }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { itemId, itemIds = [itemId] } = route.params;
  const allItems = useItems();
  const [items] = useState(() => allItems.filter((item) => itemIds.includes(item.id)));
  const { form, sales, gainCents, estimateCents } = useSaleForm(items);
  const setValuesWithRate = useExchangeRatePrefill(form, 'date');

  return (
    <Screen
      title={t('sale.title')}
      isModal
      footer={
        <FormFooter
          form={form}
          submitLabel={t('sale.save')}
          preview={sales && { label: t('sale.result'), gainCents }}
        />
      }
    >
      <SaleLines form={form} items={items} sales={sales} />
      <MoneyFields
        form={form}
        name="proceeds"
        label={t('sale.proceeds')}
        hint={
          estimateCents &&
          t('sale.estimate', { amount: formatMoney(estimateCents, { fractionDigits: 0 }) })
        }
        onChangeCurrency={(currency) => setValuesWithRate({ currency })}
      />
      <FieldPair>
        <DateField
          label={t('itemFields.date')}
          value={form.values.date}
          error={form.getFieldError('date')}
          onChange={(date) => setValuesWithRate({ date })}
        />
        <TextField
          label={t('sale.buyer')}
          placeholder={t('common.optional')}
          autoCapitalize="words"
          {...form.getInputProps('buyer')}
        />
      </FieldPair>
      {sales?.length === 1 && <SaleTaxEffect item={items[0]} sale={sales[0]} />}
    </Screen>
  );
}
