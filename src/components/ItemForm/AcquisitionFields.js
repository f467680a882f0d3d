import { useTranslation } from 'react-i18next';
import { ORIGINS } from '../../../core/items/item.js';
import { useExchangeRatePrefill } from '../../hooks/useExchangeRatePrefill.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useReplacementCostCents } from '../../hooks/useItemValue.js';
import { AppText } from '../AppText/AppText.js';
import { Banner } from '../Banner/Banner.js';
import { DateField } from '../Field/DateField.js';
import { Field, FieldPair } from '../Field/Field.js';
import { MoneyFields } from '../Field/MoneyFields.js';
import { QuantityField } from '../Field/QuantityField.js';
import { TextField } from '../Field/TextField.js';
import { SegmentedControl } from '../SegmentedControl/SegmentedControl.js';
import { CheckMark } from '../Toggle/CheckMark.js';
import { Touchable } from '../Touchable/Touchable.js';
import { styles } from './styles.js';

/** How, when, from whom and at what price the item was acquired. */
export function AcquisitionFields({ form, fields }) {
  const { t } = useTranslation();
  const setValuesWithRate = useExchangeRatePrefill(form, 'purchaseDate');
  const { origin, purchaseDate } = form.values;
  const wording = origin === 'purchase' ? 'purchase' : 'receipt';
  return (
    <>
      <Field label={t('itemForm.originQuestion')} error={form.getFieldError('origin')}>
        <SegmentedControl
          label={t('itemForm.originQuestion')}
          options={ORIGINS.map((value) => ({ value, label: t(`common.origins.${value}`) }))}
          value={origin}
          onChange={(value) => form.setFieldValue('origin', value)}
        />
      </Field>
      <FieldPair>
        <QuantityField label={t('itemFields.quantity')} {...form.getInputProps('quantity')} />
        <DateField
          label={t('itemFields.date')}
          value={purchaseDate}
          error={form.getFieldError('purchaseDate')}
          onChange={(date) => setValuesWithRate({ purchaseDate: date })}
        />
      </FieldPair>
      <PriceFields
        form={form}
        fields={fields}
        wording={wording}
        onChangeCurrency={(currency) => setValuesWithRate({ currency })}
      />
      <FieldPair>
        <TextField
          label={t(`itemFields.${wording}.seller`)}
          placeholder={t('common.optional')}
          autoCapitalize="words"
          hasNextField
          {...form.getInputProps('seller')}
        />
        <TextField
          label={t(`itemFields.${wording}.invoiceNumber`)}
          placeholder={t('common.optional')}
          autoCapitalize="characters"
          autoCorrect={false}
          {...form.getInputProps('invoiceNumber')}
        />
      </FieldPair>
    </>
  );
}

function PriceFields({ form, fields, wording, onChangeCurrency }) {
  const { t } = useTranslation();
  const { formatMoney, formatPrice } = useFormatters();
  const replacementCostCents = useReplacementCostCents(fields);
  const { isTotalPrice } = form.values;

  function getHint() {
    if (isTotalPrice && fields.unitPrice > 0) {
      return t('itemForm.priceEach', { amount: formatPrice(fields.unitPrice, fields.currency) });
    }
    const amount = replacementCostCents && formatMoney(replacementCostCents, { fractionDigits: 0 });
    return amount && wording === 'purchase' ? t('itemForm.costsToday', { amount }) : undefined;
  }

  return (
    <>
      <MoneyFields
        form={form}
        name="unitPrice"
        label={t(`itemFields.${wording}.${isTotalPrice ? 'totalPrice' : 'unitPrice'}`)}
        hint={getHint()}
        onChangeCurrency={onChangeCurrency}
      />
      {(fields.quantity > 1 || isTotalPrice) && (
        <Touchable
          role="checkbox"
          aria-checked={isTotalPrice}
          onPress={() => form.setFieldValue('isTotalPrice', !isTotalPrice)}
          style={styles.checkbox}
        >
          <CheckMark isChecked={isTotalPrice} />
          <AppText style={styles.checkboxLabel}>{t('itemForm.isTotalPrice')}</AppText>
        </Touchable>
      )}
      {wording === 'receipt' && fields.unitPrice === null && (
        <Banner icon="alert-outline" message={t('itemForm.unknownCostWarning')} />
      )}
    </>
  );
}
