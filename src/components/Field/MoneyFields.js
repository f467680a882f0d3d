import { useTranslation } from 'react-i18next';
import { TRANSACTION_CURRENCIES } from '../../../core/money/currencies.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { OptionSheet } from '../Sheet/OptionSheet.js';
import { DecimalField } from './DecimalField.js';

/** The amount `name` of a useValidatedForm form, its currency and, for USD, the exchange rate. */
export function MoneyFields({ form, name, onChangeCurrency, ...amountProps }) {
  const { t } = useTranslation();
  const currencySheet = useDisclosure();
  const { currency } = form.values;
  return (
    <>
      <DecimalField
        {...form.getInputProps(name)}
        error={form.getFieldError(name) ?? form.getFieldError('currency')}
        unit={currency ?? t('common.choose')}
        unitLabel={t('money.currency')}
        hasNextField={currency === 'USD'}
        onPressUnit={currencySheet.open}
        {...amountProps}
      />
      {currency === 'USD' && (
        <DecimalField
          label={t('money.exchangeRate')}
          hint={t('money.exchangeRateHint')}
          unit="$ / €"
          {...form.getInputProps('currencyUnitsPerEur')}
        />
      )}
      <OptionSheet
        isOpen={currencySheet.isOpen}
        title={t('money.currency')}
        options={TRANSACTION_CURRENCIES.map((value) => ({
          value,
          label: t(`common.currencies.${value}`),
          subtitle: t(`money.currencyNotes.${value}`),
        }))}
        value={currency}
        onSelect={onChangeCurrency}
        onClose={currencySheet.close}
      />
    </>
  );
}
