import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../components/Field/DateField.js';
import { FieldPair } from '../../components/Field/Field.js';
import { MoneyFields } from '../../components/Field/MoneyFields.js';
import { TextField } from '../../components/Field/TextField.js';
import { FormFooter } from '../../components/FormFooter/FormFooter.js';
import { SaleTaxEffect } from '../../components/SaleTaxEffect/SaleTaxEffect.js';
import { Screen } from '../../components/Screen/Screen.js';
import { SectionTitle } from '../../components/SectionTitle/SectionTitle.js';
import { useExchangeRatePrefill } from '../../hooks/useExchangeRatePrefill.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useItemsById } from '../../hooks/usePortfolio.js';
import { SaleLines } from './SaleLines.js';
import { useSaleForm } from './useSaleForm.js';

/** Route params: `itemId`, or `itemIds` for one payment that covers several items. */
export function RecordSaleScreen({ route }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { itemId, itemIds = [itemId] } = route.params;
  const itemsById = useItemsById();
  // Saving lowers `quantityRemaining`, so the form validates against the items as they were opened.
  const [items] = useState(() => itemIds.map((id) => itemsById[id]));
  const isBulk = items.length > 1;
  const { form, sales, gainCents, estimateCents } = useSaleForm(items, {
    isFromSelection: !itemId,
  });
  const setValuesWithRate = useExchangeRatePrefill(form, 'date');
  const lines = <SaleLines form={form} items={items} sales={sales} />;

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
      {!isBulk && lines}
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
      {!isBulk && sales && <SaleTaxEffect item={items[0]} sale={sales[0]} />}
      {isBulk && (
        <>
          <SectionTitle hint={t('sale.splitNote')}>{t('sale.itemsSection')}</SectionTitle>
          {lines}
        </>
      )}
    </Screen>
  );
}
